export { MentalScreen as default } from '../../../features/programme/mental-screen';
