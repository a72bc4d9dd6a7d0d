export { NewCustomFoodScreen as default } from '../../../../../features/meals/custom-foods/new-custom-food-screen';
