export { NewPaymentScreen as default } from '../../../../../../features/business/customers/new-payment-screen';
