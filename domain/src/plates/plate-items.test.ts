import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getFoods } from '../foods/foods';
import { buildCaloriesItem } from '../meals/items';
import { buildDetectedFood } from '../testing/detected-foods';
import { findFoodChoices, resolvePlateItems } from './plate-items';

const listFoodIds = (items) => items.map((item) => item.foodId);

describe('resolvePlateItems', () => {
  test("replaces the service's name and kcal with the table's", () => {
    const [{ item }] = resolvePlateItems([buildDetectedFood('egg', { food: 'Ovum', grams: 100, kcal: 9 })]);
    expect(item).toMatchObject({ name: { en: 'Egg', es: 'Huevo' }, qty: 2, kcal: 143, isEstimate: false });
  });

  test('keeps a food that is not in the table as an estimate', () => {
    const detected = { foodId: 'unknown', food: 'Kugel', grams: 150, kcal: 310, alternativeFoodIds: [] };
    const [{ item }] = resolvePlateItems([detected]);
    expect(item).toMatchObject({ name: { en: 'Kugel' }, grams: 150, kcal: 310, isEstimate: true });
  });

  test('drops an alternative that is not in the table', () => {
    const detected = buildDetectedFood('apple', { alternativeFoodIds: ['unknown', 'pear'] });
    expect(listFoodIds(resolvePlateItems([detected])[0].alternatives)).toEqual(['pear']);
  });

  test('keeps the first five items', () => {
    const foodIds = ['apple', 'pear', 'mango', 'kiwi', 'plum', 'peach'];
    const plateItems = resolvePlateItems(foodIds.map((foodId) => buildDetectedFood(foodId)));
    expect(plateItems.map(({ item }) => item.foodId)).toEqual(foodIds.slice(0, 5));
  });

  test('throws for a portion that a meal cannot store', () => {
    expect(() => resolvePlateItems([buildDetectedFood('butter', { grams: 9000 })])).toThrow('too_big');
  });

  test('accepts the usual serving of every food', () => {
    for (const { id } of getFoods()) expect(resolvePlateItems([buildDetectedFood(id)])).toHaveLength(1);
  });

  test('never lists a food twice', () => {
    const foodId = fc.constantFrom('apple', 'pear', 'mango', 'kiwi', 'plum', 'peach', 'fig');
    const detectedFood = fc
      .tuple(foodId, fc.array(foodId))
      .map(([id, alternativeFoodIds]) => buildDetectedFood(id, { alternativeFoodIds }));
    const property = fc.property(fc.array(detectedFood), (detectedFoods) => {
      const items = resolvePlateItems(detectedFoods).flatMap(({ item, alternatives }) => [
        item,
        ...alternatives,
      ]);
      expect(new Set(listFoodIds(items)).size).toBe(items.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findFoodChoices', () => {
  const plateItems = resolvePlateItems([
    buildDetectedFood('egg'),
    buildDetectedFood('apple', { alternativeFoodIds: ['pear'] }),
  ]);

  test('includes the detected food after an alternative was chosen', () => {
    const [pear] = plateItems[1].alternatives;
    expect(listFoodIds(findFoodChoices(plateItems, pear))).toEqual(['apple', 'pear']);
  });

  test('is empty for an item that the user added', () => {
    expect(findFoodChoices(plateItems, buildCaloriesItem(100))).toEqual([]);
  });
});
