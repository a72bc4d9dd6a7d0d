export { RulesScreen as default } from '../../../features/community/rules-screen';
