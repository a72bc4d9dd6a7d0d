import type { Food, FoodGroup } from '../../foods/food';
import { findFood, getIngredientFoods } from '../../foods/foods';
import { DISHES_BY_INGREDIENT } from '../../foods/implied-ingredients';
import type { LoggableFood } from '../loggable-food';
import { findFoodsNaming } from './food-names';

const DISH_GROUPS: readonly FoodGroup[] = ['dish', 'stew', 'soup'];

/** "Albóndigas con arroz" has a side of rice, although the recipe has rice too. */
const SIDE_GROUPS: readonly FoodGroup[] = ['tortilla', 'bread', 'legume', 'egg', 'milk', 'drink'];
const SIDE_FOOD_IDS = ['white-rice', 'avocado'];

/** People order these by listing what goes in them. */
const PARTS_BY_DISH: Record<string, readonly FoodGroup[]> = {
  'chicken-burrito-bowl': ['meat', 'starch', 'legume'],
  'steak-burrito-bowl': ['meat', 'starch', 'legume'],
};

/** A listed food of these groups replaces the dish, as the whey does in "protein shake with 2 scoops whey". */
const BASES_BY_DISH: Record<string, readonly FoodGroup[]> = {
  'protein-shake': ['supplement'],
  'protein-smoothie': ['supplement'],
  smoothie: ['milk', 'yogurt'],
  omelet: ['egg'],
};

function isInRecipe(dish: Food, food: LoggableFood, foodText: string): boolean {
  if (dish.source.kind !== 'recipe') {
    const dishNames = DISHES_BY_INGREDIENT[food.id]?.split(',') ?? [];
    return dishNames.flatMap(findFoodsNaming).some(({ id }) => id === dish.id);
  }
  const namedIds = [food.id, ...findFoodsNaming(foodText).map(({ id }) => id)];
  return getIngredientFoods(dish).some(({ id, group }) => group === food.group && namedIds.includes(id));
}

/** True if the figures of the dish already count `food`, as those of picadillo count its potato. */
export function isIncludedInDish(dishId: string, food: LoggableFood, foodText: string): boolean {
  const dish = findFood(dishId);
  if (!dish || !DISH_GROUPS.includes(dish.group)) return false;
  if (PARTS_BY_DISH[dish.id]?.includes(food.group)) return true;
  const isSide = SIDE_GROUPS.includes(food.group) || SIDE_FOOD_IDS.includes(food.id);
  return !isSide && isInRecipe(dish, food, foodText);
}

export function isBaseOfDish(dishId: string, food: LoggableFood): boolean {
  return food.id !== 'collagen' && (BASES_BY_DISH[dishId]?.includes(food.group) ?? false);
}
