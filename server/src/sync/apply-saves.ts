import { applyChange, getAppliedFields } from '@triada/domain/sync/changes';
import {
  formatRecordKey,
  type Change,
  type ConfirmedRecord,
  type Save,
  type SaveResult,
  type SaveStatus,
} from '@triada/domain/sync/protocol';
import { SaveBlocker } from '@triada/domain/sync/save-blocker';
import { validateRecord } from '@triada/domain/sync/validation';
import { LOG_ENTRY_BYTES, MAX_STORED_BYTES, measureRecordBytes } from './storage-limit';
import type { SyncState } from './sync-state';

interface AppliedSaves {
  results: SaveResult[];
  newSaveIds: string[];
  changedRecords: ConfirmedRecord[];
  storedBytes: number;
}

function applyTimedChange(record: ConfirmedRecord | undefined, change: Change, now: Date): ConfirmedRecord {
  const { type, id } = change;
  const data = applyChange(record?.data, change);
  if (data === null) return { type, id, data, fieldTimes: {} };

  const fieldTimes = new Map(Object.entries(record?.fieldTimes ?? {}));
  for (const fieldName of Object.keys(getAppliedFields(record?.data, change))) {
    // A field's time always increases, even if the clocks of two server processes disagree.
    fieldTimes.set(fieldName, Math.max(now.getTime(), (fieldTimes.get(fieldName) ?? 0) + 1));
  }
  return { type, id, data, fieldTimes: Object.fromEntries(fieldTimes) };
}

/** Decides the status of each save, in order, and computes the resulting records. Performs no I/O. */
export function applySaves(saves: Save[], state: SyncState, now: Date): AppliedSaves {
  const storedRecords = new Map(state.storedRecords.map((record) => [formatRecordKey(record), record]));
  const changedRecords = new Map<string, ConfirmedRecord>();
  const loggedSaveIds = new Set(state.loggedSaveIds);
  const newSaveIds = new Set<string>();
  const blocker = new SaveBlocker();
  let { storedBytes } = state;

  function applySave(save: Save): SaveStatus {
    if (loggedSaveIds.has(save.id) || newSaveIds.has(save.id)) return 'accepted';
    if (blocker.isBlocked(save)) return 'blocked';

    const candidates = new Map<string, ConfirmedRecord>();
    for (const change of save.changes) {
      const key = formatRecordKey(change);
      const record = candidates.get(key) ?? changedRecords.get(key) ?? storedRecords.get(key);
      candidates.set(key, applyTimedChange(record, change, now));
    }

    let addedBytes = 0;
    for (const [key, record] of candidates) {
      const status = validateRecord(record, now);
      if (status !== 'accepted') return status;
      addedBytes +=
        measureRecordBytes(record) - measureRecordBytes(changedRecords.get(key) ?? storedRecords.get(key));
    }

    // A save that frees space is accepted even when the account is over the limit.
    if (addedBytes >= 0 && storedBytes + addedBytes > MAX_STORED_BYTES) return 'storage_full';
    storedBytes += addedBytes + LOG_ENTRY_BYTES;

    for (const [key, record] of candidates) changedRecords.set(key, record);
    newSaveIds.add(save.id);
    return 'accepted';
  }

  const results: SaveResult[] = [];
  for (const save of saves) {
    const status = applySave(save);
    if (status !== 'accepted') blocker.blockRecords(save);
    results.push({ id: save.id, status });
  }

  return { results, newSaveIds: [...newSaveIds], changedRecords: [...changedRecords.values()], storedBytes };
}
