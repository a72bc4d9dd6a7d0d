import type { z } from 'zod';
import { isStorableText } from '../input/text';
import { MAX_RECORD_JSON_LENGTH, type Fields, type RecordKey, type SaveStatus } from './protocol';
import { findRecordDefinition } from './record-registry';

const MAX_JSON_DEPTH = 12;

export type ValidationStatus = Exclude<SaveStatus, 'blocked' | 'storage_full'>;

function isStorableJson(value: unknown, remainingDepth: number): boolean {
  if (typeof value === 'string') return isStorableText(value);
  if (typeof value !== 'object' || value === null) return true;
  if (remainingDepth === 0) return false;
  return Object.entries(value).every(
    ([key, child]) => isStorableText(key) && isStorableJson(child, remainingDepth - 1),
  );
}

/** Schemas only gain optional fields and enum values, so these issues can mean that the app is newer. */
function isNewerSchemaIssue(issue: z.core.$ZodIssue): boolean {
  if (issue.code === 'invalid_value') return issue.input !== undefined;
  return issue.code === 'unrecognized_keys';
}

/** Validates the complete state of a record after a change. `data` is null for a deletion. */
export function validateRecord(
  { type, id, data }: RecordKey & { data: Fields | null },
  now: Date,
): ValidationStatus {
  if (!isStorableJson(data, MAX_JSON_DEPTH) || JSON.stringify(data).length > MAX_RECORD_JSON_LENGTH) {
    return 'invalid';
  }

  const definition = findRecordDefinition(type);
  if (!definition) return 'later';
  if (data === null) {
    const isPermanent = definition.isWriteOnce === true || definition.getId !== undefined;
    return isPermanent ? 'not_allowed' : 'accepted';
  }

  const result = definition.schema.safeParse(data, { reportInput: true });
  if (!result.success) return result.error.issues.every(isNewerSchemaIssue) ? 'later' : 'invalid';
  if (definition.getId && definition.getId(result.data) !== id) return 'invalid';
  return definition.isAllowed?.(result.data, now) === false ? 'not_allowed' : 'accepted';
}
