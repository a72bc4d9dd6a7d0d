import { z } from 'zod';
import { logDatesShape } from '../habits/records';
import { createTextSchema } from '../input/text';
import { defineRecord } from '../sync/record-definition';
import { timeSchema } from '../time/calendar';

export const MAX_ITEM_KCAL = 10_000;
export const MAX_FOOD_NAME_LENGTH = 80;
const MAX_ITEMS_PER_MEAL = 50;

export const foodNameSchema = createTextSchema(1, MAX_FOOD_NAME_LENGTH);

/** An item carries its own names and figures, because the food table differs between app versions. */
export const mealItemSchema = z.strictObject({
  name: z.strictObject({ es: foodNameSchema, en: foodNameSchema }),
  kcal: z.number().min(0).max(MAX_ITEM_KCAL),
});
export type MealItem = z.infer<typeof mealItemSchema>;

const mealLogSchema = z.strictObject({
  ...logDatesShape,
  time: timeSchema,
  source: z.enum(['manual', 'photo', 'plan']),
  items: z.array(mealItemSchema).min(1).max(MAX_ITEMS_PER_MEAL),
});

export const mealLogRecord = defineRecord({ schema: mealLogSchema });

export function sumKcal(items: readonly MealItem[]): number {
  return Math.round(items.reduce((total, item) => total + item.kcal, 0));
}
