import { z } from 'zod';
import { defineRecord } from '../sync/record-definition';
import { dateSchema, instantSchema } from '../time/calendar';

export const WEIGHT_LIMITS_KG = { min: 25, max: 350 };

export const weightKgSchema = z.number().min(WEIGHT_LIMITS_KG.min).max(WEIGHT_LIMITS_KG.max);

const bodyEntrySchema = z.strictObject({
  date: dateSchema,
  measuredAt: instantSchema,
  weightKg: weightKgSchema.optional(),
});

export const bodyEntryRecord = defineRecord({ schema: bodyEntrySchema });
