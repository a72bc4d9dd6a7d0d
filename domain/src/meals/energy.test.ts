import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeEnergyTarget } from './energy';

function computeTarget(overrides = {}) {
  return computeEnergyTarget({
    sex: 'female',
    birthYear: 1975,
    currentYear: 2027,
    heightCm: 160,
    weightKg: 70,
    goal: 'lose',
    activityLevel: 2,
    diet: {},
    ...overrides,
  });
}

const inputsArbitrary = fc.record({
  sex: fc.constantFrom('female', 'male'),
  birthYear: fc.integer({ min: 1920, max: 2009 }),
  heightCm: fc.integer({ min: 100, max: 250 }),
  weightKg: fc.integer({ min: 25, max: 350 }),
  goal: fc.constantFrom('lose', 'maintain', 'gain'),
  activityLevel: fc.constantFrom(1, 2, 3, 4),
});

function assertForAllInputs(assertTarget, overrides = {}) {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      assertTarget(computeTarget({ ...inputs, ...overrides }), inputs);
    }),
  );
}

describe('computeEnergyTarget', () => {
  test.each([
    ['maintenance', { goal: 'maintain' }, 1759, null],
    ['a 10% surplus', { goal: 'gain' }, 1935, null],
    ['a 20% deficit', {}, 1408, 'deficitFractionCap'],
    ['a 500 kcal deficit', { sex: 'male', weightKg: 100, activityLevel: 3 }, 2205, 'deficitKcalCap'],
    ['the floor', { weightKg: 55, activityLevel: 1 }, 1200, 'calorieFloor'],
    ['pregnancy', { diet: { pregnant: true } }, 1759, 'pregnant'],
    ['breastfeeding', { diet: { breastfeeding: true } }, 1759, 'breastfeeding'],
    ['a BMI of 18.4', { weightKg: 47 }, 1442, 'underweight'],
  ])('applies %s', (_description, overrides, kcal, appliedLimit) => {
    expect(computeTarget(overrides)).toMatchObject({ kcal, appliedLimit });
  });

  test('never goes under 1,200 kcal for women or 1,500 for men', () => {
    assertForAllInputs(({ kcal }, { sex }) =>
      expect(kcal).toBeGreaterThanOrEqual(sex === 'female' ? 1200 : 1500),
    );
  });

  test('keeps a deficit within 500 kcal and 20%', () => {
    assertForAllInputs(({ kcal, maintenanceKcal }) =>
      expect(maintenanceKcal - kcal).toBeLessThanOrEqual(Math.min(500, maintenanceKcal * 0.2)),
    );
  });

  test.each(['pregnant', 'breastfeeding'])('has no deficit while %s', (flag) => {
    assertForAllInputs(({ kcal, maintenanceKcal }) => expect(kcal).toBeGreaterThanOrEqual(maintenanceKcal), {
      diet: { [flag]: true },
    });
  });

  test('has no deficit under BMI 18.5', () => {
    assertForAllInputs(({ kcal, maintenanceKcal }) => expect(kcal).toBeGreaterThanOrEqual(maintenanceKcal), {
      heightCm: 190,
      weightKg: 66.7,
    });
  });

  test('has macro targets that add up to the energy target', () => {
    assertForAllInputs(({ kcal, proteinG, carbsG, fatG }) =>
      expect(Math.abs(proteinG * 4 + carbsG * 4 + fatG * 9 - kcal)).toBeLessThan(9),
    );
  });
});
