import { orderBy, partition } from 'es-toolkit/array';
import { buildDelete, buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import type { RecordOf } from '../sync/record-registry';
import { isSameSession } from '../workouts/workout-interval';
import { isPlainImport } from './imports';
import type { HealthRecord } from './measurements';

/** Covers the rounding of a scale's reading to one decimal, in kilograms or pounds. */
const WEIGHT_TOLERANCE_KG = 0.06;

/**
 * Pairs each redundant import with the record that it repeats. Only plain imports can be redundant, and of two
 * imports the earlier in `records` is kept.
 */
function findDuplicates<Item extends HealthRecord>(
  records: Item[],
  isSame: (first: Item, second: Item) => boolean,
): { original: Item; duplicate: Item }[] {
  const [imports, keptRecords] = partition(records, (record) => isPlainImport(record));
  const pairs = [];
  for (const record of imports) {
    const original = keptRecords.find((keptRecord) => isSame(keptRecord, record));
    if (original) pairs.push({ original, duplicate: record });
    else keptRecords.push(record);
  }
  return pairs;
}

/** Merges each import that repeats a session into the user's own log, or else into the longest import. */
export function buildWorkoutMerges(workouts: RecordOf<'workout'>[]): Change[] {
  return findDuplicates(orderBy(workouts, ['minutes', 'id'], ['desc']), isSameSession).flatMap(
    ({ original, duplicate }) => [
      buildDelete('workout', duplicate.id),
      buildPatch('workout', original.id, {
        hasExternalSample: true,
        ...(original.distanceKm === undefined && { distanceKm: duplicate.distanceKm }),
      }),
    ],
  );
}

function isSameWeighing(first: RecordOf<'bodyEntry'>, second: RecordOf<'bodyEntry'>): boolean {
  if (first.weightKg === undefined || second.weightKg === undefined) return false;
  return first.date === second.date && Math.abs(first.weightKg - second.weightKg) <= WEIGHT_TOLERANCE_KG;
}

/** Deletes each imported weight that repeats another entry of the same date. */
export function buildWeightMerges(entries: RecordOf<'bodyEntry'>[]): Change[] {
  return findDuplicates(orderBy(entries, ['id'], ['asc']), isSameWeighing).map(({ duplicate }) =>
    buildDelete('bodyEntry', duplicate.id),
  );
}
