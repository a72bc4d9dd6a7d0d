export { MoneyMonthScreen as default } from '../../../../features/programme/money/money-month-screen';
