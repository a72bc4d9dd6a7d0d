import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from './feature';
import { SERVER_FEATURES } from './features/registry';

const SWEEP_INTERVAL_MS = 15 * 60_000;

/** Purges expired data. Does nothing while another process is sweeping. */
export function runSweep(context: ServerContext): Promise<void> {
  return context.runAsSystem('sweep', async (tx) => {
    const { hasLock } = await tx
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(hashtext('sweep'))`.as('hasLock'))
      .executeTakeFirstOrThrow();
    if (!hasLock) return;

    await tx.deleteFrom('rate_limits').where('expires_at', '<=', context.ports.getNow()).execute();
    for (const feature of SERVER_FEATURES) await feature.sweep?.(tx, context);
  });
}

export function scheduleSweep(server: FastifyInstance, context: ServerContext): void {
  const timer = setInterval(() => {
    runSweep(context).catch((error: unknown) => context.logger.error(error, 'Sweep failed'));
  }, SWEEP_INTERVAL_MS);
  server.addHook('onClose', () => clearInterval(timer));
}
