import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DEV_PASSWORD } from '@triada/dev/server/create-account';
import { startDevServer } from '@triada/dev/server/dev-server';
import { createImage } from '@triada/dev/testing/images';
import { refreshEndpoint } from '@triada/domain/accounts/endpoints';
import { deleteAccountEndpoint, getDeletionStatusEndpoint } from '@triada/domain/deletion/endpoints';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { describe, expect, test } from 'vitest';
import { runSweep } from '../../sweep';
import { startRelationshipServer } from '../invites/testing/relationship-server';
import { storePhoto } from '../photos/photo-files';
import { refreshPurchase } from '../subscriptions/refresh-purchase';
import { createPopulatedAccount } from './testing/populate-account';

const server = await startRelationshipServer();
const { config } = server.context;
const tables = await server.db.introspection.getTables();
const tableNames = tables.filter((table) => !table.isView).map((table) => table.name);

function requestDeletion(user, password = DEV_PASSWORD) {
  return server.callEndpoint(deleteAccountEndpoint, { user, input: { password } });
}

async function isDeleted(accountId) {
  return (await server.callEndpoint(getDeletionStatusEndpoint, { input: { accountId } })).isDeleted;
}

function selectRows(tableName) {
  return server.db.selectFrom(tableName).selectAll().execute();
}

async function listTablesContaining(values) {
  const matchingNames = [];
  for (const name of tableNames) {
    const json = JSON.stringify(await selectRows(name));
    if (values.some((value) => json.includes(value))) matchingNames.push(name);
  }
  return matchingNames;
}

async function listPathsContaining(userId) {
  return (await readdir(config.DATA_DIRECTORY, { recursive: true })).filter((path) => path.includes(userId));
}

function getLedgerPath(userId) {
  return join('ledgers', 'deleted-accounts', userId);
}

describe('what remains', () => {
  test('no table keeps anything but the id in deleted_accounts', async () => {
    const { user, post } = await createPopulatedAccount(server);
    const values = [user.account.id, user.account.email, user.account.name, post.postId];
    // A new table fails here until `createPopulatedAccount` gives it a row.
    const expectedNames = tableNames.filter((name) => !['deleted_accounts', 'rate_limits'].includes(name));
    expect(await listTablesContaining(values)).toEqual(expectedNames);

    await requestDeletion(user);
    expect(await listTablesContaining(values)).toEqual(['deleted_accounts']);
  });

  test('the data directory keeps nothing but ledger entries', async () => {
    const { user } = await createPopulatedAccount(server);
    const paths = await listPathsContaining(user.account.id);
    expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(4);

    await requestDeletion(user);
    const remainingPaths = await listPathsContaining(user.account.id);
    expect(remainingPaths.filter((path) => !path.startsWith('ledgers'))).toEqual([]);
  });

  test('only the entry in deleted-accounts outlives the backups', async () => {
    const { user } = await createPopulatedAccount(server);
    await requestDeletion(user);
    server.advanceClock(31 * MS_PER_DAY);
    await runSweep(server.context);
    expect(await listPathsContaining(user.account.id)).toEqual([getLedgerPath(user.account.id)]);
  });

  test('the sweep purges a photo that was written after the deletion', async () => {
    const user = await server.createUser();
    await requestDeletion(user);
    const location = { userId: user.account.id, directory: 'progress', photoId: randomUUID() };
    await storePhoto(config, location, await createImage().jpeg().toBuffer());

    await runSweep(server.context);
    expect(await listPathsContaining(user.account.id)).toEqual([getLedgerPath(user.account.id)]);
  });

  test('hashed rate limit keys are gone after a day', async () => {
    await requestDeletion((await createPopulatedAccount(server)).user);
    server.advanceClock(MS_PER_DAY);
    await runSweep(server.context);
    expect(await selectRows('rate_limits')).toEqual([]);
  });
});

test('a wrong password deletes nothing', async () => {
  const user = await server.createUser();
  await expect(requestDeletion(user, 'wrong')).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(await server.syncAccount(user)).toMatchObject({ id: user.account.id });
});

