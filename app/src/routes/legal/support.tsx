export { SupportScreen as default } from '../../features/legal/legal-screens';
