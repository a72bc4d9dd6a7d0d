import { startTestServer } from '@triada/dev/testing/test-server';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { buildServer } from './server';
import { runSweep, scheduleSweep } from './sweep';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function createExpiredSession() {
  await server.createUser();
  server.advanceClock(365 * MS_PER_DAY);
}

function listSessions() {
  return server.db.selectFrom('sessions').selectAll().execute();
}

test('a server sweeps as soon as it starts', async () => {
  await createExpiredSession();
  const restartedServer = await buildServer(server.context.config, server.context.ports);
  onTestFinished(() => restartedServer.close());
  scheduleSweep(restartedServer);
  await restartedServer.listen({ host: '127.0.0.1', port: 0 });
  await expect.poll(listSessions, { timeout: 10_000 }).toEqual([]);
});

test('a failing step does not stop the later ones', async () => {
  await createExpiredSession();
  await sql`alter table rate_limits rename to renamed`.execute(server.db);
  onTestFinished(() => sql`alter table renamed rename to rate_limits`.execute(server.db));
  await runSweep(server.context);
  expect(await listSessions()).toEqual([]);
});
