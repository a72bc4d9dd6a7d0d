import { once } from 'es-toolkit/function';
import type { Food } from './food';
import { parseTable } from './parse-table';
import { FOOD_SECTIONS } from './table/sections';

const getFoodsById = once(() => parseTable(FOOD_SECTIONS));

/** Returns every food, staples first. The table stays unparsed text until the first call. */
export const getFoods = once((): readonly Food[] =>
  [...getFoodsById().values()].sort((first, second) => first.rank - second.rank),
);

export function findFood(id: string): Food | undefined {
  return getFoodsById().get(id);
}

/** Returns the foods in the recipe of `food`, at any depth. A food from a USDA row has none. */
export function getIngredientFoods(food: Food): Food[] {
  if (food.source.kind !== 'recipe') return [];
  return food.source.ingredients
    .flatMap(({ foodId }) => findFood(foodId) ?? [])
    .flatMap((ingredient) => [ingredient, ...getIngredientFoods(ingredient)]);
}
