import type { Food } from '@triada/domain/foods/food';
import type { PlanRequest, ProposedPlan } from '@triada/domain/meal-plans/plan-meals-method';
import { PLAN_DAY_COUNT } from '@triada/domain/meal-plans/plan-shape';
import { readRoutine } from '@triada/domain/meal-plans/routine/read-routine';
import { sumKcal } from '@triada/domain/meals/records';
import { range, uniq } from 'es-toolkit';
import { SeededRandom } from '../../random';
import { completeMeal } from './complete-meal';
import { listOwnMeals } from './own-meals';
import { FoodSelector } from './food-selector';
import { buildSchedule } from './schedule';
import { solvePortions } from './solve-portions';
import { trimDay } from './trim-day';
import { rotateOwnMeals } from './week-rotation';

/** Unheated fresh cheese and deli meat, which the planner doesn't suggest in pregnancy. */
const LISTERIA_RISK_FOOD_IDS = ['panela-cheese', 'panela-sandwich', 'sandwich', 'turkey-sandwich'];

const MAX_ATTEMPTS_PER_DAY = 4;

/** Plans a week by rules. The same request gives the same plan. */
export function planMeals(request: PlanRequest): ProposedPlan {
  const { country, locale, target } = request;
  const forbiddenFoodIds = new Set(request.forbiddenFoodIds);
  const isAllowed = (food: Food): boolean => !forbiddenFoodIds.has(food.id);

  const routine = readRoutine(request);
  const slots = buildSchedule(routine, country, target.kcal);
  const ownMeals = listOwnMeals(routine.usualMeals, uniq(slots.map(({ name }) => name)), isAllowed);
  const isSuggested = (food: Food): boolean =>
    isAllowed(food) && !(request.diet.pregnant && LISTERIA_RISK_FOOD_IDS.includes(food.id));
  const selector = new FoodSelector(
    country,
    isSuggested,
    ownMeals.flatMap(({ foods }) => foods),
    new SeededRandom(request.seed),
  );
  // Of several snacks, the last has the user's own.
  const rotations = slots.map((slot) =>
    slot === slots.findLast(({ name }) => name === slot.name) ? rotateOwnMeals(ownMeals, slot.name) : [],
  );

  function planDay(dayIndex: number, attemptNumber: number): ProposedPlan['days'][number] {
    const ownFoodsBySlot = rotations.map((rotation) => rotation[dayIndex] ?? []);
    selector.startDay();
    selector.recordUse(ownFoodsBySlot.flat());
    const meals = slots.map((slot, slotIndex) => ({
      ...slot,
      foods: completeMeal(ownFoodsBySlot[slotIndex] ?? [], slot, selector),
    }));
    const itemsByMeal = solvePortions(trimDay(meals, ownFoodsBySlot.flat(), target.kcal), target);
    // A day of whole tacos may have no portions within a narrow range. The selector then picks other foods.
    const dayKcal = sumKcal(itemsByMeal.flat());
    if ((dayKcal < target.minKcal || dayKcal > target.maxKcal) && attemptNumber < MAX_ATTEMPTS_PER_DAY)
      return planDay(dayIndex, attemptNumber + 1);

    return {
      meals: meals.map(({ time, name }, mealIndex) => ({
        time,
        name,
        items: (itemsByMeal[mealIndex] ?? []).map(({ foodId, name: foodName, qty, unit, kcal }) => ({
          foodId,
          food: foodName[locale],
          qty,
          unit,
          kcal,
        })),
      })),
    };
  }

  return { days: range(PLAN_DAY_COUNT).map((dayIndex) => planDay(dayIndex, 1)) };
}
