import { z } from 'zod';
import { defineAiMethod } from '../ai/ai-method';
import { localeSchema } from '../i18n/locale';
import { createTextSchema } from '../input/text';
import { dietSchema, profileSchema } from '../profile/records';
import { timeSchema } from '../time/calendar';
import { MAX_ITEMS_PER_PLANNED_MEAL, MAX_MEALS_PER_DAY, MEAL_NAMES, PLAN_DAY_COUNT } from './plan-shape';

const figureSchema = z.number().min(0).max(20_000);

const planRequestSchema = z.object({
  locale: localeSchema,
  ...profileSchema.pick({ country: true, wakeTime: true, routineText: true }).shape,
  /** The profile's flags, and those read from `routineText`. */
  diet: dietSchema,
  /** Every food of the table that the user must not be given. */
  forbiddenFoodIds: z.array(z.string()),
  /** Each day must have from `minKcal` to `maxKcal`. */
  target: z.object({
    kcal: figureSchema,
    minKcal: figureSchema,
    maxKcal: figureSchema,
    proteinG: figureSchema,
  }),
  /** Differs between calls, so that regenerating gives another plan. */
  seed: z.int32(),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

/** The figures are totals for `qty` units. */
const proposedItemSchema = z.object({
  /** An id of the food table. Without one, the server looks `food` up by name. */
  foodId: z.string().max(100).optional(),
  food: createTextSchema(1, 80),
  qty: figureSchema.positive(),
  unit: z.string().max(40),
  kcal: figureSchema,
  grams: figureSchema.optional(),
  proteinG: figureSchema.optional(),
  carbsG: figureSchema.optional(),
  fatG: figureSchema.optional(),
});
export type ProposedItem = z.infer<typeof proposedItemSchema>;

const proposedMealSchema = z.object({
  time: timeSchema,
  name: z.enum(MEAL_NAMES),
  items: z.array(proposedItemSchema).max(MAX_ITEMS_PER_PLANNED_MEAL),
});

const proposedPlanSchema = z.object({
  /** Monday first. */
  days: z
    .array(z.object({ meals: z.array(proposedMealSchema).max(MAX_MEALS_PER_DAY) }))
    .length(PLAN_DAY_COUNT),
});
export type ProposedPlan = z.infer<typeof proposedPlanSchema>;

export const planMealsMethod = defineAiMethod({
  input: planRequestSchema,
  output: proposedPlanSchema,
  maxCallsPerDay: 30,
  errors: {},
});
