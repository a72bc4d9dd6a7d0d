export { CoachScreen as default } from '../../../features/invites/coach-screen';
