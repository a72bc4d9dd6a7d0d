import { randomUUID } from 'node:crypto';
import { sendRequest } from '@triada/app/api/send-request';
import { syncEndpoint } from '@triada/domain/sync/protocol';
import { createDatabase } from '@triada/server/db/database';
import { runAsUser } from '@triada/server/db/transactions';
import { afterAll, afterEach, inject } from 'vitest';
import { cloneTemporaryDatabase } from '../database/temporary-databases';
import { createAccount } from '../server/create-account';
import { startDevServer, type DevServerOptions } from '../server/dev-server';

/** Starts a server on a database of its own for the current test file. Call it at the top level. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const database = await cloneTemporaryDatabase(inject('templateDatabaseUrl'));
  const db = createDatabase(database.url);
  let clockOffsetMs = 0;
  const server = await startDevServer({
    databaseUrl: database.url,
    ...options,
    ports: { getNow: () => new Date(Date.now() + clockOffsetMs), ...options.ports },
  });

  afterEach(() => {
    clockOffsetMs = 0;
  });
  afterAll(async () => {
    await server.close();
    await db.destroy();
    await database.drop();
  });

  /** Calls an endpoint over HTTP. `user` is the result of `createUser`. Rejects with an ApiError. */
  function callEndpoint(endpoint, { user, ...request } = {}) {
    return sendRequest({ apiUrl: server.url, fetch }, endpoint, request, user?.accessToken);
  }

  return {
    ...server,
    databaseUrl: database.url,
    /** Connects as the database's owner, to whom row-level security does not apply. */
    db,
    context: server.fastify.context,
    callEndpoint,
    createUser: (accountOptions?) => createAccount(server, accountOptions),
    /** Pushes `changes` as one save, and pulls from the start. */
    pushChanges: (user, changes) =>
      callEndpoint(syncEndpoint, { user, input: { cursor: null, saves: [{ id: randomUUID(), changes }] } }),
    /** Runs `callback` under the application's database role, as a request by `user` would. */
    async runAsUser(user, callback) {
      const claims = await server.fastify.context.accessTokens.verifyHeader(`Bearer ${user.accessToken}`);
      return runAsUser(db, claims, callback);
    },
    /** Moves the server's clock until the end of the current test. */
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}
