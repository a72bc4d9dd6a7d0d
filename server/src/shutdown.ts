import { AI_ATTEMPT_COUNT, AI_TIMEOUT_MS } from '@triada/domain/ai/ai-method';
import { once, withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

/** Longer than the slowest handler, which waits for the AI service. */
const SHUTDOWN_TIMEOUT_MS = AI_ATTEMPT_COUNT * AI_TIMEOUT_MS + 5000;
const IDLE_CONNECTION_POLL_MS = 100;

/** On SIGINT or SIGTERM, stops accepting connections, finishes the requests in progress, and exits. */
export function registerShutdownHandlers(server: FastifyInstance): void {
  function exitWithError(error: unknown): never {
    server.log.fatal({ err: error }, 'Exiting after an error');
    process.exit(1);
  }

  const shutDown = once(() => {
    server.log.info('Shutting down');
    // Node closes only the connections that are idle now. The others would stay open until keep-alive expires.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    withTimeout(() => server.close(), SHUTDOWN_TIMEOUT_MS).then(() => process.exit(0), exitWithError);
  });

  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
  // Node's own handler would print the error's message and properties, which can hold users' data.
  process.on('uncaughtException', exitWithError);
}
