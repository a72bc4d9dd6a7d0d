export { NewMoneyEntryScreen as default } from '../../../../features/programme/money/new-money-entry-screen';
