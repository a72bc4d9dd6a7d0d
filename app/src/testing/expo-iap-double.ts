import type * as ExpoIap from 'expo-iap';
import { vi } from 'vitest';

type Library = typeof ExpoIap;
type PurchaseListener = Parameters<Library['purchaseUpdatedListener']>[0];
type ErrorListener = Parameters<Library['purchaseErrorListener']>[0];
type ErrorCodes = { [Name in keyof Library['ErrorCode']]?: `${Library['ErrorCode'][Name]}` };

export const purchaseListeners = new Set<PurchaseListener>();
export const errorListeners = new Set<ErrorListener>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Replaces expo-iap, which needs a native module. `app/tsconfig.json` checks this file against its types. */
export const expoIapDouble = {
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  } satisfies ErrorCodes,
  initConnection: vi.fn<Library['initConnection']>(async () => true),
  fetchProducts: vi.fn<Library['fetchProducts']>(async () => [PLAY_PRODUCT]),
  isEligibleForIntroOfferIOS: vi.fn<Library['isEligibleForIntroOfferIOS']>(),
  getAppTransactionIOS: vi.fn<Library['getAppTransactionIOS']>(),
  requestPurchase: vi.fn<Library['requestPurchase']>(async () => [PLAY_PURCHASE]),
  finishTransaction: vi.fn<Library['finishTransaction']>(async () => undefined),
  getAvailablePurchases: vi.fn<Library['getAvailablePurchases']>(async () => []),
  getPendingTransactionsIOS: vi.fn<Library['getPendingTransactionsIOS']>(),
  restorePurchases: vi.fn<Library['restorePurchases']>(),
  deepLinkToSubscriptions: vi.fn<Library['deepLinkToSubscriptions']>(),
  purchaseUpdatedListener: vi.fn<Library['purchaseUpdatedListener']>((listener) =>
    addListener(purchaseListeners, listener),
  ),
  purchaseErrorListener: vi.fn<Library['purchaseErrorListener']>((listener) =>
    addListener(errorListeners, listener),
  ),
};

const PRODUCT = { id: 'amb_basic', type: 'subs', title: 'Basic', description: '', currency: 'MXN' } as const;

const MONTHLY_PHASE: ExpoIap.PricingPhaseAndroid = {
  billingCycleCount: 0,
  billingPeriod: 'P1M',
  formattedPrice: '$349.00',
  priceAmountMicros: '349000000',
  priceCurrencyCode: 'MXN',
  recurrenceMode: 1,
};
const TRIAL_PHASE = {
  ...MONTHLY_PHASE,
  billingPeriod: 'P2W',
  formattedPrice: 'Free',
  priceAmountMicros: '0',
};

function buildPlayOffer(
  id: string,
  pricingPhaseList: ExpoIap.PricingPhaseAndroid[],
): ExpoIap.SubscriptionOffer {
  return {
    id,
    type: 'promotional',
    displayPrice: '',
    price: 0,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

/** The top-level price is the trial's, so an adapter that reads it fails the tests. */
export const PLAY_PRODUCT: ExpoIap.ProductSubscriptionAndroid = {
  ...PRODUCT,
  platform: 'android',
  nameAndroid: 'Basic',
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: [
    buildPlayOffer('trial', [TRIAL_PHASE, MONTHLY_PHASE]),
    buildPlayOffer('base', [MONTHLY_PHASE]),
  ],
};

export const APP_STORE_PRODUCT: ExpoIap.ProductSubscriptionIOS = {
  ...PRODUCT,
  platform: 'ios',
  displayNameIOS: 'Basic',
  displayPrice: '$349.00',
  price: 349,
  introductoryPricePaymentModeIOS: 'free-trial',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  typeIOS: 'auto-renewable-subscription',
  subscriptionGroupIdIOS: 'plans',
  subscriptionOffers: [
    {
      id: '',
      type: 'introductory',
      paymentMode: 'free-trial',
      displayPrice: '$0.00',
      price: 0,
      period: { unit: 'week', value: 2 },
    },
  ],
};

export const PLAY_PURCHASE: ExpoIap.PurchaseAndroid = {
  id: 'GPA.1',
  store: 'google',
  productId: 'amb_basic',
  purchaseState: 'purchased',
  purchaseToken: 'purchase-token',
  isAcknowledgedAndroid: false,
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
};

export const APP_STORE_PURCHASE: ExpoIap.PurchaseIOS = {
  id: '1',
  transactionId: '1',
  store: 'apple',
  productId: 'amb_basic',
  purchaseState: 'purchased',
  purchaseToken: 'signed-transaction',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
};
