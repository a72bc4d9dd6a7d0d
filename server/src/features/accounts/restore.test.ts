import { DEV_PASSWORD } from '@triada/dev/server/create-account';
import { startTestServer } from '@triada/dev/testing/test-server';
import {
  refreshEndpoint,
  resetPasswordEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@triada/domain/accounts/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { backUpDatabase, breakLedgerDirectory, restartServer, restoreDatabase } from '../../testing/backups';
import { createEmailCode } from './email-codes';

const NEW_PASSWORD = 'a new password';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function signIn(password) {
  return server.callEndpoint(signInEndpoint, { input: { email: user.account.email, password } });
}

function signOut({ refreshToken }) {
  return server.callEndpoint(signOutEndpoint, { input: { refreshToken } });
}

function refreshAccessToken({ refreshToken }) {
  return server.callEndpoint(refreshEndpoint, { input: { refreshToken } });
}

function createResetCode() {
  return createEmailCode(server.db, server.context, { email: user.account.email, purpose: 'password_reset' });
}

function resetPassword(code) {
  const input = { email: user.account.email, code, password: NEW_PASSWORD };
  return server.callEndpoint(resetPasswordEndpoint, { input });
}

describe('after restoring a backup from before a password reset', () => {
  let usedCode;

  beforeEach(async () => {
    usedCode = await createResetCode();
    const backup = await backUpDatabase(server);
    await resetPassword(usedCode);
    await restoreDatabase(server, backup);
  });

  test('the old password is refused', async () => {
    await expect(signIn(DEV_PASSWORD)).rejects.toThrow('invalid_credentials');
  });

  test("the old password's sessions stay revoked", async () => {
    await expect(refreshAccessToken(user)).rejects.toThrow('session_expired');
  });

  test('the used code is refused', async () => {
    await expect(resetPassword(usedCode)).rejects.toThrow('invalid_code');
  });

  test('another reset sets a password that survives a restart', async () => {
    await resetPassword(await createResetCode());
    await restartServer(server);
    expect((await signIn(NEW_PASSWORD)).account.id).toBe(user.account.id);
  });
});

test('a password that was set before the backup works after a restore', async () => {
  await resetPassword(await createResetCode());
  await restoreDatabase(server, await backUpDatabase(server));
  expect((await signIn(NEW_PASSWORD)).account.id).toBe(user.account.id);
});

describe('after restoring a backup from before a sign-out', () => {
  let revokedSession;

  beforeEach(async () => {
    revokedSession = await signIn(DEV_PASSWORD);
    const backup = await backUpDatabase(server);
    await signOut(revokedSession);
    await restoreDatabase(server, backup);
  });

  test('the session stays revoked', async () => {
    await expect(refreshAccessToken(revokedSession)).rejects.toThrow('session_expired');
  });

  test("the user's other sessions stay live", async () => {
    expect(await refreshAccessToken(user)).toHaveProperty('accessToken');
  });
});

test('a sign-out that cannot write the ledger still revokes the session', async () => {
  await breakLedgerDirectory(server);
  await signOut(user);
  await expect(refreshAccessToken(user)).rejects.toThrow('session_expired');
});
