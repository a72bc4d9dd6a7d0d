export { EditCustomFoodScreen as default } from '../../../../../features/meals/custom-foods/edit-custom-food-screen';
