import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { sendRequest } from '@triada/app/api/send-request';
import { buildOnboardingChanges } from '../devices/sample-changes';
import { startServerProcess } from './server-process';
import { startTestServer } from '../testing/test-server';
import { refreshEndpoint, sendCodeEndpoint } from '@triada/domain/accounts/endpoints';
import { createMealPlanEndpoint } from '@triada/domain/meal-plans/endpoints';
import { buildCreate } from '@triada/domain/sync/changes';
import { syncEndpoint } from '@triada/domain/sync/protocol';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { acquireSyncLock } from '@triada/server/sync/sync-lock';
import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

const server = await startTestServer();
const user = await server.createUser();
await server.pushChanges(user, buildOnboardingChanges());

// Each dependency fails with an error that quotes private data.
let mailedCode;
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, callback) {
    [mailedCode] = (await simpleParser(stream)).text.match(/\d{6}/);
    callback(new Error(`Rejected code ${mailedCode} for ${envelope.rcptTo[0].address}`));
  },
}).listen(0, '127.0.0.1');
const aiServer = createServer((_request, response) => response.end('pregnant')).listen(0, '127.0.0.1');
await Promise.all([once(smtpServer, 'listening'), once(aiServer, 'listening')]);
await sql`alter table records add check ((data ->> 'activity')::integer > 0)`.execute(server.db);

const serverProcess = await startServerProcess(
  {
    ...server.environment,
    LOG_LEVEL: 'debug',
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}`,
    AI_URL: `http://127.0.0.1:${aiServer.address().port}`,
  },
  { outputMode: 'pipe' },
);
afterAll(async () => {
  await serverProcess.stop();
  smtpServer.close();
  aiServer.close();
});

function callEndpoint(endpoint, input?) {
  return sendRequest({ apiUrl: serverProcess.url, fetch }, endpoint, { input }, user.accessToken);
}

test('metrics count requests by route pattern', async () => {
  await fetch(`${serverProcess.url}/v1/users/${user.account.id}/records/workout`);
  expect(await (await fetch(serverProcess.metricsUrl)).text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/v1/users/:userId/records/:type",status="401"} 1',
  );
});

test('the public port serves no metrics', async () => {
  expect((await fetch(`${serverProcess.url}/metrics`)).status).toBe(404);
});

describe('after failed requests and a SIGTERM during a sync', () => {
  let interruptedSync;
  let exit;

  beforeAll(async () => {
    const saves = [{ id: randomUUID(), changes: [buildCreate('workout', 'a', buildWorkout())] }];
    await Promise.allSettled([
      callEndpoint(syncEndpoint, { cursor: null, saves }),
      callEndpoint(sendCodeEndpoint, { email: 'new@example.com', purpose: 'sign_up', locale: 'en' }),
      callEndpoint(createMealPlanEndpoint),
      callEndpoint(refreshEndpoint, user),
      ...['/invite/', '/unknown?code=', '/invite/%zz'].map((path) =>
        fetch(`${serverProcess.url}${path}K7MQ2XWP`),
      ),
    ]);

    await server.db.transaction().execute(async (tx) => {
      await acquireSyncLock(tx, user.account.id);
      interruptedSync = callEndpoint(syncEndpoint, { cursor: null, saves: [] });
      const selectWaiters = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
      await vi.waitUntil(async () => (await selectWaiters.execute(server.db)).rows.length > 0, 5000);
      exit = serverProcess.stop('SIGTERM');
      await vi.waitFor(() => expect(fetch(serverProcess.url)).rejects.toThrow(), 5000);
    });
    exit = await exit;
  });

  test('the sync completes', async () => {
    expect(await interruptedSync).toMatchObject({ account: { id: user.account.id } });
  });

  test('the exit code is 0', () => {
    expect(exit.exitCode).toBe(0);
  });

  test.each([
    { msg: 'Request failed', err: expect.objectContaining({ type: 'DatabaseError', code: '22P02' }) },
    { msg: 'Mail delivery failed', err: expect.objectContaining({ code: 'EMESSAGE', responseCode: 450 }) },
    { msg: expect.stringContaining('AI call failed'), err: expect.objectContaining({ type: 'SyntaxError' }) },
    { msg: 'Request completed', req: { method: 'GET', route: '/invite/:code' } },
  ])('the log is JSON lines, and includes $msg', (expectedLine) => {
    const lines = exit.output.split('\n').map((line) => JSON.parse(line));
    expect(lines).toContainEqual(expect.objectContaining(expectedLine));
  });

  test('the log holds no token, invite code, e-mail address or health data', () => {
    const privateValues = [
      user.accessToken,
      user.refreshToken,
      'K7MQ2XWP',
      '@example.com',
      'walking',
      'pregnant',
    ];
    expect(privateValues.filter((value) => exit.output.includes(value))).toEqual([]);
  });

  test('the log holds no e-mailed code', () => {
    expect(mailedCode).toHaveLength(6);
    expect(exit.output).not.toMatch(new RegExp(`\\b${mailedCode}\\b`));
  });
});
