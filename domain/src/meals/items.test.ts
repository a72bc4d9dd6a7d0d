import { expect, test } from 'vitest';
import { findFood } from '../foods/foods';
import { buildMealItem, convertGramsToQuantity, replaceItemFood, resizeItem } from './items';

const egg = findFood('egg');

test('two large eggs weigh 100 g and have 143 kcal', () => {
  expect(buildMealItem(egg)).toMatchObject({ qty: 2, unit: 'large', grams: 100, kcal: 143, tags: ['egg'] });
});

test('two eggs changed to 200 g have 286 kcal', () => {
  const itemInGrams = buildMealItem(egg, { qty: convertGramsToQuantity(egg, 100, 'g'), unit: 'g' });
  expect(resizeItem(itemInGrams, 200).kcal).toBe(286);
});

test('a volume follows the density of the food', () => {
  expect(buildMealItem(findFood('whole-milk'), { qty: 480, unit: 'ml' }).grams).toBe(488);
});

test('a replacement keeps the portion if its unit applies', () => {
  expect(replaceItemFood(buildMealItem(egg), findFood('banana'))).toMatchObject({ qty: 2, unit: 'piece' });
});

test('a replacement takes the usual serving if the unit does not apply', () => {
  expect(replaceItemFood(buildMealItem(egg), findFood('white-rice'))).toMatchObject({ qty: 1, unit: 'cup' });
});
