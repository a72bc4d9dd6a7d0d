export { EditSaleScreen as default } from '../../../../../../features/business/sales/edit-sale-screen';
