import { describe, expect, test } from 'vitest';
import { findFood } from '../../foods/foods';
import { mealItemSchema } from '../records';
import { PLAIN_VARIANTS } from './negations';
import { parseMeal } from './parse-meal';

function parseItems(text) {
  return parseMeal(text, 'en').recognized.map((entry) => entry.item);
}

describe('extra fillings', () => {
  test.each([
    'turkey avocado sandwich',
    'bbq chicken pizza',
    'ham and mushroom omelet',
    'chicken bacon ranch wrap',
    'torta de jamón y queso',
    'banana walnut pancakes',
  ])('reads "%s" as one item', (text) => {
    expect(parseItems(text)).toHaveLength(1);
  });

  test.each([
    '2 eggs ham sandwich',
    'bacon and a cheese omelet',
    'pizza with wings',
    'torta de jamón con 1 aguacate',
  ])('reads "%s" as two items', (text) => {
    expect(parseItems(text)).toHaveLength(2);
  });

  test('applies a leading amount to the dish', () => {
    expect(parseItems('3 slices of bbq chicken pizza')).toMatchObject([{ qty: 3, unit: 'slice' }]);
  });

  test('adds no kcal for a filling that the recipe has', () => {
    expect(parseItems('torta de jamón con aguacate')).toMatchObject([
      { kcal: parseItems('torta de jamón')[0].kcal },
    ]);
  });

  test('adds the tags of a filling', () => {
    expect(parseItems('pizza with shrimp')[0].tags).toContain('shellfish');
  });

  test('keeps a dish with many fillings within the limits of a record', () => {
    const [item] = parseItems(
      'pizza with mushrooms and shrimp and bacon and spinach and avocado and chicken and ranch and tomato and onion',
    );
    expect(mealItemSchema.safeParse(item).error).toBeUndefined();
  });
});

describe('itemized dishes', () => {
  test.each([
    ['licuado con 1 taza de leche, 1 plátano y 2 cucharadas de avena', ['whole-milk', 'banana', 'oats']],
    ['smoothie with 1 cup milk and a banana', ['whole-milk', 'banana']],
    ['sandwich: 2 slices of bread, 2 slices of ham', ['white-bread', 'ham']],
    ['tacos con 2 tortillas y un refresco', ['taco-de-bistec', 'corn-tortilla', 'cola']],
  ])('reads "%s"', (text, expected) => {
    expect(parseItems(text).map((item) => item.foodId)).toEqual(expected);
  });
});

describe('negations', () => {
  test.each([
    ['burger', 'no bun', 'hamburger-bun', 52],
    ['chilaquiles verdes', 'sin crema', 'sour-cream', 20],
    ['chilaquiles con pollo', 'sin queso', 'queso-fresco', 20],
  ])('subtracts the ingredient of "%s %s"', (dish, negation, foodId, grams) => {
    const [whole, reduced] = parseItems(`${dish}, ${dish} ${negation}`);
    const expectedKcal = (findFood(foodId).per100g.kcal * grams) / 100;
    expect(Math.abs(whole.kcal - reduced.kcal - expectedKcal)).toBeLessThan(1);
  });

  test('uses the plain variant of a food without a recipe', () => {
    expect(parseItems('cheeseburger no cheese')).toMatchObject([{ foodId: 'hamburger' }]);
  });

  test.each([
    ['lasagna no cheese', true],
    ['chilaquiles sin crema', false],
    ['café sin azúcar', false],
  ])('sets isUnapplied of "%s" to %s', (text, expected) => {
    expect(parseMeal(text, 'en').excluded.map((entry) => entry.isUnapplied === true)).toEqual([expected]);
  });

  test('lists only foods of the table as plain variants', () => {
    expect(PLAIN_VARIANTS.flat().filter((id) => !findFood(id))).toEqual([]);
  });
});
