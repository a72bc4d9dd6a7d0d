import { MAX_SAVE_BYTES, saveSchema, type Change, type Save } from '@triada/domain/sync/protocol';
import type { RecordOf, RecordType } from '@triada/domain/sync/record-registry';
import { selectJsonRows, type LocalDatabase } from '../db/local-database';
import type { SqlConnection, SqlValue } from '../ports/sql-databases';
import { deleteSave, findSaveStatus, insertSave, setSaveStatus } from './outbox';
import { refreshOverlay, type VisibleRecord } from './overlay';
import { correctRefusedSaves } from './refused-saves';

/** Filters on the `date` field, which is indexed. Bounds are inclusive. */
export interface RecordFilter {
  from?: string;
  to?: string;
  dates?: string[];
  limit?: number;
}

export interface StoreEvent {
  origin: 'local' | 'server';
  records: VisibleRecord[];
}

type StoreListener = (event: StoreEvent) => void | Promise<void>;

/** The server rejects a whole request for one malformed or oversized save, which would stop every later sync. */
function assertSendable(save: Save): void {
  saveSchema.parse(save);
  const { byteLength } = new TextEncoder().encode(JSON.stringify(save));
  if (byteLength > MAX_SAVE_BYTES)
    throw new Error(`The save has byteLength=${byteLength}, over MAX_SAVE_BYTES`);
}

/** The account's records on this device. Reads and writes never wait for the network. */
export class RecordStore {
  private readonly listeners = new Set<StoreListener>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly generateId: () => string,
  ) {}

  async getRecord<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | null> {
    const query = 'select data as json from records where type = ? and id = ?';
    const [record] = await selectJsonRows<RecordOf<Type>>(this.database, query, [type, id]);
    return record ?? null;
  }

  /** Lists records by descending date. */
  listRecords<Type extends RecordType>(type: Type, filter: RecordFilter = {}): Promise<RecordOf<Type>[]> {
    const conditions = new Map<string, SqlValue>([['type = ?', type]]);
    if (filter.from !== undefined) conditions.set('date >= ?', filter.from);
    if (filter.to !== undefined) conditions.set('date <= ?', filter.to);
    if (filter.dates)
      conditions.set('date in (select value from json_each(?))', JSON.stringify(filter.dates));

    return selectJsonRows(
      this.database,
      `select data as json from records where ${[...conditions.keys()].join(' and ')}
      order by date desc, id desc limit ?`,
      [...conditions.values(), filter.limit ?? -1],
    );
  }

  /** Lists every id of `type` that this device knows, including those of deleted records. */
  listUsedIds(type: RecordType): Promise<string[]> {
    return selectJsonRows(
      this.database,
      `select json_quote(id) as json from confirmed_records where type = ?1
      union select json_quote(id) from outbox_changes where type = ?1`,
      [type],
    );
  }

  /** Applies `changes` at once, and queues them to be accepted or refused together. */
  async saveChanges(changes: Change[]): Promise<void> {
    await this.enqueueSave(changes, 'pending');
  }

  /** Like `saveChanges`, but the save isn't sent until `releaseSave` or the next start. Returns the save's id. */
  saveUndoableChanges(changes: Change[]): Promise<string> {
    return this.enqueueSave(changes, 'undoable');
  }

  /** Queues an undoable save, or a refused one again. */
  releaseSave(saveId: string): Promise<void> {
    return this.commitWrite('local', async (connection) => {
      await setSaveStatus(connection, saveId, 'pending');
      await correctRefusedSaves(connection, saveId);
      return [];
    });
  }

  async releaseAllSaves(): Promise<void> {
    const saves = await this.database.selectRows<{ id: string }>(
      `select id from outbox_saves where status = 'undoable'`,
    );
    for (const save of saves) await this.releaseSave(save.id);
  }

  /** Reverts an undoable or refused save. Does nothing to a pending one, which the server may already have. */
  discardSave(saveId: string): Promise<void> {
    return this.commitWrite('local', async (connection) =>
      (await findSaveStatus(connection, saveId)) === 'pending' ? [] : deleteSave(connection, saveId),
    );
  }

  /** Calls `listener` after each committed write. The write resolves once every listener has. */
  subscribe(listener: StoreListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `write` in a transaction, then notifies listeners of the records that it returns. */
  async commitWrite(
    origin: StoreEvent['origin'],
    write: (connection: SqlConnection) => Promise<VisibleRecord[]>,
  ): Promise<void> {
    const records = await this.database.runTransaction(write);
    await Promise.all([...this.listeners].map(async (listener) => listener({ origin, records })));
  }

  private async enqueueSave(allChanges: Change[], status: 'pending' | 'undoable'): Promise<string> {
    const id = this.generateId();
    const changes = allChanges.filter(({ fields }) => fields === null || Object.keys(fields).length > 0);
    if (changes.length === 0) return id;

    assertSendable({ id, changes });
    await this.commitWrite('local', async (connection) => {
      await insertSave(connection, { id, changes, status });
      if (status === 'pending') await correctRefusedSaves(connection, id);
      return refreshOverlay(connection, changes);
    });
    return id;
  }
}
