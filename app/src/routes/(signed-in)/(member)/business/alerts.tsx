export { AlertsScreen as default } from '../../../../features/business/alerts/alerts-screen';
