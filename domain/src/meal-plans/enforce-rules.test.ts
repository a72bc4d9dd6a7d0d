import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFood, getFoods } from '../foods/foods';
import { ALLERGIES, INTOLERANCES } from '../profile/records';
import { buildPlanInputs, buildProposal, buildProposedItem } from '../testing/plan-fixtures';
import { enforcePlanRules } from './enforce-rules';
import { buildPlanRules, findPlanFault } from './plan-rules';
import { sumDayKcal } from './records';

const UNKNOWN_ITEM = { food: 'Injera', qty: 1, unit: 'piece', kcal: 166 };

function enforceProposal(proposal, overrides = {}) {
  return enforcePlanRules(proposal, buildPlanRules(buildPlanInputs(overrides)), 'en', new Date());
}

function getFirstItem(item, overrides = {}) {
  return enforceProposal(buildProposal([item]), overrides).monday[0].items[0];
}

/** Skips the run if the proposal is refused, which is also a safe result. */
function enforceRulesOrSkipCase(proposal, overrides) {
  try {
    return enforceProposal(proposal, overrides);
  } catch (error) {
    fc.pre(!error.message.includes('cannot be resized'));
    throw error;
  }
}

const arbitraryItems = fc.array(
  fc
    .record({
      food: fc.constantFrom(...getFoods()),
      hasId: fc.boolean(),
      qty: fc.integer({ min: 1, max: 40 }),
      kcal: fc.nat(3000),
    })
    .map(({ food, hasId, qty, kcal }) =>
      buildProposedItem(food.id, { qty, kcal, foodId: hasId ? food.id : undefined }),
    ),
  { maxLength: 6 },
);

const arbitraryBody = fc.record({
  sex: fc.constantFrom('female', 'male'),
  birthYear: fc.integer({ min: 1940, max: 2008 }),
  heightCm: fc.integer({ min: 140, max: 195 }),
  weightKg: fc.integer({ min: 38, max: 130 }),
  activityLevel: fc.constantFrom(1, 2, 3),
});

test("a food named by the service gets the table's figures", () => {
  expect(getFirstItem({ food: 'eggs', qty: 2, unit: 'piezas', kcal: 20 })).toMatchObject({
    foodId: 'egg',
    qty: 2,
    kcal: 143,
  });
});

test('an oversized portion becomes a servable one', () => {
  expect(getFirstItem({ food: 'chicken breast', qty: 900, unit: 'g', kcal: 100 }).grams).toBeLessThanOrEqual(
    250,
  );
});

test("a food outside the table keeps the service's estimate", () => {
  expect(getFirstItem(UNKNOWN_ITEM)).toMatchObject({ name: { en: 'Injera' }, kcal: 166, isEstimate: true });
});

test.each([{ diet: { sesame: true } }, { routineText: 'allergic to lupin' }])(
  'a food outside the table is dropped for %j',
  (overrides) => {
    expect(getFirstItem(UNKNOWN_ITEM, overrides).foodId).toBe('corn-tortilla');
  },
);

test('a food outside the table is dropped if its name has a disliked food', () => {
  expect(
    getFirstItem({ ...UNKNOWN_ITEM, food: 'Injera with mushrooms' }, { routineText: 'I hate mushrooms' })
      .foodId,
  ).toBe('corn-tortilla');
});

test("a day that servable portions can't fill is refused", () => {
  const day = {
    meals: [{ time: '20:00', name: 'dinner', items: [buildProposedItem('coffee', { kcal: 1500 })] }],
  };
  expect(() => enforceProposal({ days: Array(7).fill(day) })).toThrow('cannot be resized');
});

test("no proposal puts the user's allergen in the plan", () => {
  fc.assert(
    fc.property(
      arbitraryItems,
      fc.subarray([...ALLERGIES, ...INTOLERANCES], { minLength: 1 }),
      (items, flags) => {
        const plan = enforceRulesOrSkipCase(buildProposal(items), {
          diet: Object.fromEntries(flags.map((flag) => [flag, true])),
        });
        const tags = plan.monday.flatMap((meal) => meal.items).flatMap((item) => findFood(item.foodId).tags);
        expect(tags.filter((tag) => flags.includes(tag))).toEqual([]);
      },
    ),
  );
});

test('no proposal takes a day under the floor or past the deficit caps', () => {
  fc.assert(
    fc.property(arbitraryItems, arbitraryBody, (items, body) => {
      const { maintenanceKcal } = buildPlanRules(buildPlanInputs(body)).target;
      const minKcal = Math.max(
        body.sex === 'female' ? 1200 : 1500,
        maintenanceKcal - 500,
        maintenanceKcal * 0.8,
      );
      expect(sumDayKcal(enforceRulesOrSkipCase(buildProposal(items), body).monday)).toBeGreaterThanOrEqual(
        minKcal,
      );
    }),
  );
});

test('a pregnancy that only the routine states removes the deficit', () => {
  const { target, minKcal } = buildPlanRules(buildPlanInputs({ routineText: 'estoy embarazada' }));
  expect(minKcal).toBe(target.maintenanceKcal);
});

test.each([
  [{}, null],
  [{ weightKg: 82 }, null],
  [{ routineText: 'allergic to bananas' }, 'forbiddenFood'],
  [{ diet: { pregnant: true } }, 'tooFewKcal'],
])('after the change %j, the fault of a stored plan is %s', (overrides, expected) => {
  expect(findPlanFault(enforceProposal(buildProposal()), buildPlanRules(buildPlanInputs(overrides)))).toBe(
    expected,
  );
});
