import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from './config';
import { createDatabase } from './db/database';
import { replayLedger } from './db/ledger';
import { runAsSystem } from './db/transactions';
import type { ServerContext } from './feature';
import { loadAccount } from './features/accounts/load-account';
import { recordOpen } from './features/invites/user-status';
import { SERVER_FEATURES } from './features/registry';
import { createAccessTokens } from './http/access-tokens';
import { registerErrorHandlers } from './http/error-handlers';
import { createRateLimiter } from './http/rate-limiter';
import { createRouter } from './http/router';
import type { Ports } from './ports/ports';
import { scheduleSweep } from './sweep';
import { registerSyncRoutes } from './sync/routes';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

export async function buildServer(config: Config, ports: Ports): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: config.LOG_LEVEL },
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    // The default of 10 s would also limit the replay of the ledgers.
    pluginTimeout: 0,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(server);

  const db = createDatabase(config.DATABASE_URL, (error) => {
    server.log.warn(`Database connection failed: ${error.message}`);
  });
  server.addHook('onClose', () => db.destroy());

  const context: ServerContext = {
    config,
    ports,
    logger: server.log,
    accessTokens: await createAccessTokens(config.TOKEN_SECRET, ports.getNow),
    rateLimiter: createRateLimiter(db, ports.getNow),
    runAsSystem: (name, callback) => runAsSystem(db, name, callback),
  };
  server.decorate('context', context);

  const router = createRouter({ server, db, accessTokens: context.accessTokens, getNow: ports.getNow });
  const recordListeners = SERVER_FEATURES.flatMap(
    (feature) => feature.createRecordListeners?.(context) ?? [],
  );
  registerSyncRoutes(router, { loadAccount, recordListeners, recordOpen });
  for (const feature of SERVER_FEATURES) feature.registerRoutes?.(router, context);

  server.addHook('onReady', async () => {
    for (const { ledger } of SERVER_FEATURES) {
      if (ledger) await replayLedger(db, config, ledger, ports.getNow());
    }
  });
  scheduleSweep(server, context);
  return server;
}
