// A refused save blocks the later saves of its records, so any that would correct it are merged into it.
import type { Fields, RefusalStatus } from '@triada/domain/sync/protocol';
import { isEqual } from 'es-toolkit/predicate';
import { selectJsonRows } from '../db/local-database';
import type { SqlConnection } from '../ports/sql-databases';
import { listRelatedRefusedSaveIds, setSaveStatus } from './outbox';

interface ChangeRow {
  sequence: number;
  fields: Fields | null;
  laterFields: (Fields | null)[];
}

/** Null is a deletion, which is final. */
function mergeFields(earlierFields: Fields | null, laterFields: Fields | null): Fields | null {
  return earlierFields && laterFields && { ...earlierFields, ...laterFields };
}

/**
 * Copies the later pending changes of the same records into `saveId`, and returns whether that altered it.
 * It adds no change, so the save stays within the limit of a request.
 */
async function mergeCorrections(connection: SqlConnection, saveId: string): Promise<boolean> {
  const changes = await selectJsonRows<ChangeRow>(
    connection,
    `select json_object(
      'sequence', changes.sequence,
      'fields', json(changes.fields),
      'laterFields', json_group_array(json(later.fields) order by later.sequence)
    ) as json
    from outbox_changes as changes
    join outbox_changes as later
      on later.type = changes.type and later.id = changes.id and later.sequence > changes.sequence
    join outbox_saves on outbox_saves.id = later.save_id and status = 'pending'
    where changes.save_id = ?
    group by changes.sequence`,
    [saveId],
  );

  let isAltered = false;
  for (const { sequence, fields, laterFields } of changes) {
    const mergedFields = laterFields.reduce(mergeFields, fields);
    if (isEqual(mergedFields, fields)) continue;

    isAltered = true;
    await connection.executeStatement('update outbox_changes set fields = ? where sequence = ?', [
      mergedFields && JSON.stringify(mergedFields),
      sequence,
    ]);
  }
  return isAltered;
}

/** Stores the server's refusal, unless the user has already edited the records. Then the save stays pending. */
export async function refuseSave(
  connection: SqlConnection,
  saveId: string,
  status: RefusalStatus,
): Promise<void> {
  if (!(await mergeCorrections(connection, saveId))) await setSaveStatus(connection, saveId, status);
}

/** Treats `saveId` as a correction of every refused save of the same records, and queues those again. */
export async function correctRefusedSaves(connection: SqlConnection, saveId: string): Promise<void> {
  for (const refusedSaveId of await listRelatedRefusedSaveIds(connection, saveId)) {
    await mergeCorrections(connection, refusedSaveId);
    await setSaveStatus(connection, refusedSaveId, 'pending');
  }
}
