import type { Food, FoodGroup } from '../../foods/food';
import { findFood, getIngredientFoods } from '../../foods/foods';
import { DISHES_BY_INGREDIENT } from '../../foods/implied-ingredients';
import type { LoggableFood } from '../loggable-food';
import { findFoodsNaming } from './food-names';

const DISH_GROUPS: readonly FoodGroup[] = ['dish', 'stew', 'soup'];

/** "Albóndigas con arroz" has a side of rice, although the recipe has rice too. */
const SIDE_GROUPS: readonly FoodGroup[] = ['tortilla', 'bread', 'legume', 'egg', 'milk', 'drink'];
const SIDE_FOOD_IDS = ['white-rice', 'avocado'];

const BREAD_GROUPS: readonly FoodGroup[] = ['bread', 'tortilla', 'cereal'];

/** People order these by listing what goes in them. */
const PARTS_BY_DISH: Record<string, readonly FoodGroup[]> = {
  'chicken-burrito-bowl': ['meat', 'starch', 'legume'],
  'steak-burrito-bowl': ['meat', 'starch', 'legume'],
  'mole-con-pollo': ['meat'],
  'mole-verde': ['meat'],
  sandwich: ['meat', 'cheese'],
};

/** A listed food of these groups replaces the dish, as the whey does in "protein shake with 2 scoops whey". */
const BASES_BY_DISH: Record<string, readonly FoodGroup[]> = {
  'protein-shake': ['supplement'],
  'protein-smoothie': ['supplement'],
  smoothie: ['milk', 'yogurt'],
  omelet: ['egg'],
};

/** "Queso" stands for whichever cheese a recipe has. */
const INTERCHANGEABLE_GROUPS: readonly FoodGroup[] = ['cheese', 'bread', 'tortilla', 'milk', 'legume'];

export type IngredientMatcher = (ingredient: LoggableFood) => boolean;

/** Returns a predicate for the ingredients that `foodText`, which matched `food`, may refer to. */
export function createIngredientMatcher(food: LoggableFood, foodText: string): IngredientMatcher {
  if (INTERCHANGEABLE_GROUPS.includes(food.group)) return ({ group }) => group === food.group;
  const namedIds = [food.id, ...findFoodsNaming(foodText).map(({ id }) => id)];
  return ({ id, group }) => group === food.group && namedIds.includes(id);
}

function isInRecipe(dish: Food, food: LoggableFood, foodText: string): boolean {
  if (dish.source.kind !== 'recipe') {
    const dishNames = DISHES_BY_INGREDIENT[food.id]?.split(',') ?? [];
    return dishNames.flatMap(findFoodsNaming).some(({ id }) => id === dish.id);
  }
  // The "verduras" of "caldo con verduras" are those of its recipe.
  if (food.id === 'vegetables' && dish.serving.unit === 'bowl')
    return getIngredientFoods(dish).some(({ group }) => group === 'vegetable');
  const namedIds = [food.id, ...findFoodsNaming(foodText).map(({ id }) => id)];
  return getIngredientFoods(dish).some(({ id, group }) => group === food.group && namedIds.includes(id));
}

/** True if the figures of the dish already count `food`, as those of picadillo count its potato. */
export function isIncludedInDish(dishId: string, food: LoggableFood, foodText: string): boolean {
  const dish = findFood(dishId);
  if (!dish || !DISH_GROUPS.includes(dish.group)) return false;
  if (PARTS_BY_DISH[dish.id]?.includes(food.group)) return true;
  // "Quesadillas con tortilla de harina" names the kind of tortilla.
  if (BREAD_GROUPS.includes(food.group) && dish.group === 'dish' && dish.serving.unit === 'piece')
    return getIngredientFoods(dish).some(({ group }) => group === food.group);
  const isSide = SIDE_GROUPS.includes(food.group) || SIDE_FOOD_IDS.includes(food.id);
  return !isSide && isInRecipe(dish, food, foodText);
}

/** True if `dish` already counts the food that it is served on, as in "sandwich on rye". */
export function isBreadOfDish(dish: LoggableFood | undefined, food: LoggableFood): boolean {
  return dish?.group === 'dish' && BREAD_GROUPS.includes(food.group);
}

export function isBaseOfDish(dishId: string, food: LoggableFood): boolean {
  return food.id !== 'collagen' && (BASES_BY_DISH[dishId]?.includes(food.group) ?? false);
}
