export { PhysicalScreen as default } from '../../../features/habits/physical-screen';
