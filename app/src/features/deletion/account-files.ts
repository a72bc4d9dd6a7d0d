import { getDeletionStatusEndpoint } from '@triada/domain/deletion/endpoints';
import { Mutex } from 'async-mutex';
import { omit } from 'es-toolkit/object';
import { sendRequest, type ApiConnection } from '../../api/send-request';
import type { KeyValueStore } from '../../db/key-value-store';

/**
 * Tracks which account each database and its photos belong to. Their name comes from an e-mail address, which a
 * new account may reuse: after a restore from backup it inherits the files, and after a deletion it must not.
 */
export interface AccountFiles {
  /** Call it before opening the database. Rejects if the previous owner's status is needed and unavailable. */
  claimFiles(databaseName: string, accountId: string): Promise<void>;
  /** Does nothing unless `accountId` owns the files. */
  deleteFiles(databaseName: string, accountId: string): Promise<void>;
  /** Deletes the files of every deleted account except `openAccountId`, whose database is in use. */
  purgeDeletedAccounts(openAccountId?: string): Promise<void>;
}

interface AccountFilesOptions {
  apiConnection: ApiConnection;
  deviceStorage: KeyValueStore;
  deleteFromDisk: (databaseName: string) => Promise<void>;
}

export async function isAccountDeleted(apiConnection: ApiConnection, accountId: string): Promise<boolean> {
  return (await sendRequest(apiConnection, getDeletionStatusEndpoint, { input: { accountId } })).isDeleted;
}

export function createAccountFiles({
  apiConnection,
  deviceStorage,
  deleteFromDisk,
}: AccountFilesOptions): AccountFiles {
  const ownersEntry = deviceStorage.getEntry<Record<string, string>>('accountIdsByDatabaseName');
  const getOwners = (): Record<string, string> => ownersEntry.get() ?? {};
  const mutex = new Mutex();

  function deleteFiles(databaseName: string, accountId: string): Promise<void> {
    return mutex.runExclusive(async () => {
      if (getOwners()[databaseName] !== accountId) return;
      // The owner is cleared last, so that an interrupted deletion is repeated.
      await deleteFromDisk(databaseName);
      await ownersEntry.set(omit(getOwners(), [databaseName]));
    });
  }

  async function purgeIfDeleted(databaseName: string, accountId: string): Promise<void> {
    if (await isAccountDeleted(apiConnection, accountId)) await deleteFiles(databaseName, accountId);
  }

  return {
    deleteFiles,
    async claimFiles(databaseName, accountId) {
      const ownerId = getOwners()[databaseName];
      if (ownerId !== undefined && ownerId !== accountId) await purgeIfDeleted(databaseName, ownerId);
      await mutex.runExclusive(() => ownersEntry.set({ ...getOwners(), [databaseName]: accountId }));
    },
    async purgeDeletedAccounts(openAccountId) {
      for (const [databaseName, accountId] of Object.entries(getOwners())) {
        if (accountId !== openAccountId) await purgeIfDeleted(databaseName, accountId);
      }
    },
  };
}
