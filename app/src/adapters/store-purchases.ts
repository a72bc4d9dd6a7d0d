import { planSchema } from '@triada/domain/subscriptions/plans';
import type { StoreName } from '@triada/domain/subscriptions/subscription';
import { delay } from 'es-toolkit/promise';
import { applicationId } from 'expo-application';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAppTransactionIOS,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import type { PurchaseOrder, PurchaseResult, Purchases, StoreTransaction } from '../ports/purchases';
import { fetchPlayOfferToken, fetchStoreOffers } from './store-products';

/** How long an outcome event may follow a purchase call that returned nothing. */
const EVENT_TIMEOUT_MS = 1000;

/** Drops pending purchases, which must be neither granted nor finished. */
function convertPurchases(purchases: Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => {
    const plan = planSchema.safeParse(purchase.productId).data;
    if (!plan || !purchase.purchaseToken || purchase.purchaseState !== 'purchased') return [];

    const finish = (): Promise<void> => finishTransaction({ purchase, isConsumable: false });
    return [{ plan, receipt: purchase.purchaseToken, finish }];
  });
}

function convertPurchaseResult(purchases: Purchase[]): PurchaseResult {
  const [transaction] = convertPurchases(purchases);
  return transaction ? { status: 'purchased', transaction } : { status: 'pending' };
}

function convertPurchaseError(error: unknown): PurchaseResult {
  const { code } = error as { code?: ErrorCode };
  if (code === ErrorCode.UserCancelled) return { status: 'dismissed' };
  return { status: code === ErrorCode.DeferredPayment || code === ErrorCode.Pending ? 'pending' : 'failed' };
}

async function buildRequest(
  storeName: StoreName,
  order: PurchaseOrder,
): Promise<RequestSubscriptionPropsByPlatforms> {
  const { plan, accountId, trialRefusal, replacedTransaction } = order;
  if (storeName === 'apple')
    return { apple: { sku: plan, appAccountToken: accountId, compactJWS: trialRefusal } };

  return {
    google: {
      skus: [plan],
      obfuscatedAccountId: accountId,
      subscriptionOffers: [{ sku: plan, offerToken: await fetchPlayOfferToken(order) }],
      ...(replacedTransaction && {
        purchaseToken: replacedTransaction.receipt,
        subscriptionProductReplacementParams: {
          oldProductId: replacedTransaction.plan,
          replacementMode: 'with-time-proration',
        },
      }),
    },
  };
}

/**
 * The library reports an outcome as an event. The call's own result covers the cases that have none: a refusal
 * before the payment sheet opens, and an App Store downgrade, which repeats the current transaction.
 */
async function placeOrder(storeName: StoreName, order: PurchaseOrder): Promise<PurchaseResult> {
  const request = await buildRequest(storeName, order);
  const subscriptions: { remove: () => void }[] = [];
  const eventResult = new Promise<Purchase[]>((resolve, reject) => {
    subscriptions.push(
      purchaseErrorListener(reject),
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId === order.plan) resolve([purchase]);
      }),
    );
  });
  const callResult = requestPurchase({ type: 'subs', request }).then(async (result) => {
    const purchases = [result ?? []].flat();
    if (purchases.length === 0) await delay(EVENT_TIMEOUT_MS);
    return purchases;
  });

  try {
    return convertPurchaseResult(await Promise.race([eventResult, callResult]));
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

async function listUnacknowledgedPlayPurchases(): Promise<Purchase[]> {
  const purchases = await getAvailablePurchases();
  return purchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

export function createStorePurchases(storeName: StoreName): Purchases {
  /** Connects before every request, because Google Play's service can disconnect at any time. */
  async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
    if (!(await initConnection())) throw new Error(`No connection to store=${storeName}`);
    return request();
  }

  const listUnfinishedPurchases =
    storeName === 'apple' ? getPendingTransactionsIOS : listUnacknowledgedPlayPurchases;

  return {
    storeName,
    fetchOffers: () => callStore(fetchStoreOffers),
    async getAppTransactionId() {
      if (storeName !== 'apple') return undefined;
      return (await callStore(getAppTransactionIOS))?.appTransactionId ?? undefined;
    },
    requestPurchase: (order) => callStore(() => placeOrder(storeName, order)).catch(convertPurchaseError),
    listActiveTransactions: () => callStore(getAvailablePurchases).then(convertPurchases),
    listUnfinishedTransactions: () => callStore(listUnfinishedPurchases).then(convertPurchases),
    restorePurchases: () => callStore(restorePurchases),
    subscribeToTransactions(listener) {
      const subscription = purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
    openManagementPage: (plan) =>
      callStore(() => deepLinkToSubscriptions({ skuAndroid: plan, packageNameAndroid: applicationId })),
  };
}
