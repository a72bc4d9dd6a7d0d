import type { EndpointInput } from '@triada/domain/api/endpoint';
import { formatRecordKey, type syncEndpoint, type SyncResponse } from '@triada/domain/sync/protocol';
import { uniqBy } from 'es-toolkit';
import { applySaves } from './apply-saves';
import { findProfileName } from './profile-name';
import type { RecordListener } from './record-listener';
import type { LockedSyncContext } from './sync-lock';
import { readSyncState, writeSyncState } from './sync-state';

export async function pushAndPull(
  context: LockedSyncContext,
  { cursor, saves }: EndpointInput<typeof syncEndpoint>,
  listeners: RecordListener[],
): Promise<SyncResponse> {
  const changes = saves.flatMap((save) => save.changes);
  const state = await readSyncState(context, {
    cursor,
    saveIds: saves.map((save) => save.id),
    recordKeys: uniqBy(changes, formatRecordKey),
    shouldPull: true,
  });
  const { results, newSaveIds, changedRecords, storedBytes } = applySaves(saves, state, context.now);

  let head = state.head;
  if (newSaveIds.length > 0) {
    head = await writeSyncState(context, {
      previousHead: head,
      saveIds: newSaveIds,
      records: changedRecords,
      storedBytes,
    });
    for (const listener of listeners) await listener(context, changedRecords);
  }

  // The state was read before the write. The changed records have the newest versions, so they come last.
  const changedKeys = new Set(changedRecords.map(formatRecordKey));
  const unchangedRecords = state.page.filter((record) => !changedKeys.has(formatRecordKey(record)));
  const lastPageVersion = state.page.at(-1)?.version ?? 0;
  return {
    results,
    records: state.hasMore ? unchangedRecords : [...unchangedRecords, ...changedRecords],
    cursor: head && { version: state.hasMore ? lastPageVersion : head.version, head },
    hasMore: state.hasMore,
    account: { ...state.account, name: findProfileName(changedRecords) ?? state.account.name },
    serverTime: context.now.toISOString(),
  };
}
