export { SaleScreen as default } from '../../../../../../features/business/sales/sale-screen';
