import { applyEvent, createPurchase } from '@triada/dev/store/transitions';
import { prepareOrderEndpoint } from '@triada/domain/subscriptions/endpoints';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createConfiguredStores } from '../../adapters/stores/configured-stores';
import { reconcilePurchases } from './reconcile-purchases';
import { buildTransaction } from './testing/app-store-simulator';
import { createCertificateAuthority } from './testing/certificate-authority';
import { startStoreTestServer } from './testing/store-test-server';

const server = await startStoreTestServer();
const { apple, google } = server.simulators;

function overrideProperty(object, name, value) {
  const originalValue = object[name];
  object[name] = value;
  onTestFinished(() => {
    object[name] = originalValue;
  });
}

async function expectRefusal(request, user, code) {
  await expect(request).rejects.toMatchObject({ code });
  expect((await server.loadAccess(user)).subscription).toBeNull();
}

describe.each(['apple', 'google'])('%s', (store) => {
  test('a trial receipt starts the plan and uses up the trial', async () => {
    const { user, purchase } = await server.createBuyer(store, { plan: 'amb_elite', isTrial: true });
    expect((await server.submitPurchase(user, purchase)).account).toMatchObject({
      role: 'ambassador',
      trialUsed: true,
      subscriptions: [
        { store, plan: 'amb_elite', isTrial: true, isRenewing: true, periodEnd: purchase.periodEnd },
      ],
    });
  });

  test('concurrent copies of a receipt record one purchase', async () => {
    const { user, purchase } = await server.createBuyer(store);
    const responses = await Promise.all([1, 2, 3].map(() => server.submitPurchase(user, purchase)));
    expect(responses.map(({ account }) => account.subscriptions.length)).toEqual([1, 1, 1]);
  });

  test('a receipt from before a refund grants nothing', async () => {
    const { user, purchase } = await server.createBuyer(store, { plan: 'amb_basic' });
    await server.publishPurchase(applyEvent(purchase, 'refund', new Date()));
    await server.submitPurchase(user, purchase);
    expect((await server.loadAccess(user)).subscription.status).toBe('expired');
  });

  test("another account's receipt is refused, even before its buyer has sent it", async () => {
    const { purchase } = await server.createBuyer(store);
    const otherUser = await server.createUser();
    await expectRefusal(server.submitPurchase(otherUser, purchase), otherUser, 'other_account');
  });

  test('a purchase made outside the app belongs to the first account that sends it', async () => {
    const { user, purchase } = await server.createBuyer(store, { accountId: null });
    await server.submitPurchase(user, purchase);
    const otherUser = await server.createUser();
    await expectRefusal(server.submitPurchase(otherUser, purchase), otherUser, 'other_account');
  });

  test("a deleted account's purchase can be restored", async () => {
    const { user, purchase } = await server.createBuyer(store);
    await server.submitPurchase(user, purchase);
    await server.db.deleteFrom('users').where('id', '=', user.account.id).execute();

    const { account } = await server.submitPurchase(await server.createUser(), purchase);
    expect(account.subscriptions).toHaveLength(1);
  });

  test("the pretend store's receipt is refused", async () => {
    const user = await server.createUser();
    const { id } = server.pretendStore.placeOrder({ accountId: user.account.id, plan: 'amb_basic', store });
    await expectRefusal(server.submitReceipt(user, store, id), user, 'invalid_receipt');
  });

  test('an unknown product is refused', async () => {
    const { user, purchase } = await server.createBuyer(store, { plan: 'coins_100' });
    await expectRefusal(server.submitPurchase(user, purchase), user, 'invalid_receipt');
  });

  test('a store outage is not reported as an invalid receipt', async () => {
    const { user, purchase } = await server.createBuyer(store);
    server.simulators[store].isDown = true;
    await expectRefusal(server.submitPurchase(user, purchase), user, 'unavailable');
  });

  test('a valid receipt is refused when the store has no settings', async () => {
    const { user, purchase } = await server.createBuyer(store);
    overrideProperty(server.context.ports, 'stores', await createConfiguredStores({}));
    await expectRefusal(server.submitPurchase(user, purchase), user, 'store_not_configured');
  });

  test('a test purchase is refused by default', async () => {
    const { user, purchase } = await server.createBuyer(store, { isSandbox: true });
    await expectRefusal(server.submitPurchase(user, purchase), user, 'test_purchase');
  });

  test('a test purchase counts only while the setting allows it', async () => {
    const { user, purchase } = await server.createBuyer(store, { isSandbox: true });
    overrideProperty(server.context.config, 'ALLOW_TEST_PURCHASES', true);
    await server.publishPurchase(purchase);
    expect((await server.loadAccess(user)).subscription.status).toBe('active');

    server.context.config.ALLOW_TEST_PURCHASES = false;
    await reconcilePurchases(server.context);
    expect((await server.loadAccess(user)).subscription).toBeNull();
  });
});

