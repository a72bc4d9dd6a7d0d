export { MealPlanScreen as default } from '../../../../features/meal-plans/meal-plan-screen';
