import type { Credentials } from '@triada/domain/accounts/endpoints';
import type { Plan } from '@triada/domain/subscriptions/plans';
import { loadAccount } from '@triada/server/db/load-account';
import { refreshPurchase } from '@triada/server/features/subscriptions/refresh-purchase';
import type { DevServer } from '../server/dev-server';
import type { StoreEvent } from './catalog';

type StoreServer = Pick<DevServer, 'fastify' | 'pretendStore'>;

async function deliverPurchase(server: StoreServer, user: Credentials, purchaseId: string): Promise<void> {
  const { context } = server.fastify;
  await refreshPurchase(context, server.pretendStore, { id: purchaseId });
  user.account = await context.runAsSystem('pretend-store', (tx) =>
    loadAccount(tx, user.account.id, context.ports.getNow()),
  );
}

/** Buys `plan`, or changes to it, in the pretend store. Updates `user.account`. */
export function startPlan(server: StoreServer, user: Credentials, plan: Plan): Promise<void> {
  const purchase = server.pretendStore.placeOrder({ accountId: user.account.id, plan });
  return deliverPurchase(server, user, purchase.id);
}

/** Applies `event` to the user's latest purchase in the pretend store. Updates `user.account`. */
export function sendStoreEvent(server: StoreServer, user: Credentials, event: StoreEvent): Promise<void> {
  const purchase = server.pretendStore.applyEvent(user.account.id, event);
  return deliverPurchase(server, user, purchase.id);
}
