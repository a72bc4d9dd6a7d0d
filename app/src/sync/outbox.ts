import {
  REFUSAL_STATUSES,
  type RecordKey,
  type RefusalStatus,
  type Save,
} from '@triada/domain/sync/protocol';
import { validateRecord } from '@triada/domain/sync/validation';
import { selectJsonRows } from '../db/local-database';
import type { SqlConnection } from '../ports/sql-databases';
import { refreshOverlay, type VisibleRecord } from './overlay';

/** An `undoable` save is held back until its undo lapses. */
export type OutboxStatus = 'pending' | 'undoable' | RefusalStatus;

export interface OutboxSave extends Save {
  status: OutboxStatus;
}

export interface OutboxCounts {
  /** Saves in the outbox, plus the photos of saved records that the server doesn't have yet. */
  unsentCount: number;
  /** Those of them that the server refused. */
  refusedCount: number;
}

type SqlReader = Pick<SqlConnection, 'selectRows'>;

const IS_REFUSED = `status in (${REFUSAL_STATUSES.map((status) => `'${status}'`).join()})`;

const UNSENT_PHOTO_COUNT = `select count(*) from photos where status != 'sent'
  and id in (select data ->> 'photoId' from records where data ->> 'photoId' is not null)`;

export function listOutboxSaves(reader: SqlReader, filter: 'all' | 'refused'): Promise<OutboxSave[]> {
  return selectJsonRows(
    reader,
    `select json_object(
      'id', saves.id,
      'status', status,
      'changes', json_group_array(
        json_object('type', type, 'id', changes.id, 'fields', json(fields)) order by changes.sequence
      )
    ) as json
    from outbox_saves as saves join outbox_changes as changes on changes.save_id = saves.id
    where ${filter === 'refused' ? IS_REFUSED : 'true'}
    group by saves.sequence
    order by saves.sequence`,
  );
}

export async function countOutboxSaves(reader: SqlReader): Promise<OutboxCounts> {
  const [counts] = await reader.selectRows<OutboxCounts>(
    `select
      count(*) + (${UNSENT_PHOTO_COUNT}) as unsentCount,
      count(*) filter (where ${IS_REFUSED}) + (${UNSENT_PHOTO_COUNT} and status = 'refused') as refusedCount
    from outbox_saves`,
    [],
  );
  return counts ?? { unsentCount: 0, refusedCount: 0 };
}

export async function insertSave(connection: SqlConnection, save: OutboxSave): Promise<void> {
  await connection.executeStatement('insert into outbox_saves (id, status) values (?, ?)', [
    save.id,
    save.status,
  ]);
  await connection.executeStatement(
    `insert into outbox_changes (save_id, type, id, fields)
    select ?, value ->> 'type', value ->> 'id', value ->> 'fields' from json_each(?)`,
    [save.id, JSON.stringify(save.changes)],
  );
}

export function setSaveStatus(
  connection: SqlConnection,
  saveId: string,
  status: OutboxStatus,
): Promise<void> {
  return connection.executeStatement('update outbox_saves set status = ? where id = ?', [status, saveId]);
}

export async function findSaveStatus(reader: SqlReader, saveId: string): Promise<OutboxStatus | undefined> {
  const query = 'select status from outbox_saves where id = ?';
  const [save] = await reader.selectRows<{ status: OutboxStatus }>(query, [saveId]);
  return save?.status;
}

/** Lists the refused saves that share a record with `saveId`. */
export function listRelatedRefusedSaveIds(reader: SqlReader, saveId: string): Promise<string[]> {
  return selectJsonRows(
    reader,
    `select distinct json_quote(refused.save_id) as json
    from outbox_changes as changes
    join outbox_changes as refused on refused.type = changes.type and refused.id = changes.id
    join outbox_saves on outbox_saves.id = refused.save_id and ${IS_REFUSED}
    where changes.save_id = ?`,
    [saveId],
  );
}

/** Deletes a save, and the later edits of any record that only this save created. */
export async function deleteSave(connection: SqlConnection, saveId: string): Promise<VisibleRecord[]> {
  const keys = await connection.selectRows<RecordKey>(
    'delete from outbox_changes where save_id = ? returning type, id',
    [saveId],
  );

  const records = await refreshOverlay(connection, keys);
  const invalidRecords = records.filter((record) => validateRecord(record, new Date()) === 'invalid');
  await connection.executeStatement(
    `delete from outbox_changes
    where (type, id) in (select value ->> 'type', value ->> 'id' from json_each(?))
      and (type, id) not in (select type, id from confirmed_records)
      and (select ${IS_REFUSED} from outbox_saves where outbox_saves.id = ?)`,
    [JSON.stringify(invalidRecords), saveId],
  );
  await connection.executeScript(
    'delete from outbox_saves where id not in (select save_id from outbox_changes)',
  );
  return refreshOverlay(connection, keys);
}
