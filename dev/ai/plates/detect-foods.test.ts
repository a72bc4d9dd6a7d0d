import { findFood } from '@triada/domain/foods/foods';
import { expect, test } from 'vitest';
import { createImage } from '../../testing/images';
import { detectFoods } from './detect-foods';
import { FOOD_CLASSES } from './food-classes';

const TABBY_CAT = 281;
const BROCCOLI = 937;
const ORANGE = 950;
const LEMON = 951;
const jpeg = await createImage().jpeg().toBuffer();

/** Each argument maps class indices to the probabilities of one pass: the whole photo first, then the crops. */
function detectWithOutputs(...outputs) {
  return detectFoods(async () => Object.assign(new Float32Array(1000), outputs.shift()), jpeg);
}

test('every class names foods of the table', () => {
  const foodIds = FOOD_CLASSES.flatMap(({ foodId, similarFoodIds }) => [foodId, ...similarFoodIds]);
  expect(foodIds.filter((foodId) => !findFood(foodId))).toEqual([]);
});

test('a detected food has its usual serving', async () => {
  const { grams, kcal } = findFood('orange').serving;
  expect(await detectWithOutputs({ [ORANGE]: 0.9 })).toMatchObject([{ foodId: 'orange', grams, kcal }]);
});

test("alternatives are the model's other candidates, then similar foods", async () => {
  const [orange] = await detectWithOutputs({ [ORANGE]: 0.9, [LEMON]: 0.1 });
  expect(orange.alternativeFoodIds).toEqual(['lemon', 'tangerine', 'grapefruit']);
});

test('crops add each further food once', async () => {
  const foods = await detectWithOutputs({ [ORANGE]: 0.9 }, { [BROCCOLI]: 0.95 }, { [BROCCOLI]: 0.95 });
  expect(foods.map((food) => food.foodId)).toEqual(['orange', 'broccoli']);
});

test('a class that is not food gives an empty list', async () => {
  expect(await detectWithOutputs({ [TABBY_CAT]: 0.9 })).toEqual([]);
});

test('a food with a low probability gives an empty list', async () => {
  expect(await detectWithOutputs({ [ORANGE]: 0.15 })).toEqual([]);
});
