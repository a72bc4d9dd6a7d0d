export { NewCustomerScreen as default } from '../../../../../features/business/customers/new-customer-screen';
