import type { ServerContext } from '../../feature';
import type { PurchaseReference, Store } from '../../ports/store';
import { recordPurchase } from './record-purchase';

/** Reads a purchase's current state from its store and records it. */
export async function refreshPurchase(
  { ports, runAsSystem }: ServerContext,
  store: Store,
  reference: PurchaseReference,
): Promise<void> {
  const fetchedAt = ports.getNow();
  const purchase = await store.fetchPurchase(reference);
  if (purchase) await runAsSystem('record-purchase', (tx) => recordPurchase(tx, purchase, { fetchedAt }));
}
