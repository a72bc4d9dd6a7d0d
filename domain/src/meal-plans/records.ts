import { z } from 'zod';
import { mealItemSchema, sumKcal } from '../meals/records';
import { defineRecord } from '../sync/record-definition';
import { instantSchema, timeSchema } from '../time/calendar';
import { MAX_ITEMS_PER_PLANNED_MEAL, MAX_MEALS_PER_DAY, MEAL_NAMES } from './plan-shape';

export const MEAL_PLAN_ID = 'mealPlan';

const plannedMealSchema = z.strictObject({
  time: timeSchema,
  name: z.enum(MEAL_NAMES),
  items: z.array(mealItemSchema).min(1).max(MAX_ITEMS_PER_PLANNED_MEAL),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

/** In order from waking. No two meals of a day have the same time. */
const daySchema = z.array(plannedMealSchema).min(1).max(MAX_MEALS_PER_DAY);

/** One field per day, so that swaps made on different devices merge. */
export const mealPlanSchema = z.strictObject({
  createdAt: instantSchema,
  monday: daySchema,
  tuesday: daySchema,
  wednesday: daySchema,
  thursday: daySchema,
  friday: daySchema,
  saturday: daySchema,
  sunday: daySchema,
});
export type MealPlan = z.infer<typeof mealPlanSchema>;

export const mealPlanRecord = defineRecord({ schema: mealPlanSchema, getId: () => MEAL_PLAN_ID });

export function sumDayKcal(meals: readonly PlannedMeal[]): number {
  return sumKcal(meals.flatMap((meal) => meal.items));
}
