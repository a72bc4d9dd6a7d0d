export { CustomerScreen as default } from '../../../../../../features/business/customers/customer-screen';
