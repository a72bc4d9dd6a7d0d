import { randomUUID } from 'node:crypto';
import { createMemoryDatabases } from '@triada/dev/devices/memory-databases';
import { DEV_PASSWORD } from '@triada/dev/server/create-account';
import { startTestServer } from '@triada/dev/testing/test-server';
import { deleteAccountEndpoint } from '@triada/domain/deletion/endpoints';
import { expect, test } from 'vitest';
import { NetworkError } from '../../api/send-request';
import { openDeviceStorage } from '../../db/device-storage';
import { createAccountFiles } from './account-files';

const server = await startTestServer();
const [deletedUser, liveUser] = [await server.createUser(), await server.createUser()];
await server.callEndpoint(deleteAccountEndpoint, { user: deletedUser, input: { password: DEV_PASSWORD } });
const OWNER_IDS = {
  'deleted.db': deletedUser.account.id,
  'live.db': liveUser.account.id,
  'unknown.db': randomUUID(),
};

async function createDevice(fetchResponse = fetch) {
  const deletedNames = [];
  const files = createAccountFiles({
    apiConnection: { apiUrl: server.url, fetch: fetchResponse },
    deviceStorage: await openDeviceStorage(createMemoryDatabases()),
    deleteFromDisk: async (databaseName) => void deletedNames.push(databaseName),
  });
  for (const [databaseName, accountId] of Object.entries(OWNER_IDS))
    await files.claimFiles(databaseName, accountId);
  return { files, deletedNames };
}

test("a new account does not inherit a deleted account's files", async () => {
  const { files, deletedNames } = await createDevice();
  await files.claimFiles('deleted.db', randomUUID());
  expect(deletedNames).toEqual(['deleted.db']);
});

test('a new account inherits the files of an account that a restore lost', async () => {
  const { files, deletedNames } = await createDevice();
  await files.claimFiles('unknown.db', randomUUID());
  expect(deletedNames).toEqual([]);
});

test("offline, a new account can't claim another account's files", async () => {
  const { files } = await createDevice(() => Promise.reject(new Error('Offline')));
  await expect(files.claimFiles('deleted.db', randomUUID())).rejects.toThrow(NetworkError);
});

test('a purge deletes only the files of deleted accounts', async () => {
  const { files, deletedNames } = await createDevice();
  await files.purgeDeletedAccounts();
  expect(deletedNames).toEqual(['deleted.db']);
});

test('a purge that overlaps a claim deletes the files once', async () => {
  const { files, deletedNames } = await createDevice();
  await Promise.all([files.claimFiles('deleted.db', randomUUID()), files.purgeDeletedAccounts()]);
  expect(deletedNames).toEqual(['deleted.db']);
});
