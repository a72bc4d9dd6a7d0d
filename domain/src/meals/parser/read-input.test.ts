import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getFoods } from '../../foods/foods';
import { mealItemSchema } from '../records';
import { getLexicon } from './lexicon';
import { MAX_MEAL_TEXT_LENGTH } from './parse-meal';
import { readMealInput, removeEntryText } from './read-input';

const foodArbitrary = fc.constantFrom(...getFoods());
const fragmentArbitrary = fc.oneof(
  foodArbitrary.map((food) => food.name.es),
  foodArbitrary.map((food) => food.name.en),
  fc.constantFrom(...getLexicon().meaningsByWord.keys()),
  fc.constantFrom(
    'de',
    'con',
    'y',
    'sin',
    'media',
    'kcal',
    'g',
    ',',
    '1/0',
    '0',
    '½',
    '1.2.3',
    'constructor',
  ),
  fc.nat(2000).map(String),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const textArbitrary = fc
  .array(fragmentArbitrary, { maxLength: 20, size: 'max' })
  .map((fragments) => fragments.join(' '));

describe('readMealInput', () => {
  test('suggests foods for an incomplete word, with the typed amount', () => {
    expect(readMealInput('2 huevos y 4 tortil', 'es').suggestions).toContainEqual(
      expect.objectContaining({ foodId: 'flour-tortilla', qty: 4 }),
    );
  });

  test.each(['pl', 'plat', 'plata', 'platan'])('offers the banana for "%s"', (text) => {
    const { recognized, suggestions } = readMealInput(text, 'es');
    expect([...recognized.map((entry) => entry.item), ...suggestions].map((item) => item.foodId)).toContain(
      'banana',
    );
  });

  test('gives only storable items for any text', () => {
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom('es', 'en'), (text, locale) => {
        const { recognized, suggestions } = readMealInput(text, locale);
        const items = [...recognized.map((entry) => entry.item), ...suggestions];
        expect(items.filter((item) => !mealItemSchema.safeParse(item).success)).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test('accounts for an unknown word in any text', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        const { recognized, unrecognized, excluded } = readMealInput(`${before} zorblax ${after}`, 'es');
        const entries = [...recognized, ...unrecognized, ...excluded];
        expect(entries.map((entry) => entry.foodText).join()).toContain('zorblax');
      }),
    );
  });

  test('finds every food of a comma-separated list', () => {
    fc.assert(
      fc.property(fc.array(foodArbitrary), (foods) => {
        const { recognized } = readMealInput(foods.map((food) => food.name.es).join(', '), 'es');
        expect(recognized.map((entry) => entry.item.foodId)).toEqual(foods.map((food) => food.id));
      }),
    );
  });

  test.each(['9', 'a', ' ', '1/', 'y ', 'medio ', 'asado ', 'pollo de ', 'taco '])(
    'finds a food after ten times the length limit of "%s"',
    (fragment) => {
      const text = `${fragment.repeat((10 * MAX_MEAL_TEXT_LENGTH) / fragment.length)}, papaya`;
      expect(readMealInput(text, 'es').recognized.at(-1).item.foodId).toBe('papaya');
    },
  );
});

test.each([
  [0, 'pan y leche'],
  [1, 'café, leche'],
  [2, 'café con pan'],
])('removeEntryText removes entry %i with its connector', (entryIndex, expected) => {
  const text = 'café con pan y leche';
  expect(removeEntryText(text, readMealInput(text, 'es').recognized[entryIndex])).toBe(expected);
});
