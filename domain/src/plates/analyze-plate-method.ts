import { z } from 'zod';
import { defineAiMethod } from '../ai/ai-method';
import { localeSchema } from '../i18n/locale';
import { foodNameSchema, kcalSchema, MAX_ITEM_GRAMS, MAX_ITEMS_PER_MEAL } from '../meals/records';

const MAX_PROPOSED_ALTERNATIVE_COUNT = 50;

const detectedFoodSchema = z.object({
  /** An id of the food table. Without a known one, `food` and `kcal` are kept as an estimate. */
  foodId: z.string().optional(),
  food: foodNameSchema,
  grams: z.number().positive().max(MAX_ITEM_GRAMS),
  kcal: kcalSchema,
  /** Other foods of the table that this one may be, likeliest first. */
  alternativeFoodIds: z.array(z.string()).max(MAX_PROPOSED_ALTERNATIVE_COUNT),
});
export type DetectedFood = z.infer<typeof detectedFoodSchema>;

export const analyzePlateMethod = defineAiMethod({
  /** The image is an upright JPEG with no metadata. */
  input: z.object({ locale: localeSchema, imageBase64: z.string() }),
  /** Likeliest first, and empty if no food was recognized. */
  output: z.object({ items: z.array(detectedFoodSchema).max(MAX_ITEMS_PER_MEAL) }),
  maxCallsPerDay: 60,
  errors: { model_loading: 503, queue_full: 503 },
});
