export { NewMoneyEntryScreen as default } from '../../../../features/programme/new-money-entry-screen';
