import {
  isRefusal,
  type ConfirmedRecord,
  type Cursor,
  type Save,
  type SyncResponse,
} from '@triada/domain/sync/protocol';
import { selectJsonRows, type LocalDatabase } from '../db/local-database';
import type { SqlConnection } from '../ports/sql-databases';
import { refreshOverlay, type VisibleRecord } from './overlay';
import { refuseSave } from './refused-saves';

export interface SyncPosition {
  cursor: Cursor | null;
  /** Set while the device offers its records to a restored server: the last row that was acknowledged. */
  lastOfferedRowId?: number;
}

export async function readSyncPosition(database: LocalDatabase): Promise<SyncPosition> {
  const [position] = await selectJsonRows<SyncPosition>(
    database,
    'select position as json from sync_position',
  );
  return position ?? { cursor: null };
}

export function writeSyncPosition(
  writer: Pick<SqlConnection, 'executeStatement'>,
  position: SyncPosition,
): Promise<void> {
  return writer.executeStatement('replace into sync_position values (1, ?)', [JSON.stringify(position)]);
}

export function listConfirmedRecords(
  database: LocalDatabase,
  afterRowId: number,
  limit: number,
): Promise<(ConfirmedRecord & { rowId: number })[]> {
  return selectJsonRows(
    database,
    `select json_object(
      'rowId', rowid, 'type', type, 'id', id, 'data', json(data), 'fieldTimes', json(field_times)
    ) as json
    from confirmed_records where rowid > ? order by rowid limit ?`,
    [afterRowId, limit],
  );
}

/** Stores the server's response to `sentSaves`, and returns the records that it affected. */
export async function storeSyncResponse(
  connection: SqlConnection,
  sentSaves: Save[],
  response: SyncResponse,
): Promise<VisibleRecord[]> {
  await connection.executeStatement(
    `replace into confirmed_records (type, id, data, field_times)
    select value ->> 'type', value ->> 'id', value ->> 'data', value -> 'fieldTimes' from json_each(?)`,
    [JSON.stringify(response.records)],
  );
  await writeSyncPosition(connection, { cursor: response.cursor });

  // Every page repeats `sentSaves`, and their records arrive on the last one.
  if (response.hasMore) return refreshOverlay(connection, response.records);

  const confirmedSaveIds = new Set<string>();
  for (const { id, status } of response.results) {
    if (isRefusal(status)) await refuseSave(connection, id, status);
    if (status === 'accepted') confirmedSaveIds.add(id);
  }
  await connection.executeStatement('delete from outbox_saves where id in (select value from json_each(?))', [
    JSON.stringify([...confirmedSaveIds]),
  ]);

  const confirmedChanges = sentSaves
    .filter(({ id }) => confirmedSaveIds.has(id))
    .flatMap((save) => save.changes);
  return refreshOverlay(connection, [...response.records, ...confirmedChanges]);
}
