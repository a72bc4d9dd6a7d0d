import { applyChange } from '@triada/domain/sync/changes';
import { formatRecordKey, type Fields, type RecordKey } from '@triada/domain/sync/protocol';
import { isSoftDeleted } from '@triada/domain/sync/soft-deletion';
import { selectJsonRows } from '../db/local-database';
import type { SqlConnection } from '../ports/sql-databases';

/** A record as screens see it. `data` is null if it was deleted or soft-deleted, or doesn't exist. */
export interface VisibleRecord extends RecordKey {
  data: Fields | null;
}

interface OverlayRow extends RecordKey {
  isConfirmed: 0 | 1;
  confirmedData: Fields | null;
  unsentFields: (Fields | null)[];
}

/** Recomputes the `records` rows of `keys` by applying their outbox changes to their confirmed data. */
export async function refreshOverlay(connection: SqlConnection, keys: RecordKey[]): Promise<VisibleRecord[]> {
  if (keys.length === 0) return [];

  const uniqueKeys = new Map(keys.map(({ type, id }) => [formatRecordKey({ type, id }), [type, id]]));
  const rows = await selectJsonRows<OverlayRow>(
    connection,
    `with keys as (select value ->> 0 as type, value ->> 1 as id from json_each(?))
    select json_object(
      'type', keys.type,
      'id', keys.id,
      'isConfirmed', confirmed.id is not null,
      'confirmedData', json(confirmed.data),
      'unsentFields', json((
        select json_group_array(json(changes.fields) order by saves.sequence, changes.sequence)
        from outbox_changes as changes join outbox_saves as saves on saves.id = changes.save_id
        where changes.type = keys.type and changes.id = keys.id
      ))
    ) as json
    from keys left join confirmed_records as confirmed on confirmed.type = keys.type and confirmed.id = keys.id`,
    [JSON.stringify([...uniqueKeys.values()])],
  );

  const records = rows.map(({ type, id, isConfirmed, confirmedData, unsentFields }) => {
    let data = isConfirmed ? confirmedData : undefined;
    for (const fields of unsentFields) data = applyChange(data, { type, id, fields });
    return { type, id, data: data && !isSoftDeleted(data) ? data : null };
  });

  await connection.executeStatement(
    `replace into records (type, id, date, data)
    select value ->> 'type', value ->> 'id', value ->> '$.data.date', json_set(value -> 'data', '$.id', value ->> 'id')
    from json_each(?)`,
    [JSON.stringify(records.filter((record) => record.data !== null))],
  );
  await connection.executeStatement(
    `delete from records where (type, id) in (select value ->> 'type', value ->> 'id' from json_each(?))`,
    [JSON.stringify(records.filter((record) => record.data === null))],
  );
  return records;
}
