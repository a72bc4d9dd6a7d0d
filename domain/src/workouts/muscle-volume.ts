import { getWeekRange } from '../time/calendar';
import type { MuscleGroup, Workout } from './records';

const HIGH_VOLUME_SET_COUNT = 10;

export const VOLUME_BANDS = ['none', 'moderate', 'high'] as const;
export type VolumeBand = (typeof VOLUME_BANDS)[number];

/** Has no entry for a muscle group with no sets. */
export type SetCounts = ReadonlyMap<MuscleGroup, number>;

/** The bands are 0, 1–9, and 10 or more sets. */
export function getVolumeBand(setCount: number): VolumeBand {
  if (setCount === 0) return 'none';
  return setCount < HIGH_VOLUME_SET_COUNT ? 'moderate' : 'high';
}

/** Counts sets by primary muscle group over the Monday-to-Sunday week that contains `date`. */
export function countWeeklySets(workouts: readonly Workout[], date: string): SetCounts {
  const { from, to } = getWeekRange(date);
  const exercises = workouts
    .filter((workout) => workout.date >= from && workout.date <= to)
    .flatMap((workout) => workout.exercises ?? []);

  const setCounts = new Map<MuscleGroup, number>();
  for (const { muscleGroup, sets } of exercises) {
    setCounts.set(muscleGroup, (setCounts.get(muscleGroup) ?? 0) + sets.length);
  }
  return setCounts;
}
