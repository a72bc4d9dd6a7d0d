export { ProductsScreen as default } from '../../../../../features/business/products/products-screen';
