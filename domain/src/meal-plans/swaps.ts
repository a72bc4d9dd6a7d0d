import { minBy, sortBy } from 'es-toolkit/array';
import { findFood, getFoods } from '../foods/foods';
import { KCAL_PER_GRAM } from '../meals/energy';
import type { MealItem } from '../meals/records';
import type { Country } from '../profile/country';
import type { PlanRules } from './plan-rules';
import { listServableItems } from './portions';
import { sumDayKcal, type PlannedMeal } from './records';

const MAX_EQUIVALENT_COUNT = 8;
const KCAL_DIFFERENCE = { always: 40, fraction: 0.25 };
/** Ranks a staple above a rarer food whose figures are only slightly closer. */
const DISTANCE_PER_RANK = 0.25;

/** Replaces `item`, which is compared by identity. */
export function replaceDayItem(
  meals: readonly PlannedMeal[],
  item: MealItem,
  replacement: MealItem,
): PlannedMeal[] {
  return meals.map((meal) => ({
    ...meal,
    items: meal.items.map((other) => (other === item ? replacement : other)),
  }));
}

/** The difference in macronutrients, as a fraction of the energy of `item`. */
function measureDistance(item: MealItem, other: MealItem): number {
  const macros = ['proteinG', 'carbsG', 'fatG'] as const;
  const kcal = macros.reduce(
    (sum, macro) => sum + Math.abs(item[macro] - other[macro]) * KCAL_PER_GRAM[macro],
    0,
  );
  return kcal / Math.max(item.kcal, KCAL_DIFFERENCE.always);
}

interface SwapContext {
  day: readonly PlannedMeal[];
  meal: PlannedMeal;
  rules: PlanRules;
  country: Country;
}

/** Lists allowed foods of the same group as `item`, in portions that keep the day in its range. Closest first. */
export function listEquivalents(item: MealItem, { day, meal, rules, country }: SwapContext): MealItem[] {
  const original = findFood(item.foodId ?? '');
  const dayKcal = sumDayKcal(day);
  const maxDifferenceKcal = Math.max(KCAL_DIFFERENCE.always, item.kcal * KCAL_DIFFERENCE.fraction);

  function keepsDayInRange(candidate: MealItem): boolean {
    const changeKcal = Math.round(candidate.kcal) - Math.round(item.kcal);
    const marginKcal = changeKcal < 0 ? dayKcal - rules.minKcal : rules.maxKcal - dayKcal;
    return Math.abs(changeKcal) <= Math.min(maxDifferenceKcal, Math.max(marginKcal, 0));
  }

  const candidates = getFoods()
    .filter(
      (food) =>
        food.group === (original?.group ?? 'dish') &&
        food.countries.includes(country) &&
        (food.meals.includes(meal.name) || original?.meals.includes(meal.name) === false) &&
        !meal.items.some(({ foodId }) => foodId === food.id) &&
        rules.allowsFood(food),
    )
    .flatMap((food) => {
      const portions = listServableItems(food, rules.target.kcal).filter(keepsDayInRange);
      const equivalent = minBy(portions, ({ kcal }) => Math.abs(kcal - item.kcal));
      return equivalent
        ? { equivalent, distance: measureDistance(item, equivalent) + food.rank * DISTANCE_PER_RANK }
        : [];
    });
  return sortBy(candidates, ['distance'])
    .slice(0, MAX_EQUIVALENT_COUNT)
    .map(({ equivalent }) => equivalent);
}
