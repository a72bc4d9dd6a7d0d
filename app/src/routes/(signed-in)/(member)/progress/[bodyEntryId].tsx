export { EditEntryScreen as default } from '../../../../features/progress/edit-entry-screen';
