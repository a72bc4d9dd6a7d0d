import type { Food, FoodMeal } from '../foods/food';
import { findFood } from '../foods/foods';
import type { Country } from '../profile/country';
import { buildMealItem } from './items';
import type { MealItem } from './records';

const STAPLE_FOOD_IDS: Record<Country, Record<FoodMeal, string[]>> = {
  MX: {
    breakfast: ['scrambled-eggs', 'corn-tortilla', 'refried-beans', 'coffee-with-milk', 'oatmeal', 'banana'],
    lunch: ['chicken-breast', 'corn-tortilla', 'mexican-rice', 'pinto-beans', 'steak', 'green-salad'],
    dinner: ['corn-tortilla', 'queso-fresco', 'pinto-beans', 'bolillo-roll', 'cereal', 'whole-milk'],
    snack: ['apple', 'banana', 'plain-yogurt', 'peanuts', 'papaya', 'coffee'],
  },
  US: {
    breakfast: ['scrambled-eggs', 'toast', 'oatmeal', 'coffee', 'banana', 'greek-yogurt'],
    lunch: ['chicken-breast', 'white-rice', 'green-salad', 'whole-wheat-bread', 'tuna', 'apple'],
    dinner: ['chicken-breast', 'salmon', 'white-rice', 'pasta', 'broccoli', 'baked-potato'],
    snack: ['apple', 'banana', 'greek-yogurt', 'almonds', 'protein-shake', 'coffee'],
  },
};

/** Lists the foods to offer to someone who has logged nothing at this time of day. */
export function listStapleItems(
  country: Country,
  meal: FoodMeal,
  allowsFood: (food: Food) => boolean,
): MealItem[] {
  return STAPLE_FOOD_IDS[country][meal]
    .flatMap((id) => findFood(id) ?? [])
    .filter(allowsFood)
    .map((food) => buildMealItem(food));
}
