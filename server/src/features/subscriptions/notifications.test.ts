import { STORE_EVENTS } from '@triada/dev/store/catalog';
import { applyEvent, changePlan } from '@triada/dev/store/transitions';
import { planSchema } from '@triada/domain/subscriptions/plans';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { loadAccount } from '../../db/load-account';
import { recordPurchase } from './record-purchase';
import { buildTransaction, createAppStoreSimulator } from './testing/app-store-simulator';
import { startStoreTestServer } from './testing/store-test-server';

const server = await startStoreTestServer();
const { apple, google } = server.simulators;
const now = new Date();

/** Each delivery of a step's notifications happens `delayStepCount` steps later, in the order of `priority`. */
const historyArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...STORE_EVENTS, ...planSchema.options),
    deliveries: fc.array(fc.record({ delayStepCount: fc.nat(4), priority: fc.nat(100) }), {
      minLength: 1,
      maxLength: 2,
    }),
  }),
  { minLength: 2, maxLength: 5 },
);

/** Returns the purchases that an event or a plan change alters, the current one last. */
function applyAction(purchase, action, stepIndex) {
  const stepTime = new Date(now.getTime() + stepIndex * 1000);
  if (purchase.store === 'google' && purchase.revokedAt) return [purchase];
  if (STORE_EVENTS.includes(action)) return [applyEvent(purchase, action, stepTime)];
  if (new Date(purchase.periodEnd) <= stepTime) return [purchase];

  const changedPurchase = changePlan(purchase, { accountId: purchase.accountId, plan: action }, stepTime);
  return changedPurchase.id === purchase.id
    ? [changedPurchase]
    : [applyEvent(purchase, 'endPeriod', stepTime), changedPurchase];
}

async function runHistory(store, history) {
  const periodEnd = new Date(now.getTime() + 14 * MS_PER_DAY).toISOString();
  const buyer = await server.createBuyer(store, { plan: 'amb_basic', isTrial: true, periodEnd });
  await server.submitPurchase(buyer.user, buyer.purchase);

  let { purchase } = buyer;
  const queues = history.map(() => []);
  for (const [stepIndex, { action, deliveries }] of history.entries()) {
    for (purchase of applyAction(purchase, action, stepIndex)) {
      server.simulators[store].setPurchase(purchase);
      const request = await server.simulators[store].buildNotification(purchase);
      for (const { delayStepCount, priority } of deliveries) {
        (queues[stepIndex + delayStepCount] ?? queues.at(-1)).push({ request, priority });
      }
    }
    for (const { request } of sortBy(queues[stepIndex], ['priority'])) {
      expect(await server.postNotification(store, request)).toBe(200);
    }
  }

  const account = await server.runAsUser(buyer.user, (tx, actor) => loadAccount(tx, actor.id, now));
  return pick(account, ['role', 'trialUsed', 'subscriptions']);
}

describe.each(['apple', 'google'])('%s', (store) => {
  test("any order and repetition of a history's notifications ends in the same state", async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const inOrder = history.map(({ action }) => ({
        action,
        deliveries: [{ delayStepCount: 0, priority: 0 }],
      }));
      expect(await runHistory(store, history)).toEqual(await runHistory(store, inOrder));
    });
    await fc.assert(property, { numRuns: 15 });
  });

  test.each([
    ['renew', 'active'],
    ['cancel', 'canceled'],
    ['failPayment', 'grace'],
    ['expire', 'expired'],
    ['refund', 'expired'],
  ])('the event %s gives the status %s', async (event, expectedStatus) => {
    const { user, purchase } = await server.createBuyer(store, { isTrial: true });
    await server.submitPurchase(user, purchase);
    await server.publishPurchase(applyEvent(purchase, event, new Date()));
    expect((await server.loadAccess(user)).subscription.status).toBe(expectedStatus);
  });

  test('a slow response from the store does not overwrite a later one', async () => {
    const { user, purchase } = await server.createBuyer(store);
    await server.publishPurchase(applyEvent(purchase, 'cancel', new Date()));
    await server.context.runAsSystem('test', (tx) =>
      recordPurchase(tx, purchase, { config: server.context.config, fetchedAt: now }),
    );
    expect((await server.loadAccess(user)).subscription.status).toBe('canceled');
  });

  test('a notification during an API outage gets a status that the store retries', async () => {
    const { purchase } = await server.createBuyer(store);
    server.simulators[store].isDown = true;
    expect(await server.publishPurchase(purchase)).toBe(503);
  });
});

