import { minBy } from 'es-toolkit/array';
import { getMinutesUntil, parseDayMinutes } from './day-minutes';
import type { PlannedMeal } from './records';

/** People log a meal after eating it, so a past meal counts as this much nearer than a coming one. */
const PAST_MEAL_FACTOR = 0.4;

/** Returns the meal that the user is likeliest to be logging at `time`. */
export function findNextMeal(unloggedMeals: readonly PlannedMeal[], time: string): PlannedMeal | undefined {
  const nowMinutes = parseDayMinutes(time);
  return minBy(unloggedMeals, (meal) => {
    const mealMinutes = parseDayMinutes(meal.time);
    return Math.min(
      getMinutesUntil(nowMinutes, mealMinutes),
      getMinutesUntil(mealMinutes, nowMinutes) * PAST_MEAL_FACTOR,
    );
  });
}
