import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Transaction } from './db/database';
import { sweepLedger } from './db/ledger';
import type { ServerContext, ServerFeature } from './feature';
import { LEDGERS, SERVER_FEATURES } from './features/registry';
import { schedulePeriodicJob } from './periodic-job';

const SWEEP_INTERVAL_MS = 15 * 60_000;

type SweepStep = NonNullable<ServerFeature['sweep']>;

async function sweepRateLimits(tx: Transaction, { ports }: ServerContext): Promise<void> {
  await tx.deleteFrom('rate_limits').where('expires_at', '<=', ports.getNow()).execute();
}

async function sweepLedgers(_tx: Transaction, { config, ports }: ServerContext): Promise<void> {
  for (const ledger of LEDGERS) await sweepLedger(config, ledger, ports.getNow());
}

/** Does nothing while another process runs the same step. */
function runStep(context: ServerContext, step: SweepStep, stepIndex: number): Promise<void> {
  return context.runAsSystem('sweep', async (tx) => {
    // A step deletes in bulk, and removes files between its statements, so it gets longer timeouts.
    const { rows } = await sql<{ hasLock: boolean }>`
      select pg_try_advisory_xact_lock(hashtext('sweep'), ${stepIndex}) as "hasLock",
        set_config('statement_timeout', '100s', true),
        set_config('idle_in_transaction_session_timeout', '10min', true)
    `.execute(tx);
    if (rows[0]?.hasLock) await step(tx, context);
  });
}

/** Purges expired data. Each step has its own transaction, so that a failure doesn't affect the others. */
export async function runSweep(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const steps = [sweepRateLimits, sweepLedgers, ...SERVER_FEATURES.flatMap((feature) => feature.sweep ?? [])];
  for (const [stepIndex, step] of steps.entries()) {
    if (signal?.aborted) return;
    try {
      await runStep(context, step, stepIndex);
    } catch (error) {
      context.logger.error(error, `Sweep failed at step=${step.name}`);
    }
  }
}

export function scheduleSweep(server: FastifyInstance): void {
  schedulePeriodicJob(server, {
    name: 'Sweep',
    intervalMs: SWEEP_INTERVAL_MS,
    run: (signal) => runSweep(server.context, signal),
  });
}
