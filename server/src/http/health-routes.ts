import { createCommonError } from '@triada/domain/api/api-error';
import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/database';

const READINESS_TIMEOUT_MS = 3000;

export function registerHealthRoutes(server: FastifyInstance, db: Database): void {
  server.get('/health/live', { logLevel: 'warn' }, () => ({}));

  // Sync works without mail, AI and the photo volume, so their failure must not take a process out of service.
  server.get('/health/ready', { logLevel: 'warn' }, async () => {
    try {
      await withTimeout(() => sql`select 1`.execute(db), READINESS_TIMEOUT_MS);
      return {};
    } catch (error) {
      server.log.warn(error, 'Readiness check failed');
      throw createCommonError('unavailable');
    }
  });
}
