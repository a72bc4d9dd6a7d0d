import { once } from 'es-toolkit/function';
import type { Food } from './food';
import { createFoodTable } from './food-table';
import { FOOD_SECTIONS } from './table/sections';

const getTable = once(() => createFoodTable(FOOD_SECTIONS));

/** Returns every food, staples first. The table stays unparsed text until the first call. */
export const getFoods = once((): readonly Food[] => {
  const { ids, getFood } = getTable();
  return ids.map(getFood).sort((first, second) => first.rank - second.rank);
});

/** Parses only the row of `id` and the rows of its ingredients. */
export function findFood(id: string): Food | undefined {
  const { hasFood, getFood } = getTable();
  return hasFood(id) ? getFood(id) : undefined;
}

/** Returns the foods in the recipe of `food`, at any depth. A food from a USDA row has none. */
export function getIngredientFoods(food: Food): Food[] {
  if (food.source.kind !== 'recipe') return [];
  return food.source.ingredients
    .flatMap(({ foodId }) => findFood(foodId) ?? [])
    .flatMap((ingredient) => [ingredient, ...getIngredientFoods(ingredient)]);
}
