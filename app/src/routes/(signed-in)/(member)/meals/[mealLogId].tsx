export { EditMealScreen as default } from '../../../../features/meals/edit-meal-screen';
