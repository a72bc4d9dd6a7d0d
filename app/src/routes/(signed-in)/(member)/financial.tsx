export { FinancialScreen as default } from '../../../features/programme/financial-screen';
