import { createCommonError, createEndpointError, type ApiError } from '@triada/domain/api/api-error';
import {
  prepareOrderEndpoint,
  storeNotificationEndpoint,
  submitReceiptEndpoint,
} from '@triada/domain/subscriptions/endpoints';
import type { StoreName } from '@triada/domain/subscriptions/subscription';
import { loadAccount } from '../../db/load-account';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import type { Router } from '../../http/router';
import { verifySession } from '../../http/verify-session';
import { StoreVerificationError, type Store } from '../../ports/store';
import { refreshPurchase } from './refresh-purchase';

/** Each receipt costs a request from the store's API quota. */
const RECEIPT_LIMIT: RateLimit = { name: 'receipt', maxRequests: 60, windowMinutes: 15 };

export function registerSubscriptionRoutes(router: Router, context: ServerContext): void {
  function getStore(storeName: StoreName): Store {
    const store = context.ports.stores[storeName];
    if (!store) throw createEndpointError(submitReceiptEndpoint, 'store_not_configured');
    return store;
  }

  /** Throws `refusal` if verification fails, and `unavailable`, which callers retry, on any other failure. */
  async function callStore<Result>(refusal: ApiError, request: () => Promise<Result>): Promise<Result> {
    try {
      return await request();
    } catch (error) {
      context.logger.warn({ err: error }, 'Store request failed');
      throw error instanceof StoreVerificationError ? refusal : createCommonError('unavailable');
    }
  }

  router.addUserRoute(prepareOrderEndpoint, async ({ params, input, now, runAsUser }) => {
    const { trialUsed } = await runAsUser((tx, actor) => loadAccount(tx, actor.id, now));
    const store = getStore(params.store);
    if (!trialUsed || input.appTransactionId === undefined) return {};
    return { trialRefusal: store.signTrialRefusal?.(input.plan, input.appTransactionId) };
  });

  router.addUserRoute(submitReceiptEndpoint, async ({ params, input, now, ...session }) => {
    const userId = await verifySession(session);
    const store = getStore(params.store);
    await context.rateLimiter.countRequest(RECEIPT_LIMIT, userId);

    const result = await callStore(createEndpointError(submitReceiptEndpoint, 'invalid_receipt'), async () =>
      refreshPurchase(context, store, await store.verifyReceipt(input.receipt), userId),
    );
    if (result.status !== 'verified') throw createEndpointError(submitReceiptEndpoint, result.status);
    if (result.ownerId !== userId) throw createEndpointError(submitReceiptEndpoint, 'other_account');
    return { account: await session.runAsUser((tx) => loadAccount(tx, userId, now)) };
  });

  router.addPublicRoute(storeNotificationEndpoint, async ({ params, input, headers }) => {
    const store = getStore(params.store);
    await callStore(createCommonError('unauthorized'), async () => {
      const reference = await store.verifyNotification({ body: input, authorization: headers.authorization });
      if (reference) await refreshPurchase(context, store, reference);
    });
    return {};
  });
}
