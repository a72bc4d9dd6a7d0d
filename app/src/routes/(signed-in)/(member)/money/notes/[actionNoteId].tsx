export { EditActionNoteScreen as default } from '../../../../../features/programme/journal/edit-entry-screen';
