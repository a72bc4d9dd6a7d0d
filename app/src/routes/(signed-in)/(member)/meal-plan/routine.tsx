export { RoutineScreen as default } from '../../../../features/meal-plans/routine-screen';
