export { NewSaleScreen as default } from '../../../../../features/business/sales/new-sale-screen';
