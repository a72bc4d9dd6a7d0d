export { JoinCustomerScreen as default } from '../../../../../../features/business/customers/join-customer-screen';
