export { CustomFoodsScreen as default } from '../../../../../features/meals/custom-foods/custom-foods-screen';
