import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { describe, expect, test } from 'vitest';
import { startStoreTestServer } from './testing/store-test-server';

const server = await startStoreTestServer();

function getInstant(dayOffset) {
  return new Date(Date.now() + dayOffset * MS_PER_DAY).toISOString();
}

/** Records a purchase that is not renewing, and returns its buyer. `resourceOverrides` apply to Google's response. */
async function createLapsingBuyer(store, purchaseOverrides, resourceOverrides?) {
  const { user, purchase } = await server.createBuyer(store, { isRenewing: false, ...purchaseOverrides });
  server.simulators[store].setPurchase(purchase, resourceOverrides);
  await server.submitPurchase(user, purchase);
  return user;
}

async function expectAccessToEndIn(user, dayCount) {
  server.advanceClock((dayCount - 0.1) * MS_PER_DAY);
  expect((await server.loadAccess(user)).subscription.status).toBe('grace');
  server.advanceClock(0.2 * MS_PER_DAY);
  expect((await server.loadAccess(user)).subscription.status).toBe('expired');
}

describe.each(['apple', 'google'])('%s', (store) => {
  test.each([
    ['member_monthly', 3, 3],
    ['amb_basic', 3, 7],
    ['amb_basic', 16, 16],
  ])(
    '%s with %i days of store grace lasts %i days after a failed payment',
    async (plan, graceDays, expectedDays) => {
      const failedPayment = { plan, periodEnd: getInstant(0), billingGraceEnd: getInstant(graceDays) };
      await expectAccessToEndIn(await createLapsingBuyer(store, failedPayment), expectedDays);
    },
  );
});

test.each([
  ['an account hold', 'ON_HOLD', undefined],
  ["Google's cancellation", 'EXPIRED', { systemInitiatedCancellation: {} }],
  ["the buyer's cancellation", 'EXPIRED', { userInitiatedCancellation: { cancelTime: getInstant(-2) } }],
])(
  "%s after a failed payment adds nothing to an ambassador's 7 days",
  async (_name, state, canceledStateContext) => {
    const user = await createLapsingBuyer(
      'google',
      { plan: 'amb_basic', periodEnd: getInstant(-4), billingGraceEnd: getInstant(-1) },
      { subscriptionState: `SUBSCRIPTION_STATE_${state}`, canceledStateContext },
    );
    await expectAccessToEndIn(user, 3);
  },
);

test("a member who cancels during Google's grace keeps the rest of it", async () => {
  const user = await createLapsingBuyer(
    'google',
    { periodEnd: getInstant(-1), billingGraceEnd: getInstant(2) },
    {
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      canceledStateContext: { userInitiatedCancellation: { cancelTime: getInstant(0) } },
    },
  );
  await expectAccessToEndIn(user, 2);
});

test("after a cancellation within the paid period, an ambassador's 7 days follow a deferred expiry", async () => {
  const deferredExpiry = getInstant(10);
  const user = await createLapsingBuyer(
    'google',
    { plan: 'amb_basic', periodEnd: getInstant(5), billingGraceEnd: deferredExpiry },
    {
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      canceledStateContext: { userInitiatedCancellation: { cancelTime: getInstant(0) } },
    },
  );
  await expectAccessToEndIn(user, 17);
});
