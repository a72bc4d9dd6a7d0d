export { ActionNotesScreen as default } from '../../../../../features/programme/journal/entry-list-screen';
