export { TodayScreen as default } from '../../../features/habits/today-screen';
