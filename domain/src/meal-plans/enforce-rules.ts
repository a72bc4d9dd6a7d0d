import { minBy, uniqBy } from 'es-toolkit/array';
import { findFood } from '../foods/foods';
import type { Locale } from '../i18n/locale';
import type { MealItem } from '../meals/records';
import type { ProposedPlan } from './plan-meals-method';
import type { PlanRules } from './plan-rules';
import { WEEKDAYS } from './plan-shape';
import { listServableItems } from './portions';
import { mealPlanSchema, sumDayKcal, type MealPlan, type PlannedMeal } from './records';
import { resolveProposedItem } from './resolve-item';
import { replaceDayItem } from './swaps';

interface PortionStep {
  item: MealItem;
  resizedItem: MealItem;
  servingCount: number;
}

/** Lists each table food's next portion in `direction`, which is 1 for larger and -1 for smaller. */
function listPortionSteps(
  meals: readonly PlannedMeal[],
  direction: number,
  targetKcal: number,
): PortionStep[] {
  return meals
    .flatMap((meal) => meal.items)
    .flatMap((item) => {
      const food = findFood(item.foodId ?? '');
      if (!food) return [];
      const portions = listServableItems(food, targetKcal);
      const resizedItem = portions[portions.findIndex(({ qty }) => qty === item.qty) + direction];
      return resizedItem ? { item, resizedItem, servingCount: resizedItem.qty / food.serving.quantity } : [];
    });
}

/** Resizes portions a step at a time until the day is within its range. Throws if servable portions can't do it. */
function fitDayKcal(proposedMeals: PlannedMeal[], { minKcal, maxKcal, target }: PlanRules): PlannedMeal[] {
  let meals = proposedMeals;
  for (;;) {
    const kcal = sumDayKcal(meals);
    if (kcal >= minKcal && kcal <= maxKcal) return meals;

    const direction = kcal < minKcal ? 1 : -1;
    // No step passes the far end of the range, so the direction never changes and the loop ends.
    const maxChangeKcal = kcal < minKcal ? maxKcal - kcal : kcal - minKcal;
    const steps = listPortionSteps(meals, direction, target.kcal).filter(
      ({ item, resizedItem }) =>
        Math.abs(Math.round(resizedItem.kcal) - Math.round(item.kcal)) <= maxChangeKcal,
    );
    const step = minBy(steps, ({ servingCount }) => servingCount * direction);
    if (!step)
      throw new Error(`A proposed day cannot be resized to the range of ${minKcal} to ${maxKcal} kcal`);
    meals = replaceDayItem(meals, step.item, step.resizedItem);
  }
}

/**
 * Turns whatever an AI service proposed into a plan that satisfies `rules`: the table's figures, no forbidden
 * food, servable portions, and every day within its energy range. Throws if that is impossible.
 */
export function enforcePlanRules(
  proposal: ProposedPlan,
  rules: PlanRules,
  locale: Locale,
  now: Date,
): MealPlan {
  const days = proposal.days.map((day) => {
    const meals = uniqBy(day.meals, (meal) => meal.time).map(({ time, name, items }) => ({
      time,
      name,
      items: items
        .map((item) => resolveProposedItem(item, locale, rules.target.kcal))
        .filter(rules.allowsItem),
    }));
    return fitDayKcal(
      meals.filter((meal) => meal.items.length > 0),
      rules,
    );
  });
  return mealPlanSchema.parse({
    createdAt: now.toISOString(),
    ...Object.fromEntries(WEEKDAYS.map((weekday, dayIndex) => [weekday, days[dayIndex]])),
  });
}
