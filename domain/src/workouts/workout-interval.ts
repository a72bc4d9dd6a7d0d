import { millisecondsInMinute } from 'date-fns/constants';
import type { Activity, Workout } from './records';

type WorkoutInterval = Pick<Workout, 'activity' | 'startedAt' | 'minutes'>;

/** A watch and its wearer often give the same session these different names. */
const EQUIVALENT_ACTIVITIES: Partial<Record<Activity, Activity>> = { hiking: 'walking', hiit: 'weights' };

export function getStartInstant(endedAt: string, minutes: number): string {
  return new Date(Date.parse(endedAt) - minutes * millisecondsInMinute).toISOString();
}

export function getEndDate({ startedAt, minutes }: WorkoutInterval): Date {
  return new Date(Date.parse(startedAt) + minutes * millisecondsInMinute);
}

function getCanonicalActivity({ activity }: WorkoutInterval): Activity {
  return EQUIVALENT_ACTIVITIES[activity] ?? activity;
}

/** True if the activities are equivalent and the overlap covers at least half of the shorter workout. */
export function isSameSession(first: WorkoutInterval, second: WorkoutInterval): boolean {
  if (getCanonicalActivity(first) !== getCanonicalActivity(second)) return false;

  const overlapStartMs = Math.max(Date.parse(first.startedAt), Date.parse(second.startedAt));
  const overlapEndMs = Math.min(getEndDate(first).getTime(), getEndDate(second).getTime());
  const overlapMinutes = (overlapEndMs - overlapStartMs) / millisecondsInMinute;
  return overlapMinutes >= Math.min(first.minutes, second.minutes) / 2;
}
