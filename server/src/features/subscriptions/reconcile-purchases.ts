import { storeNameSchema, type StoreName } from '@triada/domain/subscriptions/subscription';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature';
import { schedulePeriodicJob } from '../../periodic-job';
import { StoreVerificationError, type PurchaseReference } from '../../ports/store';
import { refreshPurchase } from './refresh-purchase';

const RECONCILE_INTERVAL_MS = 15 * 60_000;
const MIN_REFETCH_INTERVAL_MS = 60 * 60_000;
const MAX_PURCHASES_PER_RUN = 500;

/** Lists the purchases whose period has ended with no report of a renewal or an expiry. */
function listDuePurchases(
  { ports, runAsSystem }: ServerContext,
  storeName: StoreName,
): Promise<PurchaseReference[]> {
  const now = ports.getNow();
  return runAsSystem('reconcile-purchases', (tx) =>
    tx
      .selectFrom('purchases')
      .select(['id', 'is_sandbox as isSandbox'])
      .where('store', '=', storeName)
      .where('is_replaced', '=', false)
      .where((eb) => eb('is_renewing', '=', true).or('billing_grace_end', '>', now))
      .where('period_end', '<=', now)
      .where('fetched_at', '<', new Date(now.getTime() - MIN_REFETCH_INTERVAL_MS))
      .orderBy('fetched_at')
      .limit(MAX_PURCHASES_PER_RUN)
      .execute(),
  );
}

async function reconcileStore(
  context: ServerContext,
  storeName: StoreName,
  signal?: AbortSignal,
): Promise<void> {
  const store = context.ports.stores[storeName];
  if (!store) return;

  for (const reference of await listDuePurchases(context, storeName)) {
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
          .set({ is_renewing: false })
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
