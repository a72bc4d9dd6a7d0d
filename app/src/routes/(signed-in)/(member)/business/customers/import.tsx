export { ImportCustomersScreen as default } from '../../../../../features/business/customers/import-customers-screen';
