import { DEV_PASSWORD } from '@triada/dev/server/create-account';
import { startDevServer } from '@triada/dev/server/dev-server';
import { startTestServer } from '@triada/dev/testing/test-server';
import { refreshEndpoint, signInEndpoint, signOutEndpoint } from '@triada/domain/accounts/endpoints';
import { syncEndpoint } from '@triada/domain/sync/protocol';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { decodeJwt } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { runSweep } from '../../sweep';
import { countLockWaiters } from '../../testing/lock-waiters';
import { grantModeratorRole } from './grant-moderator';

const server = await startTestServer();

function signIn(email, password) {
  return server.callEndpoint(signInEndpoint, { input: { email, password } });
}

function refreshAccessToken({ refreshToken }) {
  return server.callEndpoint(refreshEndpoint, { input: { refreshToken } });
}

function pullRecords(user) {
  return server.callEndpoint(syncEndpoint, { user, input: { cursor: null, saves: [] } });
}

test('a sign-in fails if a password reset commits after the old password was verified', async () => {
  const { account } = await server.createUser();
  let signInResult;
  await server.db.transaction().execute(async (tx) => {
    await tx.selectFrom('users').select('id').where('id', '=', account.id).forUpdate().execute();
    signInResult = signIn(account.email, DEV_PASSWORD).catch((error) => error);
    await expect.poll(() => countLockWaiters(server.db), { timeout: 10_000 }).toBe(1);
    await tx.updateTable('users').set({ password_hash: 'new hash' }).where('id', '=', account.id).execute();
  });
  expect(await signInResult).toMatchObject({ code: 'invalid_credentials' });
});

test('sign-in issues a token that carries the role', async () => {
  const { account } = await server.createUser();
  const { accessToken } = await signIn(account.email, DEV_PASSWORD);
  expect(decodeJwt(accessToken)).toMatchObject({ sub: account.id, role: 'member' });
});

test('a wrong password and an unknown address get the same error', async () => {
  const { account } = await server.createUser();
  const expected = { status: 400, code: 'invalid_credentials' };
  await expect(signIn(account.email, 'wrong password')).rejects.toMatchObject(expected);
  await expect(signIn('unknown@example.com', 'wrong password')).rejects.toMatchObject(expected);
});

test('the sign-in limit is shared between server instances', async () => {
  const { email } = (await server.createUser()).account;
  const secondServer = await startDevServer({ databaseUrl: server.databaseUrl });
  onTestFinished(secondServer.close);

  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(email, 'wrong password')));
  const response = await secondServer.fastify.inject({
    method: 'POST',
    url: signInEndpoint.path,
    body: { email, password: DEV_PASSWORD },
  });
  expect(response.statusCode).toBe(429);
});

test('the sign-in limit resets after its window', async () => {
  const { account } = await server.createUser();
  await Promise.allSettled(Array.from({ length: 11 }, () => signIn(account.email, 'wrong password')));
  server.advanceClock(15 * 60_000);
  expect((await signIn(account.email, DEV_PASSWORD)).account.id).toBe(account.id);
});

test('an access token expires after 15 minutes', async () => {
  const user = await server.createUser();
  await pullRecords(user);
  server.advanceClock(16 * 60_000);
  await expect(pullRecords(user)).rejects.toMatchObject({ status: 401 });
});

test('a refresh extends the session', async () => {
  const user = await server.createUser();
  server.advanceClock(100 * MS_PER_DAY);
  await refreshAccessToken(user);
  server.advanceClock(100 * MS_PER_DAY);
  expect((await pullRecords(await refreshAccessToken(user))).account.id).toBe(user.account.id);
});

test('sign-out invalidates both tokens immediately', async () => {
  const user = await server.createUser();
  await pullRecords(user);
  await server.callEndpoint(signOutEndpoint, { input: { refreshToken: user.refreshToken } });
  await expect(pullRecords(user)).rejects.toMatchObject({ status: 401 });
  await expect(refreshAccessToken(user)).rejects.toMatchObject({ code: 'session_expired' });
});

test('the role in the database overrides the role in a token', async () => {
  const user = await server.createUser();
  await server.context.runAsSystem('test', (tx) => grantModeratorRole(tx, user.account.email));
  expect((await pullRecords(user)).account.role).toBe('moderator');
});

test('the sweep deletes expired sessions', async () => {
  await server.createUser();
  server.advanceClock(1000 * MS_PER_DAY);
  await runSweep(server.context);
  expect(await server.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});
