export { EditCustomerScreen as default } from '../../../../../../features/business/customers/edit-customer-screen';
