export { EditProductScreen as default } from '../../../../../features/business/products/edit-product-screen';
