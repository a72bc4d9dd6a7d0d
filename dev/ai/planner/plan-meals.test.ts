import { findFood } from '@triada/domain/foods/foods';
import { WEEKDAYS } from '@triada/domain/meal-plans/plan-shape';
import { sumDayKcal } from '@triada/domain/meal-plans/records';
import { sumKcal } from '@triada/domain/meals/records';
import { dietSchema } from '@triada/domain/profile/records';
import { buildPlanInputs } from '@triada/domain/testing/plan-fixtures';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUNDLED_ROUTINES_URL, readLabelledRoutines, scoreRoutine } from '../../routines/score-routines';
import { createLocalPlan } from './create-local-plan';
import { MEATLESS_MENUS, MENUS, SIDES } from './menus';

const routines = readLabelledRoutines(BUNDLED_ROUTINES_URL);
const scores = routines.map(scoreRoutine);
const scoredMeals = scores.flatMap(({ plan }) => plan.days).flatMap((day) => day.meals);

function planDays(overrides, seed?) {
  const { plan } = createLocalPlan(buildPlanInputs(overrides), seed);
  return WEEKDAYS.map((weekday) => plan[weekday]);
}

function listFoodIds(meals) {
  return meals.flatMap((meal) => meal.items.map((item) => item.foodId));
}

test('every food of the menus is in the table', () => {
  const foodIds = [MENUS, MEATLESS_MENUS, SIDES]
    .flatMap(Object.values)
    .flatMap(Object.values)
    .flatMap((text) => text.match(/[\w-]+/g));
  expect(foodIds.filter((foodId) => !findFood(foodId))).toEqual([]);
});

test('no labelled routine gets a forbidden food', () => {
  expect(scores.flatMap((score) => score.forbiddenFoods)).toEqual([]);
});

test('every labelled wake time is read', () => {
  expect(routines.filter((_routine, index) => !scores[index].isWakeTimeRight)).toEqual([]);
});

test('at least 95% of the named foods are in the week', () => {
  const missingCount = sumBy(scores, (score) => score.missingFoods.length);
  expect(missingCount / sumBy(routines, (routine) => routine.eats.length)).toBeLessThanOrEqual(0.05);
});

test('every main meal has substance', () => {
  expect(
    scoredMeals.filter((meal) => !/Snack|Colación/.test(meal.name) && sumKcal(meal.items) < 180),
  ).toEqual([]);
});

test('no portion is over 600 g', () => {
  expect(scoredMeals.flatMap((meal) => meal.items).filter((item) => item.grams > 600)).toEqual([]);
});

test('own foods are planned at the meal where they are eaten', () => {
  const meals = planDays({ routineText: 'ceno hot cakes' }).flat();
  expect(
    new Set(meals.filter((meal) => listFoodIds([meal]).includes('pancakes')).map((meal) => meal.name)),
  ).toEqual(new Set(['dinner']));
});

test('a Sunday dish is planned on Sunday only', () => {
  const days = planDays({ routineText: 'los domingos pozole' });
  expect(WEEKDAYS.filter((_weekday, index) => listFoodIds(days[index]).includes('pozole'))).toEqual([
    'sunday',
  ]);
});

test('a skipped meal is not planned', () => {
  expect(
    planDays({ routineText: 'I skip breakfast' })
      .flat()
      .map((meal) => meal.name),
  ).not.toContain('breakfast');
});

test("a night worker's meals run from waking past midnight", () => {
  const [day] = planDays({ routineText: 'night shift, I wake at 4pm' });
  expect([day[0].time, day.at(-1).time]).toEqual(['16:45', '03:00']);
});

test('no two days of a week are the same', () => {
  const days = planDays({ routineText: 'desayuno huevo, como pollo con arroz y ceno quesadillas' });
  expect(new Set(days.map((day) => listFoodIds(day).join())).size).toBe(7);
});

test('a day of whole pieces fits the narrow range at the floor', () => {
  const body = {
    sex: 'female',
    birthYear: 1958,
    heightCm: 150,
    weightKg: 58,
    goal: 'lose',
    activityLevel: 1,
  };
  const routineText = 'trabajo de noche y me levanto a las 2 de la tarde sopa y tacos';
  const days = planDays({ ...body, locale: 'es', country: 'MX', routineText });
  expect(days.map(sumDayKcal).filter((kcal) => kcal < 1200 || kcal > 1260)).toEqual([]);
});

test("milk becomes lactose-free milk for someone who can't have lactose", () => {
  const days = planDays({ routineText: 'ceno un vaso de leche', diet: { lactose: true } });
  expect(listFoodIds(days.flat())).toContain('lactose-free-milk');
});

test('another seed gives another plan', () => {
  expect(listFoodIds(planDays({}, 1).flat())).not.toEqual(listFoodIds(planDays({}, 2).flat()));
});

test('any body, diet and routine gets seven days within 5% of the target', { timeout: 60_000 }, () => {
  const arbitraryInputs = fc.record({
    country: fc.constantFrom('MX', 'US'),
    sex: fc.constantFrom('female', 'male'),
    heightCm: fc.integer({ min: 140, max: 210 }),
    weightKg: fc.integer({ min: 25, max: 350 }),
    goal: fc.constantFrom('lose', 'maintain', 'gain'),
    activityLevel: fc.constantFrom(1, 2, 3, 4),
    routineText: fc.constantFrom(...routines.map((routine) => routine.text)),
    diet: fc
      .subarray(Object.keys(dietSchema.shape))
      .map((flags) => Object.fromEntries(flags.map((flag) => [flag, true]))),
  });
  fc.assert(
    fc.property(arbitraryInputs, fc.nat(), (overrides, seed) => {
      const { plan, rules } = createLocalPlan(buildPlanInputs(overrides), seed);
      for (const weekday of WEEKDAYS)
        expect(Math.abs(sumDayKcal(plan[weekday]) - rules.target.kcal)).toBeLessThanOrEqual(
          rules.target.kcal / 20,
        );
    }),
    { numRuns: 50 },
  );
});

function listFoodIdsOfMealsWith(routineText, foodId) {
  const meals = planDays({
    routineText,
    sex: 'male',
    weightKg: 80,
    goal: 'gain',
    activityLevel: 4,
    country: 'US',
  }).flat();
  return listFoodIds(meals.filter((meal) => listFoodIds([meal]).includes(foodId)));
}

test.each([
  ['turkey sandwich for lunch', 'turkey-sandwich', 'olive-oil'],
  ['sushi for lunch', 'sushi', 'black-beans'],
  ['avocado toast for dinner', 'avocado-toast', 'avocado'],
])('"%s" plans %s without a side of %s', (routineText, foodId, sideId) => {
  const foodIds = listFoodIdsOfMealsWith(routineText, foodId);
  expect(foodIds).toContain(foodId);
  expect(foodIds).not.toContain(sideId);
});

test('a forbidden dish is replaced by the food that it is named after', () => {
  expect(listFoodIds(planDays({ routineText: 'Lamb stew for dinner. I hate onion' }).flat())).toContain(
    'lamb',
  );
});