describe('App Store', () => {
  async function replacePayload(transaction) {
    const [header, , signature] = (await apple.signPayload(transaction)).split('.');
    const [, payload] = (await apple.signPayload({ ...transaction, productId: 'amb_premium' })).split('.');
    return [header, payload, signature].join('.');
  }

  test.each([
    ['unsigned', (transaction) => new UnsecuredJWT(transaction).encode()],
    [
      'unsigned, from Xcode',
      (transaction) => new UnsecuredJWT({ ...transaction, environment: 'Xcode' }).encode(),
    ],
    ['signed by another authority', (transaction) => createCertificateAuthority().signPayload(transaction)],
    ['changed after signing', replacePayload],
    [
      'for another app',
      (transaction) => apple.signPayload({ ...transaction, bundleId: 'com.example.other' }),
    ],
  ])('refuses a receipt that is %s', async (_name, buildReceipt) => {
    const { user, purchase } = await server.createBuyer('apple');
    const receipt = await buildReceipt(buildTransaction(purchase));
    await expectRefusal(server.submitReceipt(user, 'apple', receipt), user, 'invalid_receipt');
  });

  test('a new subscription on the same Apple ID belongs to the account that paid for it', async () => {
    const { purchase } = await server.createBuyer('apple');
    await server.publishPurchase(applyEvent(purchase, 'expire', new Date()));

    const nextBuyer = await server.createBuyer('apple', { id: purchase.id });
    const { account } = await server.submitPurchase(nextBuyer.user, nextBuyer.purchase);
    expect(account.subscriptions).toMatchObject([{ isRenewing: true }]);
  });

  test('a user whose trial was in the other store gets a signed trial refusal', async () => {
    const { user, purchase } = await server.createBuyer('google', { isTrial: true });
    await server.submitPurchase(user, purchase);

    const request = {
      user,
      params: { store: 'apple' },
      input: { plan: 'amb_basic', appTransactionId: '77' },
    };
    const { trialRefusal } = await server.callEndpoint(prepareOrderEndpoint, request);
    expect((await jwtVerify(trialRefusal, apple.apiPublicKey)).payload).toMatchObject({
      productId: 'amb_basic',
      allowIntroductoryOffer: false,
      transactionId: '77',
    });
  });
});

describe('Google Play', () => {
  test('a recorded purchase is acknowledged', async () => {
    const { user, purchase } = await server.createBuyer('google');
    await server.submitPurchase(user, purchase);
    expect(google.acknowledgedTokens).toContain(purchase.id);
  });

  test('a pending purchase is neither granted nor acknowledged', async () => {
    const { user, purchase } = await server.createBuyer('google');
    google.setPurchase(purchase, { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });
    await expectRefusal(server.submitPurchase(user, purchase), user, 'purchase_pending');
    expect(google.acknowledgedTokens).not.toContain(purchase.id);
  });

  test("a refusal of the server's own credentials is not reported as an invalid receipt", async () => {
    const { user, purchase } = await server.createBuyer('google');
    const error = Object.assign(new Error('invalid_grant'), { status: 400 });
    overrideProperty(google.authClient, 'credentials', {});
    overrideProperty(google.authClient, 'refreshHandler', () => Promise.reject(error));
    await expectRefusal(server.submitPurchase(user, purchase), user, 'unavailable');
  });

  test("another app's token is refused", async () => {
    const { user, purchase } = await server.createBuyer('google');
    google.setPurchase(purchase, { packageName: 'com.example.other' });
    await expectRefusal(server.submitPurchase(user, purchase), user, 'invalid_receipt');
  });

  test('a resubscription in the Play Store goes to the owner of the expired token', async () => {
    const { user, purchase } = await server.createBuyer('google');
    await server.publishPurchase(applyEvent(purchase, 'expire', new Date()));

    const resubscription = createPurchase({ accountId: null, plan: 'member_monthly' }, new Date());
    google.setPurchase(resubscription, { outOfAppPurchaseContext: { expiredPurchaseToken: purchase.id } });
    await server.postNotification('google', await google.buildNotification(resubscription));
    expect((await server.loadAccess(user)).subscription.status).toBe('active');
  });
});
