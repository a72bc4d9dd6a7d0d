export { SetupScreen as default } from '../../../../features/business/setup-screen';
