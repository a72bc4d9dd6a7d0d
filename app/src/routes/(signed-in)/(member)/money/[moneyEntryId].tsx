export { EditMoneyEntryScreen as default } from '../../../../features/programme/money/edit-money-entry-screen';
