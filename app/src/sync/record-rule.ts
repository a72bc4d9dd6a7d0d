import type { RecordData, RecordType } from '@triada/domain/sync/record-registry';
import type { VisibleRecord } from './overlay';
import type { RecordStore } from './record-store';

/**
 * Derives records from other records, such as a mark from logs. It runs after every write and pull with the
 * affected records, and once at start with null, in case the app ended before it could run. Must be idempotent.
 */
export type RecordRule = (store: RecordStore, changedRecords: VisibleRecord[] | null) => Promise<void>;

/**
 * Logs a failure instead of rejecting. The write has already committed, so a user who saw an error would save
 * it twice, and a failure at start would keep the account from opening.
 */
export async function runRecordRule(
  rule: RecordRule,
  store: RecordStore,
  changedRecords: VisibleRecord[] | null,
): Promise<void> {
  try {
    await rule(store, changedRecords);
  } catch (error) {
    console.error(`The record rule ${rule.name} failed`, error);
  }
}

/** Returns the data of the changed records of `type` that were not deleted. */
export function listChangedData<Type extends RecordType>(
  records: VisibleRecord[],
  type: Type,
): RecordData<Type>[] {
  return records.flatMap((record) =>
    record.type === type && record.data ? [record.data as RecordData<Type>] : [],
  );
}
