import type { ServerContext } from '../../feature';
import type { PurchaseReference, Store } from '../../ports/store';
import { recordPurchase } from './record-purchase';

type RefreshResult =
  /** `ownerId` is null if no account owns the purchase, which is then not stored. */
  { status: 'verified'; ownerId: string | null } | { status: 'purchase_pending' | 'test_purchase' };

/**
 * Reads a purchase's current state from its store and records it. Receipts and notifications only say which
 * purchase to read, so their order and repetition do not matter.
 */
export async function refreshPurchase(
  { config, ports, runAsSystem }: ServerContext,
  store: Store,
  reference: PurchaseReference,
  claimantId?: string,
): Promise<RefreshResult> {
  const fetchedAt = ports.getNow();
  const purchase = await store.fetchPurchase(reference);
  if (!purchase) return { status: 'purchase_pending' };
  if (purchase.isSandbox && !config.ALLOW_TEST_PURCHASES) return { status: 'test_purchase' };

  const ownerId = await runAsSystem('record-purchase', (tx) =>
    recordPurchase(tx, purchase, { config, fetchedAt, claimantId }),
  );
  // Google refunds a purchase that stays unacknowledged, which is right for one that no account owns.
  if (ownerId !== null && purchase.needsAcknowledgement) await store.acknowledgePurchase?.(purchase);
  return { status: 'verified', ownerId };
}