test('both tokens stop working at once', async () => {
  const user = await server.createUser();
  await requestDeletion(user);
  await expect(server.syncAccount(user)).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(server.callEndpoint(refreshEndpoint, { input: user })).rejects.toMatchObject({
    code: 'session_expired',
  });
});

test("a deleted coach's client is unlinked, is told, and is covered for 7 days", async () => {
  const coach = await server.createCoach();
  const client = await server.createClient(coach);
  await requestDeletion(coach);

  const account = await server.syncAccount(client);
  expect(account).toMatchObject({ role: 'member', coachName: null, hasRemovalNotice: true });
  expect((Date.parse(account.coverage.endsAt) - Date.now()) / MS_PER_DAY).toBeCloseTo(7);
});

test("a deleted client leaves the coach's list", async () => {
  const coach = await server.createCoach();
  await requestDeletion(await server.createClient(coach));
  expect(await server.listClients(coach)).toEqual([]);
});

test("a deleted ambassador's downline become roots", async () => {
  const [upline, coach, downline] = [
    await server.createCoach(),
    await server.createCoach(),
    await server.createCoach(),
  ];
  await server.redeemCode(coach, upline.inviteCode);
  await server.redeemCode(downline, coach.inviteCode);
  await requestDeletion(coach);

  const users = await selectRows('users');
  expect(users.find(({ id }) => id === downline.account.id).upline_id).toBeNull();
});

test('another account can restore the purchase', async () => {
  const [buyer, claimant] = [await server.createUser(), await server.createUser()];
  const { id } = server.pretendStore.placeOrder({ accountId: buyer.account.id, plan: 'member_monthly' });
  await refreshPurchase(server.context, server.pretendStore, { id });
  await requestDeletion(buyer);

  await refreshPurchase(server.context, server.pretendStore, { id }, claimant.account.id);
  expect((await server.syncAccount(claimant)).subscriptions).toMatchObject([{ plan: 'member_monthly' }]);
});

test('only a deleted account is reported as deleted', async () => {
  const [deletedUser, liveUser] = [await server.createUser(), await server.createUser()];
  await requestDeletion(deletedUser);
  const accountIds = [deletedUser.account.id, liveUser.account.id, randomUUID()];
  expect(await Promise.all(accountIds.map(isDeleted))).toEqual([true, false, false]);
});

test('a start deletes an account that a restore brought back', async () => {
  const user = await server.createUser();
  const backedUpRow = (await selectRows('users')).find(({ id }) => id === user.account.id);
  await requestDeletion(user);
  await server.db.deleteFrom('deleted_accounts').execute();
  await server.db.insertInto('users').values(backedUpRow).execute();

  const restartedServer = await startDevServer({
    databaseUrl: server.databaseUrl,
    dataDirectory: config.DATA_DIRECTORY,
  });
  await restartedServer.close();
  expect(await listTablesContaining([user.account.id])).toEqual(['deleted_accounts']);
});

describe('the web page', () => {
  function submitForm(fields) {
    return server.fastify.inject({
      method: 'POST',
      url: '/delete-account?lang=en',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ password: DEV_PASSWORD, confirmation: 'on', ...fields }).toString(),
    });
  }

  test('deletes the account, whatever the case of the address', async () => {
    const { account } = await server.createUser();
    const response = await submitForm({ email: ` ${account.email.toUpperCase()}` });
    expect(response.body).toContain('Your account has been deleted');
    expect(await isDeleted(account.id)).toBe(true);
  });

  test.each([{ password: 'wrong' }, { confirmation: '' }])('deletes nothing with %o', async (fields) => {
    const { account } = await server.createUser();
    expect((await submitForm({ email: account.email, ...fields })).statusCode).toBe(400);
    expect(await isDeleted(account.id)).toBe(false);
  });

  test('keeps the typed address as text', async () => {
    expect((await submitForm({ email: '"><b>' })).body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test('refuses even the right password after ten wrong ones', async () => {
    const { email } = (await server.createUser()).account;
    for (let attempt = 0; attempt < 10; attempt++) await submitForm({ email, password: 'wrong' });
    expect((await submitForm({ email })).body).toContain('Too many tries');
  });
});
