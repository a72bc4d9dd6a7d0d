import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import type { Change, Fields } from './protocol';

export const softDeletionShape = {
  /** The record's other fields at the time when the app soft-deleted it. */
  softDeletedData: z.record(z.string(), z.unknown()).optional(),
};

function getComparedFields({ id, softDeletedData, ...fields }: Fields): Fields {
  return fields;
}

/**
 * Hides `record` for as long as its fields stay the same. Use it for a deletion that the user didn't ask for:
 * an edit from an offline device then restores the record, whichever of the two changes arrives first.
 */
export function buildSoftDelete(type: 'bodyEntry' | 'workout', record: Fields & { id: string }): Change {
  return { type, id: record.id, fields: { softDeletedData: getComparedFields(record) } };
}

export function isSoftDeleted(record: Fields): boolean {
  return record.softDeletedData !== undefined && isEqual(record.softDeletedData, getComparedFields(record));
}
