import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  APP_STORE_PRODUCT,
  APP_STORE_PURCHASE,
  errorListeners,
  expoIapDouble,
  PLAY_PURCHASE,
  purchaseListeners,
} from '../testing/expo-iap-double';
import { createStorePurchases } from './store-purchases';

vi.mock('expo-iap', async () => (await import('../testing/expo-iap-double')).expoIapDouble);
vi.mock('expo-application', () => ({ applicationId: 'com.example.triada' }));

const ORDER = { plan: 'amb_basic', accountId: 'account-id', isTrial: false };
const OFFER = { plan: 'amb_basic', displayPrice: '$349.00', priceCents: 34_900, currency: 'MXN' };
const apple = createStorePurchases('apple');
const google = createStorePurchases('google');

function getSentRequest() {
  return expoIapDouble.requestPurchase.mock.lastCall[0].request;
}

/** Makes the next purchase call return nothing, and report `event` afterwards. */
function respondWithEvent(listeners, event) {
  expoIapDouble.requestPurchase.mockImplementationOnce(async () => {
    setTimeout(() => listeners.forEach((listener) => listener(event)));
    return [];
  });
}

afterEach(() => vi.resetAllMocks());

describe('Google Play', () => {
  test("an offer has the base plan's price and the trial's length", async () => {
    expect(await google.fetchOffers()).toEqual([{ ...OFFER, trialDays: 14 }]);
  });

  test.each([
    [true, 'trial-token'],
    [false, 'base-token'],
  ])('an order with isTrial=%s names the offer %s', async (isTrial, offerToken) => {
    await google.requestPurchase({ ...ORDER, isTrial });
    expect(getSentRequest().google).toEqual({
      skus: ['amb_basic'],
      obfuscatedAccountId: 'account-id',
      subscriptionOffers: [{ sku: 'amb_basic', offerToken }],
    });
  });

  test('a plan change replaces the old token and credits its time', async () => {
    await google.requestPurchase({
      ...ORDER,
      replacedTransaction: { plan: 'amb_elite', receipt: 'old-token' },
    });
    expect(getSentRequest().google).toMatchObject({
      purchaseToken: 'old-token',
      subscriptionProductReplacementParams: {
        oldProductId: 'amb_elite',
        replacementMode: 'with-time-proration',
      },
    });
  });

  test('only paid, unacknowledged purchases are unfinished', async () => {
    expoIapDouble.getAvailablePurchases.mockResolvedValue([
      PLAY_PURCHASE,
      { ...PLAY_PURCHASE, purchaseToken: 'acknowledged', isAcknowledgedAndroid: true },
      { ...PLAY_PURCHASE, purchaseToken: 'pending', purchaseState: 'pending' },
    ]);
    expect(await google.listUnfinishedTransactions()).toMatchObject([{ receipt: 'purchase-token' }]);
  });

  test('a cash payment is pending', async () => {
    respondWithEvent(purchaseListeners, { ...PLAY_PURCHASE, purchaseState: 'pending' });
    expect(await google.requestPurchase(ORDER)).toEqual({ status: 'pending' });
  });
});

describe('App Store', () => {
  test.each([
    [true, 14],
    [false, 0],
  ])('with eligibility=%s an offer has %i trial days', async (isEligible, trialDays) => {
    expoIapDouble.fetchProducts.mockResolvedValue([APP_STORE_PRODUCT]);
    expoIapDouble.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
    expect(await apple.fetchOffers()).toEqual([{ ...OFFER, trialDays }]);
  });

  test('an order carries the account and the trial refusal', async () => {
    await apple.requestPurchase({ ...ORDER, trialRefusal: 'refusal' });
    expect(getSentRequest().apple).toEqual({
      sku: 'amb_basic',
      appAccountToken: 'account-id',
      compactJWS: 'refusal',
    });
  });

  test('a downgrade returns the current transaction, with no event', async () => {
    expoIapDouble.requestPurchase.mockResolvedValue({ ...APP_STORE_PURCHASE, productId: 'amb_elite' });
    expect(await apple.requestPurchase(ORDER)).toMatchObject({ transaction: { plan: 'amb_elite' } });
  });

  test('unfinished transactions come from the payment queue', async () => {
    expoIapDouble.getPendingTransactionsIOS.mockResolvedValue([APP_STORE_PURCHASE]);
    expect(await apple.listUnfinishedTransactions()).toMatchObject([{ receipt: 'signed-transaction' }]);
  });
});

test('a purchase stays unfinished until its caller finishes it', async () => {
  respondWithEvent(purchaseListeners, APP_STORE_PURCHASE);
  const { transaction } = await apple.requestPurchase(ORDER);
  expect(expoIapDouble.finishTransaction).not.toHaveBeenCalled();

  await transaction.finish();
  expect(expoIapDouble.finishTransaction).toHaveBeenCalledWith({
    purchase: APP_STORE_PURCHASE,
    isConsumable: false,
  });
});

test('an order removes its listeners', async () => {
  await google.requestPurchase(ORDER);
  expect([...purchaseListeners, ...errorListeners]).toEqual([]);
});

describe.each([
  ['user-cancelled', 'dismissed'],
  ['deferred-payment', 'pending'],
  ['billing-unavailable', 'failed'],
])('the error %s gives the result %s', (code, status) => {
  const error = Object.assign(new Error(code), { code });

  test('as an event', async () => {
    respondWithEvent(errorListeners, error);
    expect(await apple.requestPurchase(ORDER)).toEqual({ status });
  });

  test('as a rejection', async () => {
    expoIapDouble.requestPurchase.mockRejectedValue(error);
    expect(await apple.requestPurchase(ORDER)).toEqual({ status });
  });
});
