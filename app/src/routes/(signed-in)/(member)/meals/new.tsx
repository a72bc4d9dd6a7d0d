export { NewMealScreen as default } from '../../../../features/meals/new-meal-screen';
