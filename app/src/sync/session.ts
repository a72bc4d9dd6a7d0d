import type { Account } from '@triada/domain/accounts/account';
import type { SyncResponse } from '@triada/domain/sync/protocol';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient, type ApiClientOptions } from '../api/api-client';
import { openKeyValueStore, type KeyValueStore } from '../db/key-value-store';
import { openLocalDatabase, type LocalDatabase } from '../db/local-database';
import type { SqlDatabases } from '../ports/sql-databases';
import { runRecordRule, type RecordRule } from './record-rule';
import { RecordStore } from './record-store';
import { synchronizeRecords } from './sync-engine';

export interface SessionState {
  account: Account;
  /** False until this device has pulled the account's records once. */
  hasPulled: boolean;
  hasLastSyncFailed: boolean;
  /** How many syncs have succeeded since the session opened. */
  syncCount: number;
  /** True if the device's clock is more than a day from the server's. */
  isClockWrong: boolean;
}

/** One signed-in account on this device. */
export interface Session {
  api: ApiClient;
  database: LocalDatabase;
  /** Identifies the account's storage on this device. */
  databaseName: string;
  store: RecordStore;
  keyValues: KeyValueStore;
  state: StoreApi<SessionState>;
  /** Resolves after a sync that started later than this call, and rejects if that sync fails. */
  synchronize: () => Promise<void>;
  close: () => Promise<void>;
}

interface SessionOptions extends Omit<ApiClientOptions, 'signal'> {
  account: Account;
  databases: SqlDatabases;
  databaseName: string;
  recordRules: RecordRule[];
  generateId: () => string;
}

export async function openSession(options: SessionOptions): Promise<Session> {
  const abortController = new AbortController();
  const api = createApiClient({ ...options, signal: abortController.signal });
  const database = await openLocalDatabase(options.databases, options.databaseName);
  const keyValues = await openKeyValueStore(database);

  const store = new RecordStore(database, options.generateId);
  await store.releaseAllSaves();
  for (const rule of options.recordRules) {
    store.subscribe(({ records }) => runRecordRule(rule, store, records));
  }

  const hasPulledEntry = keyValues.getEntry<boolean>('hasPulled');
  const state = createStore<SessionState>(() => ({
    account: options.account,
    hasPulled: hasPulledEntry.get() ?? false,
    hasLastSyncFailed: false,
    syncCount: 0,
    isClockWrong: false,
  }));

  function updateState({ account, serverTime }: SyncResponse): void {
    if (!isEqual(account, state.getState().account)) state.setState({ account });
    state.setState({ isClockWrong: Math.abs(Date.parse(serverTime) - Date.now()) > MS_PER_DAY });
  }

  const syncMutex = new Mutex();
  let queuedSync: Promise<void> | null = null;

  // The first sync and `close` wait for the rules' startup run, but the first screen doesn't.
  void syncMutex.runExclusive(async () => {
    for (const rule of options.recordRules) await runRecordRule(rule, store, null);
  });

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    try {
      await synchronizeRecords({ api, database, keyValues, store }, updateState);
      await hasPulledEntry.set(true);
      state.setState({
        hasPulled: true,
        hasLastSyncFailed: false,
        syncCount: state.getState().syncCount + 1,
      });
    } catch (error) {
      state.setState({ hasLastSyncFailed: true });
      throw error;
    }
  }

  return {
    api,
    database,
    databaseName: options.databaseName,
    store,
    keyValues,
    state,
    synchronize() {
      queuedSync ??= syncMutex.runExclusive(runQueuedSync);
      return queuedSync;
    },
    close() {
      abortController.abort();
      return syncMutex.runExclusive(() => database.close());
    },
  };
}
