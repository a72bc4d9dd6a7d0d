import { z } from 'zod';
import { logDatesShape } from '../habits/records';
import { defineRecord } from '../sync/record-definition';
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

export const WORKOUT_LIMITS_MINUTES = { min: 1, max: 600 };
export const MAX_DISTANCE_KM = 500;

export const workoutSchema = z.strictObject({
  ...logDatesShape,
  startedAt: instantSchema,
  activity: z.enum(ACTIVITIES),
  minutes: z.int().min(WORKOUT_LIMITS_MINUTES.min).max(WORKOUT_LIMITS_MINUTES.max),
  distanceKm: z.number().positive().max(MAX_DISTANCE_KM).optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

export const workoutRecord = defineRecord({ schema: workoutSchema });
