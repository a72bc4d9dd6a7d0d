import { z } from 'zod';
import { FOOD_TAGS } from '../foods/food';
import { logDatesShape } from '../habits/records';
import { createTextSchema } from '../input/text';
import { photoIdSchema } from '../photos/photo';
import { defineRecord } from '../sync/record-definition';
import { timeSchema } from '../time/calendar';
import { MEAL_UNITS } from './units';

export const MAX_ITEM_KCAL = 10_000;
export const MAX_ITEM_GRAMS = 10_000;
export const MAX_FOOD_NAME_LENGTH = 80;
export const MAX_ITEMS_PER_MEAL = 50;
export const MAX_FOOD_ID_LENGTH = 100;

export const foodNameSchema = createTextSchema(1, MAX_FOOD_NAME_LENGTH);
export const kcalSchema = z.number().min(0).max(MAX_ITEM_KCAL);
const gramsSchema = z.number().min(0).max(MAX_ITEM_GRAMS);

/**
 * An item carries its own names, figures and tags, because the food table differs between app versions.
 * The figures are totals for `qty` units.
 */
export const mealItemSchema = z.strictObject({
  /** The id of a food in the table or of a `customFood` record. Either may no longer exist. */
  foodId: createTextSchema(1, MAX_FOOD_ID_LENGTH).optional(),
  name: z.strictObject({ es: foodNameSchema, en: foodNameSchema }),
  qty: z.number().positive().max(MAX_ITEM_GRAMS),
  unit: z.enum(MEAL_UNITS),
  /** 0 if the weight is unknown. */
  grams: gramsSchema,
  kcal: kcalSchema,
  proteinG: gramsSchema,
  carbsG: gramsSchema,
  fatG: gramsSchema,
  tags: z.array(z.enum(FOOD_TAGS)).max(FOOD_TAGS.length),
  /** True when the figures are not those of a food in the table or of the user's own. */
  isEstimate: z.boolean(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

const mealLogSchema = z.strictObject({
  ...logDatesShape,
  time: timeSchema,
  source: z.enum(['manual', 'photo', 'plan']),
  items: z.array(mealItemSchema).min(1).max(MAX_ITEMS_PER_MEAL),
  photoId: photoIdSchema.optional(),
});
export type MealLog = z.infer<typeof mealLogSchema>;

export const mealLogRecord = defineRecord({ schema: mealLogSchema, photoDirectory: 'meals' });

/** A food that the user defined. The figures are for one serving. */
export const customFoodSchema = z.strictObject({
  name: foodNameSchema,
  kcal: kcalSchema,
  grams: gramsSchema.min(1).optional(),
  proteinG: gramsSchema.optional(),
  carbsG: gramsSchema.optional(),
  fatG: gramsSchema.optional(),
});
export type CustomFood = z.infer<typeof customFoodSchema>;

export const customFoodRecord = defineRecord({ schema: customFoodSchema });

/** Rounds each item first, so that the total equals the sum of the figures on screen. */
export function sumKcal(items: readonly Pick<MealItem, 'kcal'>[]): number {
  return items.reduce((total, item) => total + Math.round(item.kcal), 0);
}
