export { CrisisHelpScreen as default } from '../../../features/programme/crisis-help-screen';
