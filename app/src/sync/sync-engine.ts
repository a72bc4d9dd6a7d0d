import { hasErrorCode } from '@triada/domain/api/api-error';
import {
  isRefusal,
  MAX_CHANGES_PER_REQUEST,
  MAX_RECORDS_PER_PAGE,
  restoreEndpoint,
  syncEndpoint,
  type Save,
  type SyncResponse,
} from '@triada/domain/sync/protocol';
import { SaveBlocker } from '@triada/domain/sync/save-blocker';
import type { ApiClient } from '../api/api-client';
import type { KeyValueStore } from '../db/key-value-store';
import type { LocalDatabase } from '../db/local-database';
import { sendWithLastOpen } from './app-opens';
import {
  listConfirmedRecords,
  readSyncPosition,
  storeSyncResponse,
  writeSyncPosition,
} from './confirmed-records';
import { listOutboxSaves } from './outbox';
import type { RecordStore } from './record-store';

/** Small enough to upload within the timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 200_000;
const SYNC_TIMEOUT_MS = 60_000;

interface SyncDependencies {
  api: ApiClient;
  database: LocalDatabase;
  keyValues: KeyValueStore;
  store: RecordStore;
}

/** Splits `items` into at least one batch, within the limits on a request's size and number of changes. */
function splitIntoBatches<Item>(items: Item[], countChanges: (item: Item) => number): Item[][] {
  let batch = { items: [] as Item[], jsonLength: 0, changeCount: 0 };
  const batches = [batch];
  for (const item of items) {
    const jsonLength = JSON.stringify(item).length;
    const changeCount = countChanges(item);
    const isFull =
      batch.jsonLength + jsonLength > MAX_BATCH_JSON_LENGTH ||
      batch.changeCount + changeCount > MAX_CHANGES_PER_REQUEST;
    if (isFull && batch.items.length > 0) {
      batch = { items: [], jsonLength: 0, changeCount: 0 };
      batches.push(batch);
    }
    batch.items.push(item);
    batch.jsonLength += jsonLength;
    batch.changeCount += changeCount;
  }
  return batches.map((completedBatch) => completedBatch.items);
}

/** Pushes `saves` and pulls every page. Returns the last response. */
async function exchangeBatch(
  { api, database, keyValues, store }: SyncDependencies,
  saves: Save[],
): Promise<SyncResponse> {
  let { cursor } = await readSyncPosition(database);
  for (;;) {
    const input = { cursor, saves };
    const response = await sendWithLastOpen(keyValues, (lastOpen) =>
      api.callEndpoint(syncEndpoint, { input: { ...input, lastOpen }, timeoutMs: SYNC_TIMEOUT_MS }),
    );
    await store.commitWrite('server', (connection) => storeSyncResponse(connection, saves, response));
    if (!response.hasMore) return response;
    cursor = response.cursor;
  }
}

async function exchangeOutbox(
  dependencies: SyncDependencies,
  onResponse: (response: SyncResponse) => void,
): Promise<void> {
  const outboxSaves = await listOutboxSaves(dependencies.database, 'all');
  const blocker = new SaveBlocker();
  let hasRefusal = false;

  for (const batch of splitIntoBatches(outboxSaves, (save) => save.changes.length)) {
    const saves: Save[] = [];
    for (const { status, ...save } of batch) {
      if (status === 'pending' && !blocker.isBlocked(save)) saves.push(save);
      else blocker.blockRecords(save);
    }

    const response = await exchangeBatch(dependencies, saves);
    saves.forEach((save, index) => {
      if (response.results[index]?.status !== 'accepted') blocker.blockRecords(save);
    });
    hasRefusal ||= response.results.some(({ status }) => isRefusal(status));
    onResponse(response);
  }

  // A refused save is still pending if a correction that was queued behind it has been merged into it.
  if (hasRefusal) await exchangeOutbox(dependencies, onResponse);
}

/** Offers confirmed records to a restored server, resuming at the stored position. Does nothing otherwise. */
async function offerConfirmedRecords({ api, database }: SyncDependencies): Promise<void> {
  let position = await readSyncPosition(database);
  while (position.lastOfferedRowId !== undefined) {
    const candidates = await listConfirmedRecords(database, position.lastOfferedRowId, MAX_RECORDS_PER_PAGE);
    const [records = []] = splitIntoBatches(candidates, () => 1);
    const input = { cursor: position.cursor, records };
    const { cursor } = await api.callEndpoint(restoreEndpoint, { input, timeoutMs: SYNC_TIMEOUT_MS });

    position = { cursor, lastOfferedRowId: records.at(-1)?.rowId };
    await writeSyncPosition(database, position);
  }
}

/** Sends the outbox and pulls everything new. Safe to interrupt at any point. Calls must not overlap. */
export async function synchronizeRecords(
  dependencies: SyncDependencies,
  onResponse: (response: SyncResponse) => void,
): Promise<void> {
  try {
    await offerConfirmedRecords(dependencies);
    await exchangeOutbox(dependencies, onResponse);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_unknown')) throw error;

    await writeSyncPosition(dependencies.database, { cursor: null, lastOfferedRowId: 0 });
    await offerConfirmedRecords(dependencies);
    await exchangeOutbox(dependencies, onResponse);
  }
}
