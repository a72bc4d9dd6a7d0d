export { NewEntryScreen as default } from '../../../../features/progress/new-entry-screen';
