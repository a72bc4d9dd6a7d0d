import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALLERGIES, DIET_STYLES, INTOLERANCES, MATERNAL_STATES } from '../profile/records';
import { findFood, getFoods } from './foods';
import { getForbiddenTags, isFoodAllowed } from './restrictions';

function isAllowedWithFlags(food, flags) {
  return isFoodAllowed(food, getForbiddenTags(Object.fromEntries(flags.map((flag) => [flag, true]))));
}

describe('restrictions', () => {
  it.each([
    ['milk', 'lactose-free-milk', 'soy-milk'],
    ['egg', 'mayonnaise', 'avocado'],
    ['fish', 'tuna', 'shrimp'],
    ['shellfish', 'shrimp', 'tuna'],
    ['peanut', 'enmoladas', 'almonds'],
    ['treeNut', 'pesto', 'peanuts'],
    ['wheat', 'flour-tortilla', 'barley'],
    ['soy', 'tofu', 'lentils'],
    ['sesame', 'hummus', 'chickpeas'],
    ['lactose', 'whole-milk', 'lactose-free-milk'],
    ['gluten', 'barley', 'corn-tortilla'],
    ['vegetarian', 'gelatin', 'egg'],
    ['vegan', 'honey', 'pinto-beans'],
    ['pescatarian', 'chicken-broth', 'salmon'],
    ['noPork', 'tamal-de-pollo', 'turkey-ham'],
    ['noRedMeat', 'pork-chop', 'chicken-breast'],
    ['pregnant', 'sashimi', 'salmon'],
    ['breastfeeding', 'beer', 'coffee'],
  ])('%s forbids %s and allows %s', (flag, forbiddenId, allowedId) => {
    expect(isAllowedWithFlags(findFood(forbiddenId), [flag])).toBe(false);
    expect(isAllowedWithFlags(findFood(allowedId), [flag])).toBe(true);
  });

  it('ignores a flag that is false', () => {
    expect(getForbiddenTags({ vegan: false }).size).toBe(0);
  });

  it('allows a food under several flags only when each flag allows it', () => {
    const flagsArbitrary = fc.subarray([...ALLERGIES, ...INTOLERANCES, ...DIET_STYLES, ...MATERNAL_STATES]);
    fc.assert(
      fc.property(fc.constantFrom(...getFoods()), flagsArbitrary, (food, flags) => {
        expect(isAllowedWithFlags(food, flags)).toBe(flags.every((flag) => isAllowedWithFlags(food, [flag])));
      }),
    );
  });
});
