import { expect, test } from 'vitest';
import { findFood } from '../../foods/foods';
import { findFoodsNaming } from '../../meals/parser/food-names';
import { FOOD_CATEGORIES } from './words/food-categories';
import { DISHES_BY_INGREDIENT, MIXTURES_BY_GROUP } from '../../foods/implied-ingredients';

test('every name in the word lists matches a food', () => {
  const names = [
    ...FOOD_CATEGORIES.flatMap((category) => category.names ?? []),
    ...Object.values(DISHES_BY_INGREDIENT),
    ...Object.values(MIXTURES_BY_GROUP),
  ].flatMap((list) => list.split(','));
  expect(names.filter((name) => findFoodsNaming(name).length === 0)).toEqual([]);
});

test('every implied ingredient is in the table', () => {
  expect(Object.keys(DISHES_BY_INGREDIENT).filter((foodId) => !findFood(foodId))).toEqual([]);
});

test('every member of a category is in the table', () => {
  const foodIds = FOOD_CATEGORIES.flatMap((category) => category.foodIds ?? []);
  expect(foodIds.filter((foodId) => !findFood(foodId))).toEqual([]);
});
