export { MedalsScreen as default } from '../../../features/medals/medals-screen';
