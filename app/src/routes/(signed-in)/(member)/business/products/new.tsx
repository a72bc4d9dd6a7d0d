export { NewProductScreen as default } from '../../../../../features/business/products/new-product-screen';
