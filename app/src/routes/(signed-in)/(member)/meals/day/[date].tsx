export { MealDayScreen as default } from '../../../../../features/meals/meal-day-screen';
