import { orderBy, partition } from 'es-toolkit/array';
import { buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import type { RecordOf } from '../sync/record-registry';
import { buildSoftDelete } from '../sync/soft-deletion';
import { isSameSession } from '../workouts/workout-interval';
import { isPlainImport } from './imports';
import type { HealthRecord } from './measurements';

/** Covers the rounding of a scale's reading to one decimal, in kilograms or pounds. */
const WEIGHT_TOLERANCE_KG = 0.06;

/** Written to the original, so that two devices that merge in opposite directions can't hide both records. */
const RESTORE_PATCH = { softDeletedData: null };

/** A visible record with `softDeletedData` was restored by an edit, which a second merge would hide again. */
function isMergeable(record: HealthRecord): boolean {
  return isPlainImport(record) && record.softDeletedData === undefined;
}

/**
 * Pairs each redundant import with the record that it repeats. Of two imports, the earlier in `records`
 * is kept.
 */
function findDuplicates<Item extends HealthRecord>(
  records: Item[],
  isSame: (first: Item, second: Item) => boolean,
): { original: Item; duplicate: Item }[] {
  const [imports, keptRecords] = partition(records, (record) => isMergeable(record));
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
      buildSoftDelete('workout', duplicate),
      buildPatch('workout', original.id, {
        ...RESTORE_PATCH,
        hasExternalSample: true,
        ...(duplicate.distanceKm !== undefined && { distanceKm: duplicate.distanceKm }),
      }),
    ],
  );
}

function isSameWeighing(first: RecordOf<'bodyEntry'>, second: RecordOf<'bodyEntry'>): boolean {
  if (first.weightKg === undefined || second.weightKg === undefined) return false;
  return first.date === second.date && Math.abs(first.weightKg - second.weightKg) <= WEIGHT_TOLERANCE_KG;
}

/** Soft-deletes each imported weight that repeats another entry of the same date. */
export function buildWeightMerges(entries: RecordOf<'bodyEntry'>[]): Change[] {
  return findDuplicates(orderBy(entries, ['id'], ['asc']), isSameWeighing).flatMap(
    ({ original, duplicate }) => [
      buildSoftDelete('bodyEntry', duplicate),
      buildPatch('bodyEntry', original.id, RESTORE_PATCH),
    ],
  );
}
