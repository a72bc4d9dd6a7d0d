import { minBy } from 'es-toolkit/array';
import type { RecordOf } from '../sync/record-registry';
import { getEpochDay } from '../time/calendar';
import { CIRCUMFERENCES, POSES, type BodyEntry, type Pose } from './records';
import type { SeriesPoint } from './series';

const MAX_WEIGHT_DISTANCE_DAYS = 7;

export type PhotoEntry = RecordOf<'bodyEntry'> & { photoId: string; pose: Pose };

/** Compares code units, which orders ISO dates correctly and is far faster than `localeCompare` on Hermes. */
function compareIsoStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortNewestFirst<Entry extends BodyEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (left, right) =>
      compareIsoStrings(right.date, left.date) || compareIsoStrings(right.measuredAt, left.measuredAt),
  );
}

export function hasCircumference(entry: Partial<BodyEntry>): boolean {
  return CIRCUMFERENCES.some((circumference) => entry[circumference] !== undefined);
}

export function isEntryEmpty(entry: Partial<BodyEntry>): boolean {
  return entry.weightKg === undefined && entry.photoId === undefined && !hasCircumference(entry);
}

/** A photo whose pose is missing, or comes from a newer release, counts as a front one. */
export function listPhotoEntries(entries: readonly RecordOf<'bodyEntry'>[]): PhotoEntry[] {
  return entries.flatMap((entry) =>
    entry.photoId === undefined
      ? []
      : [{ ...entry, photoId: entry.photoId, pose: POSES.find((pose) => pose === entry.pose) ?? 'front' }],
  );
}

/** Finds the reading nearest to `date`, if one lies within a week. For a photo that was saved without a weight. */
export function findNearestWeight(weightSeries: SeriesPoint[], date: string): SeriesPoint | undefined {
  const epochDay = getEpochDay(date);
  const getDistanceDays = (point: SeriesPoint): number => Math.abs(point.epochDay - epochDay);
  const nearbyPoints = weightSeries.filter((point) => getDistanceDays(point) <= MAX_WEIGHT_DISTANCE_DAYS);
  return minBy(nearbyPoints, getDistanceDays);
}
