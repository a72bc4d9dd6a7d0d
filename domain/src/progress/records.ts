import { z } from 'zod';
import { healthSourceSchema } from '../health/source';
import { photoIdSchema } from '../photos/photo';
import { defineRecord, ignoreRepeatedImport } from '../sync/record-definition';
import { softDeletionShape } from '../sync/soft-deletion';
import { dateSchema, instantSchema } from '../time/calendar';

export const WEIGHT_LIMITS_KG = { min: 25, max: 350 };

export const weightKgSchema = z.number().min(WEIGHT_LIMITS_KG.min).max(WEIGHT_LIMITS_KG.max);

export const CIRCUMFERENCES = ['waistCm', 'hipCm', 'chestCm', 'armCm'] as const;
export type Circumference = (typeof CIRCUMFERENCES)[number];

export type BodyMetric = 'weightKg' | Circumference;

export const CIRCUMFERENCE_LIMITS_CM: Record<Circumference, { min: number; max: number }> = {
  waistCm: { min: 30, max: 300 },
  hipCm: { min: 30, max: 300 },
  chestCm: { min: 30, max: 300 },
  armCm: { min: 10, max: 100 },
};

export const POSES = ['front', 'side', 'back'] as const;
export type Pose = (typeof POSES)[number];

function createCircumferenceSchema(circumference: Circumference): z.ZodOptional<z.ZodNumber> {
  const { min, max } = CIRCUMFERENCE_LIMITS_CM[circumference];
  return z.number().min(min).max(max).optional();
}

export const bodyEntrySchema = z.strictObject({
  date: dateSchema,
  measuredAt: instantSchema,
  weightKg: weightKgSchema.optional(),
  waistCm: createCircumferenceSchema('waistCm'),
  hipCm: createCircumferenceSchema('hipCm'),
  chestCm: createCircumferenceSchema('chestCm'),
  armCm: createCircumferenceSchema('armCm'),
  photoId: photoIdSchema.optional(),
  pose: z.enum(POSES).optional(),
  /** The health platform that the entry was imported from. Absent if it was entered in the app. */
  source: healthSourceSchema.optional(),
  ...softDeletionShape,
});
export type BodyEntry = z.infer<typeof bodyEntrySchema>;

export const bodyEntryRecord = defineRecord({
  schema: bodyEntrySchema,
  photoDirectory: 'progress',
  filterFields: ignoreRepeatedImport,
});
