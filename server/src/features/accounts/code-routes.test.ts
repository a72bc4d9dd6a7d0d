import { randomUUID } from 'node:crypto';
import { readEmailCode } from '@triada/dev/server/inbox';
import { startTestServer } from '@triada/dev/testing/test-server';
import {
  refreshEndpoint,
  resetPasswordEndpoint,
  sendCodeEndpoint,
  signInEndpoint,
  signUpEndpoint,
} from '@triada/domain/accounts/endpoints';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const PASSWORD = 'contraseña nueva';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

function sendCode(email, purpose = 'sign_up', locale = 'en') {
  return server.callEndpoint(sendCodeEndpoint, { input: { email, purpose, locale } });
}

async function receiveCode(email, purpose?) {
  await sendCode(email, purpose);
  return readEmailCode(server.inbox, email);
}

function signUp(email, code) {
  return server.callEndpoint(signUpEndpoint, { input: { email, code, password: PASSWORD, name: 'Rosa' } });
}

async function resetPassword(email) {
  const code = await receiveCode(email, 'password_reset');
  return server.callEndpoint(resetPasswordEndpoint, { input: { email, code, password: PASSWORD } });
}

function findUser(email) {
  return server.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

describe('sign-up', () => {
  test('creates a member from an e-mailed code', async () => {
    const email = generateEmail();
    const { account } = await signUp(email, await receiveCode(email));
    expect(account).toMatchObject({ email, name: 'Rosa', role: 'member' });
  });

  test('creates no account before the code is confirmed', async () => {
    const email = generateEmail();
    await sendCode(email);
    expect(await findUser(email)).toBeUndefined();
  });

  test('stores the password as an Argon2id hash', async () => {
    const { account } = await server.createUser();
    expect((await findUser(account.email)).password_hash).toMatch(/^\$argon2id\$/);
  });

  test('ignores case and spaces in the address and the code', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    const { account } = await signUp(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(account.email).toBe(email);
  });

  test('sends the message in the requested language', async () => {
    await sendCode(generateEmail(), 'sign_up', 'es');
    expect(server.inbox.messages[0].subject).toMatch(/^\d{6} es tu código de Triada$/);
  });

  test('tells only the mailbox that an address is taken', async () => {
    const { account } = await server.createUser();
    expect(await sendCode(account.email)).toEqual({});
    expect(server.inbox.messages[0].subject).toBe('You already have a Triada account');
  });
});

describe('a code', () => {
  test('expires after 15 minutes', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    server.advanceClock(15 * 60_000);
    await expect(signUp(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('is invalid after five failed attempts', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: 5 }, () => signUp(email, wrongCode)));
    await expect(signUp(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('is redeemed once under concurrent requests', async () => {
    const { email } = (await server.createUser()).account;
    const input = { email, code: await receiveCode(email, 'password_reset'), password: PASSWORD };
    const results = await Promise.allSettled(
      Array.from({ length: 3 }, () => server.callEndpoint(resetPasswordEndpoint, { input })),
    );
    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  });

  test('is sent at most five times in 15 minutes', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => sendCode(email)));
    await expect(sendCode(email)).rejects.toMatchObject({ status: 429 });
  });
});

describe('password reset', () => {
  test('sets a password that matches in any Unicode normalization', async () => {
    const { account } = await server.createUser();
    await resetPassword(account.email);
    const input = { email: account.email, password: PASSWORD.normalize('NFD') };
    expect((await server.callEndpoint(signInEndpoint, { input })).account.id).toBe(account.id);
  });

  test('revokes existing sessions', async () => {
    const { account, refreshToken } = await server.createUser();
    await resetPassword(account.email);
    await expect(server.callEndpoint(refreshEndpoint, { input: { refreshToken } })).rejects.toMatchObject({
      code: 'session_expired',
    });
  });

  test('clears the sign-in limit', async () => {
    const { account } = await server.createUser();
    const signIn = () =>
      server.callEndpoint(signInEndpoint, { input: { email: account.email, password: PASSWORD } });
    await Promise.allSettled(Array.from({ length: 11 }, signIn));
    await resetPassword(account.email);
    expect((await signIn()).account.id).toBe(account.id);
  });

  test('tells only the mailbox that an address is unknown', async () => {
    expect(await sendCode(generateEmail(), 'password_reset')).toEqual({});
    expect(server.inbox.messages[0].subject).toBe('This address has no Triada account');
  });
});
