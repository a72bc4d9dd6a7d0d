import { createTemporaryDatabase } from '@triada/dev/database/temporary-databases';
import { startDevServer } from '@triada/dev/server/dev-server';
import { expect, onTestFinished, test } from 'vitest';

test('a server that loses its database stays live and stops being ready', async () => {
  const database = await createTemporaryDatabase();
  const server = await startDevServer({ databaseUrl: database.url, environment: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const getStatuses = async () => ({
    live: (await server.fastify.inject('/health/live')).statusCode,
    ready: (await server.fastify.inject('/health/ready')).statusCode,
  });

  expect.soft(await getStatuses()).toEqual({ live: 200, ready: 200 });
  await database.drop();
  expect(await getStatuses()).toEqual({ live: 200, ready: 503 });
});