describe('App Store', () => {
  test.each([
    ['no signed payload', () => ({ body: {} })],
    ["another authority's signature", (purchase) => createAppStoreSimulator().buildNotification(purchase)],
    [
      "another app's bundle id",
      (purchase) => apple.buildNotification(purchase, { bundleId: 'com.example.other' }),
    ],
    [
      'an unsigned transaction',
      (purchase) =>
        apple.buildNotification(purchase, {
          signedTransactionInfo: new UnsecuredJWT(buildTransaction(purchase)).encode(),
        }),
    ],
  ])('refuses a notification with %s', async (_name, buildNotification) => {
    const { user, purchase } = await server.createBuyer('apple');
    expect(await server.postNotification('apple', await buildNotification(purchase))).toBe(401);
    expect((await server.loadAccess(user)).subscription).toBeNull();
  });

  test('the refund of an earlier period leaves the current one active', async () => {
    const { user, purchase } = await server.createBuyer('apple');
    await server.postNotification(
      'apple',
      await apple.buildNotification(applyEvent(purchase, 'refund', now)),
    );
    expect((await server.loadAccess(user)).subscription.status).toBe('active');
  });
});

describe('Google Play', async () => {
  test.each([
    ['another key', { key: (await generateKeyPair('RS256')).privateKey }],
    ['another issuer', { claims: { iss: 'https://example.com' } }],
    ['another audience', { claims: { aud: 'https://example.com' } }],
    ['another service account', { claims: { email: 'other@example.com' } }],
    ['an unverified address', { claims: { email_verified: false } }],
    ['a past expiry', { claims: { exp: 1 } }],
  ])('refuses a push token with %s', async (_name, pushOptions) => {
    const { user, purchase } = await server.createBuyer('google');
    expect(
      await server.postNotification('google', await google.buildNotification(purchase, pushOptions)),
    ).toBe(401);
    expect((await server.loadAccess(user)).subscription).toBeNull();
  });

  test('refuses a push with no token', async () => {
    const { body } = await google.buildPush({ testNotification: {} });
    expect(await server.postNotification('google', { body })).toBe(401);
  });

  test('accepts a test notification', async () => {
    expect(await server.postNotification('google', await google.buildPush({ testNotification: {} }))).toBe(
      200,
    );
  });

  test('a voided order ends access until the next period is paid', async () => {
    const { user, purchase } = await server.createBuyer('google');
    const voidedNotification = await google.buildVoidedNotification(purchase);
    await server.postNotification('google', voidedNotification);
    await server.publishPurchase(purchase);
    expect((await server.loadAccess(user)).subscription.status).toBe('expired');

    await server.publishPurchase(applyEvent(purchase, 'renew', new Date(purchase.periodEnd)));
    await server.postNotification('google', voidedNotification);
    expect((await server.loadAccess(user)).subscription.status).toBe('active');
  });

  test('a purchase that arrives after its replacement grants nothing', async () => {
    const { user, purchase } = await server.createBuyer('google', { plan: 'amb_premium' });
    await server.publishPurchase(
      changePlan(purchase, { accountId: user.account.id, plan: 'amb_basic' }, now),
    );
    await server.publishPurchase(purchase);
    expect((await server.loadAccess(user)).seatCount).toBe(50);
  });
});
