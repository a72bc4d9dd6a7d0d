import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Config } from './config';
import { openDatabase, DATABASE_TIMEOUTS } from './db/database';
import { replayLedger } from './db/ledger';
import { runAsSystem } from './db/transactions';
import type { ServerContext } from './feature';
import { recordOpen } from './features/invites/user-status';
import { LEDGERS, SERVER_FEATURES } from './features/registry';
import { createAccessTokens } from './http/access-tokens';
import { registerErrorHandlers, sendErrorResponse } from './http/error-handlers';
import { registerHealthRoutes } from './http/health-routes';
import { buildLoggingOptions } from './http/logging';
import { registerMetrics } from './http/metrics';
import { registerOpenApi } from './http/openapi';
import { createRateLimiter } from './http/rate-limiter';
import { createRouter } from './http/router';
import { createUserRequestLimiter } from './http/user-request-limiter';
import type { Ports } from './ports/ports';
import { registerSyncRoutes } from './sync/routes';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/** The time to receive a whole request. The app abandons an upload sooner. */
const REQUEST_TIMEOUT_MS = 150_000;

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

export async function buildServer(config: Config, ports: Ports): Promise<FastifyInstance> {
  const server = Fastify({
    ...buildLoggingOptions(config),
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is served, and the connection then closes.
    return503OnClosing: false,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    // The default of 10 s would also limit the replay of the ledgers.
    pluginTimeout: 0,
  });
  server.setValidatorCompiler(validatorCompiler);
  // The type provider's serializer encodes, which validates each value twice. No contract has a codec.
  server.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(schema.parse(output)),
  );
  registerErrorHandlers(server);
  // The HTTP clients of both phones would otherwise write responses to a disk cache that outlives a sign-out.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  const { db, pool } = openDatabase(config.DATABASE_URL, {
    ...DATABASE_TIMEOUTS,
    max: config.DATABASE_POOL_SIZE,
  });
  pool.on('error', (error) => server.log.warn(error, 'Idle database connection failed'));
  server.addHook('onClose', () => db.destroy());
  registerMetrics(server, pool, config);
  registerHealthRoutes(server, db);

  const context: ServerContext = {
    config,
    ports,
    logger: server.log,
    accessTokens: await createAccessTokens(config.TOKEN_SECRET, ports.getNow),
    rateLimiter: createRateLimiter(db, ports.getNow),
    runAsSystem: (name, callback) => runAsSystem(db, name, callback),
  };
  server.decorate('context', context);

  const router = createRouter({
    server,
    db,
    accessTokens: context.accessTokens,
    countUserRequest: createUserRequestLimiter(config.USER_REQUESTS_PER_MINUTE, ports.getNow),
    getNow: ports.getNow,
  });
  await registerOpenApi(router);
  const recordListeners = SERVER_FEATURES.flatMap(
    (feature) => feature.createRecordListeners?.(context) ?? [],
  );
  registerSyncRoutes(router, { recordListeners, recordOpen });
  for (const feature of SERVER_FEATURES) feature.registerRoutes?.(router, context);

  server.addHook('onReady', async () => {
    for (const ledger of LEDGERS) await replayLedger(db, config, ledger, ports.getNow());
  });
  return server;
}
