import { startTestServer } from '@triada/dev/testing/test-server';
import { listMissingPhotosEndpoint } from '@triada/domain/photos/endpoints';
import { describe, expect, test } from 'vitest';

const server = await startTestServer({
  environment: { TRUSTED_PROXIES: '10.0.0.0/8, ::1', USER_REQUESTS_PER_MINUTE: '2' },
});

describe('limits by client address', () => {
  /** Injects a request for each `[peer address, X-Forwarded-For]`, and counts the counters that they used. */
  async function countClients(...requests) {
    await server.db.deleteFrom('rate_limits').execute();
    for (const [remoteAddress, forwardedFor = ''] of requests) {
      const headers = { 'x-forwarded-for': forwardedFor };
      await server.fastify.inject({
        method: 'POST',
        url: '/v1/invite/lookup',
        body: { code: 'K7MQ2XWP' },
        remoteAddress,
        headers,
      });
    }
    return (await server.db.selectFrom('rate_limits').selectAll().execute()).length;
  }

  test.each([
    ['two clients of a trusted proxy', ['10.0.0.1', '192.0.2.1'], ['10.0.0.1', '192.0.2.2']],
    ['two IPv6 prefixes', ['2001:db8:0:1::1'], ['2001:db8:0:2::1']],
    ['two IPv4-mapped addresses', ['::ffff:192.0.2.1'], ['::ffff:192.0.2.2']],
  ])('%s count separately', async (_name, first, second) => {
    expect(await countClients(first, second)).toBe(2);
  });

  test.each([
    ['forged headers from an untrusted peer', ['192.0.2.1', '192.0.2.8'], ['192.0.2.1', '192.0.2.9']],
    [
      'forged headers through a trusted proxy',
      ['10.0.0.1', '192.0.2.8, 192.0.2.1'],
      ['::1', '192.0.2.9, 192.0.2.1'],
    ],
    ['two addresses of one IPv6 prefix', ['2001:db8::1'], ['2001:0DB8:0:0:ffff::2']],
    ['an IPv4 address and its mapped form', ['192.0.2.1'], ['::ffff:192.0.2.1']],
  ])('%s count as one client', async (_name, first, second) => {
    expect(await countClients(first, second)).toBe(1);
  });
});

describe('the request limit per user', () => {
  const sendRequestAs = (user) => server.callEndpoint(listMissingPhotosEndpoint, { user });

  async function createUserAtLimit() {
    const user = await server.createUser();
    await Promise.all([sendRequestAs(user), sendRequestAs(user)]);
    return user;
  }

  test('refuses the next request', async () => {
    await expect(sendRequestAs(await createUserAtLimit())).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('does not affect another user', async () => {
    await createUserAtLimit();
    expect(await sendRequestAs(await server.createUser())).toEqual({ photoIds: [] });
  });

  test('resets after a minute', async () => {
    const user = await createUserAtLimit();
    server.advanceClock(60_000);
    expect(await sendRequestAs(user)).toEqual({ photoIds: [] });
  });
});
