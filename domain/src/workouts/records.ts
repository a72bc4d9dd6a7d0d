import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { logDatesShape } from '../habits/records';
import { healthSourceSchema } from '../health/source';
import { createTextSchema } from '../input/text';
import { recordIdSchema, type Fields } from '../sync/protocol';
import { defineRecord, ignoreRepeatedImport } from '../sync/record-definition';
import { softDeletionShape } from '../sync/soft-deletion';
import { instantSchema } from '../time/calendar';

// prettier-ignore
export const ACTIVITIES = [
  'weights', 'running', 'walking', 'cycling', 'swimming', 'dance', 'yoga', 'hiit', 'soccer', 'hiking',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const DISTANCE_ACTIVITIES: readonly Activity[] = [
  'running',
  'walking',
  'cycling',
  'swimming',
  'hiking',
];

// prettier-ignore
export const MUSCLE_GROUPS = [
  'chest', 'back', 'shoulders', 'biceps', 'triceps', 'quadriceps', 'glutes', 'hamstrings', 'calves', 'abs',
  'lowerBack', 'traps', 'forearms', 'adductors',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const WORKOUT_LIMITS_MINUTES = { min: 1, max: 600 };
export const MAX_DISTANCE_KM = 500;
export const MAX_EXERCISE_COUNT = 40;
export const MAX_EXERCISE_NAME_LENGTH = 80;
export const MAX_SET_COUNT = 30;
export const REP_LIMITS = { min: 1, max: 999 };
export const LOAD_LIMITS_KG = { min: 0, max: 1000 };

const exerciseNameSchema = createTextSchema(1, MAX_EXERCISE_NAME_LENGTH);

export const exerciseSetSchema = z.strictObject({
  reps: z.int().min(REP_LIMITS.min).max(REP_LIMITS.max),
  /** Absent or 0 for a set with body weight only. */
  loadKg: z.number().min(LOAD_LIMITS_KG.min).max(LOAD_LIMITS_KG.max).optional(),
});
export type ExerciseSet = z.infer<typeof exerciseSetSchema>;

/** Copies the name and muscle group, so that it outlives a deleted custom exercise or a catalog change. */
export const workoutExerciseSchema = z.strictObject({
  /** The id of a catalog exercise or of a `customExercise` record. */
  exerciseId: recordIdSchema,
  name: z.strictObject({ es: exerciseNameSchema, en: exerciseNameSchema }),
  muscleGroup: z.enum(MUSCLE_GROUPS),
  sets: z.array(exerciseSetSchema).min(1).max(MAX_SET_COUNT),
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;
export type Exercise = Omit<WorkoutExercise, 'sets'>;

export const workoutSchema = z.strictObject({
  ...logDatesShape,
  startedAt: instantSchema,
  activity: z.enum(ACTIVITIES),
  minutes: z.int().min(WORKOUT_LIMITS_MINUTES.min).max(WORKOUT_LIMITS_MINUTES.max),
  distanceKm: z.number().positive().max(MAX_DISTANCE_KM).optional(),
  exercises: z.array(workoutExerciseSchema).max(MAX_EXERCISE_COUNT).optional(),
  source: healthSourceSchema.optional(),
  /** True if another app already recorded this session on a health platform, so it must not be exported. */
  hasExternalSample: z.boolean().optional(),
  ...softDeletionShape,
});
export type Workout = z.infer<typeof workoutSchema>;

/** A merge, which sets `hasExternalSample`, only fills in a distance that is still missing when it arrives. */
function filterWorkoutFields(fields: Fields, data: Fields): Fields {
  const isMerge = fields.hasExternalSample === true;
  return isMerge && data.distanceKm !== undefined
    ? omit(fields, ['distanceKm'])
    : ignoreRepeatedImport(fields);
}

export const workoutRecord = defineRecord({ schema: workoutSchema, filterFields: filterWorkoutFields });

export const customExerciseSchema = z.strictObject({
  name: exerciseNameSchema,
  muscleGroup: z.enum(MUSCLE_GROUPS),
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

export const customExerciseRecord = defineRecord({ schema: customExerciseSchema });
