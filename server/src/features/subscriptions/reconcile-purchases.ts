import { storeNameSchema, type StoreName } from '@triada/domain/subscriptions/subscription';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../../feature';
import { schedulePeriodicJob } from '../../periodic-job';
import { StoreVerificationError, type PurchaseReference } from '../../ports/store';
import { MIN_REFETCH_INTERVAL_MS } from './record-purchase';
import { refreshPurchase } from './refresh-purchase';

const RECONCILE_INTERVAL_MS = 15 * 60_000;
export const MAX_PURCHASES_PER_RUN = 500;

/**
 * Returns the purchases that are most overdue for a fetch, and reschedules them first. So one that fails goes to the
 * back of the queue, and no two processes fetch the same one.
 */
async function claimDuePurchases(
  { ports, runAsSystem }: ServerContext,
  storeName: StoreName,
): Promise<PurchaseReference[]> {
  const now = ports.getNow();
  const claimQuery = sql<PurchaseReference>`
    with due as (
      select id from purchases
      where store = ${storeName} and not is_replaced and reconcile_at <= ${now}
      order by reconcile_at
      limit ${MAX_PURCHASES_PER_RUN}
      for update skip locked
    )
    update purchases set reconcile_at = ${new Date(now.getTime() + MIN_REFETCH_INTERVAL_MS)}
    where store = ${storeName} and id in (select id from due)
    returning id, is_sandbox as "isSandbox"
  `;
  const { rows } = await runAsSystem('reconcile-purchases', (tx) => claimQuery.execute(tx));
  return rows;
}

async function reconcileStore(
  context: ServerContext,
  storeName: StoreName,
  signal?: AbortSignal,
): Promise<void> {
  const store = context.ports.stores[storeName];
  if (!store) return;

  for (const reference of await claimDuePurchases(context, storeName)) {
    if (signal?.aborted) return;
    try {
      await refreshPurchase(context, store, reference);
    } catch (error) {
      context.logger.error({ err: error }, `Purchase reconciliation failed for store=${storeName}`);
      if (!(error instanceof StoreVerificationError)) continue;

      // The store no longer knows the purchase, so no renewal can follow.
      await context.runAsSystem('reconcile-purchases', (tx) =>
        tx
          .updateTable('purchases')
          .set({ is_renewing: false, reconcile_at: null })
          .where('store', '=', storeName)
          .where('id', '=', reference.id)
          .execute(),
      );
    }
  }
}

/** Deletes test purchases unless they are allowed, and recovers renewals whose notifications were lost. */
export async function reconcilePurchases(context: ServerContext, signal?: AbortSignal): Promise<void> {
  if (!context.config.ALLOW_TEST_PURCHASES) {
    await context.runAsSystem('reconcile-purchases', (tx) =>
      tx.deleteFrom('purchases').where('is_sandbox', '=', true).execute(),
    );
  }
  await Promise.all(storeNameSchema.options.map((storeName) => reconcileStore(context, storeName, signal)));
}

/** Reconciles at start and then periodically. It calls the stores, so it can't run in the sweep's transaction. */
export function scheduleReconciliation(server: FastifyInstance, context: ServerContext): void {
  schedulePeriodicJob(server, {
    name: 'Purchase reconciliation',
    intervalMs: RECONCILE_INTERVAL_MS,
    run: (signal) => reconcilePurchases(context, signal),
  });
}
