import type { ConfirmedRecord } from '@triada/domain/sync/protocol';
import type { RecordData, RecordType } from '@triada/domain/sync/record-registry';
import type { Transaction } from '../db/database';
import type { Actor } from '../db/transactions';

export interface SyncContext {
  tx: Transaction;
  actor: Actor;
  now: Date;
}

/** Receives the valid records that a sync wrote, inside its transaction, to update server-owned tables. */
export type RecordListener = (context: SyncContext, records: ConfirmedRecord[]) => Promise<void>;

export interface WrittenRecord<Type extends RecordType> {
  id: string;
  /** Null if the record was deleted. */
  data: RecordData<Type> | null;
}

/** Creates a listener that runs only when records of `type` were written. */
export function createRecordListener<Type extends RecordType>(
  type: Type,
  handleRecords: (context: SyncContext, records: WrittenRecord<Type>[]) => Promise<void>,
): RecordListener {
  return async (context, records) => {
    const matchingRecords = records.filter((record) => record.type === type);
    if (matchingRecords.length > 0) await handleRecords(context, matchingRecords as WrittenRecord<Type>[]);
  };
}
