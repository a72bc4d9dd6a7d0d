export { EditJournalEntryScreen as default } from '../../../../features/programme/journal/edit-entry-screen';
