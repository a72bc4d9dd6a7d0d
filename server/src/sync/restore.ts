import { randomUUID } from 'node:crypto';
import { createCommonError } from '@triada/domain/api/api-error';
import type { EndpointInput } from '@triada/domain/api/endpoint';
import {
  formatRecordKey,
  type ConfirmedRecord,
  type Cursor,
  type restoreEndpoint,
} from '@triada/domain/sync/protocol';
import { validateRecord } from '@triada/domain/sync/validation';
import { isEqual, uniqBy } from 'es-toolkit';
import type { RecordListener } from './record-listener';
import { LOG_ENTRY_BYTES, MAX_STORED_BYTES, measureRecordBytes } from './storage-limit';
import type { LockedSyncContext } from './sync-lock';
import { readSyncState, writeSyncState } from './sync-state';

/** Field times can run slightly ahead of the clock. A later time can't have come from a server. */
const MAX_CLOCK_SKEW_MS = 60_000;

/** Records can arrive before the deletions that made room for them, so the backup and the device each get the limit. */
const MAX_RESTORED_BYTES = 2 * MAX_STORED_BYTES;

/** A deletion wins, and otherwise each field takes the value with the later server time. */
function mergeRecords(
  stored: ConfirmedRecord | undefined,
  offered: ConfirmedRecord,
  now: Date,
): ConfirmedRecord {
  const { type, id } = offered;
  if (stored?.data === null || offered.data === null) return { type, id, data: null, fieldTimes: {} };

  const data = new Map(Object.entries(stored?.data ?? {}));
  const fieldTimes = new Map(Object.entries(stored?.fieldTimes ?? {}));
  for (const [fieldName, offeredTime] of Object.entries(offered.fieldTimes)) {
    if (offeredTime <= (fieldTimes.get(fieldName) ?? -1)) continue;

    fieldTimes.set(fieldName, Math.min(offeredTime, now.getTime() + MAX_CLOCK_SKEW_MS));
    if (Object.hasOwn(offered.data, fieldName)) data.set(fieldName, offered.data[fieldName]);
    else data.delete(fieldName);
  }
  return { type, id, data: Object.fromEntries(data), fieldTimes: Object.fromEntries(fieldTimes) };
}

/** Merges offered records. The returned cursor makes the device pull everything again. */
export async function restoreRecords(
  context: LockedSyncContext,
  input: EndpointInput<typeof restoreEndpoint>,
  listeners: RecordListener[],
): Promise<Cursor> {
  const offeredRecords = uniqBy(input.records, formatRecordKey);
  const state = await readSyncState(context, {
    cursor: input.cursor,
    saveIds: [],
    recordKeys: offeredRecords,
    shouldPull: false,
  });
  const storedRecords = new Map(state.storedRecords.map((record) => [formatRecordKey(record), record]));

  const validRecords: ConfirmedRecord[] = [];
  // A newer server confirmed these, so they are stored. Listeners can't interpret them.
  const newerSchemaRecords: ConfirmedRecord[] = [];
  let storedBytes = state.storedBytes + LOG_ENTRY_BYTES;
  for (const offered of offeredRecords) {
    if (validateRecord(offered, context.now) === 'invalid') continue;

    const stored = storedRecords.get(formatRecordKey(offered));
    const merged = mergeRecords(stored, offered, context.now);
    if (isEqual(merged, stored)) continue;

    const status = validateRecord(merged, context.now);
    if (status === 'accepted') validRecords.push(merged);
    else if (status === 'later') newerSchemaRecords.push(merged);
    else continue;
    storedBytes += measureRecordBytes(merged) - measureRecordBytes(stored);
  }
  if (storedBytes > MAX_RESTORED_BYTES) throw createCommonError('too_large');

  const head = await writeSyncState(context, {
    previousHead: state.head,
    saveIds: [randomUUID()],
    records: [...validRecords, ...newerSchemaRecords],
    storedBytes,
  });
  for (const listener of listeners) await listener(context, validRecords);
  return { version: 0, head };
}
