import { expect, test } from 'vitest';
import { buildPlanInputs, buildProposal } from '../testing/plan-fixtures';
import { enforcePlanRules } from './enforce-rules';
import { buildPlanRules } from './plan-rules';
import { sumDayKcal } from './records';
import { listEquivalents, replaceDayItem } from './swaps';

const rules = buildPlanRules(buildPlanInputs({ diet: { gluten: true } }));
const day = enforcePlanRules(buildProposal(), rules, 'en', new Date()).monday;
const swaps = day.flatMap((meal) =>
  meal.items.flatMap((item) =>
    listEquivalents(item, { day, meal, rules, country: 'MX' }).map((equivalent) => ({ item, equivalent })),
  ),
);

test('every food of a day has an equivalent', () => {
  expect(new Set(swaps.map(({ item }) => item)).size).toBe(9);
});

test('no equivalent breaks a restriction', () => {
  expect(swaps.flatMap(({ equivalent }) => equivalent.tags)).not.toContain('gluten');
});

test('every swap keeps the day in its range', () => {
  const totals = swaps.map(({ item, equivalent }) => sumDayKcal(replaceDayItem(day, item, equivalent)));
  expect(totals.filter((kcal) => kcal < rules.minKcal || kcal > rules.maxKcal)).toEqual([]);
});
