import { openHeadlessDevice } from '@triada/dev/devices/headless-device';
import { startTestServer } from '@triada/dev/testing/test-server';
import { once } from 'es-toolkit/function';
import { expect, test, vi } from 'vitest';
import { NetworkError } from '../../api/send-request';
import { testPurchases } from '../../testing/test-purchases';
import { buyPlan, deliverUnfinishedTransactions, restorePlan } from './purchase-flow';

const server = await startTestServer();
const OFFER = { plan: 'member_monthly', trialDays: 14 };

/** Creates one phone's store, whose transactions every account on that phone sees. */
function createDeviceStore() {
  const transactions = [];
  const unfinishedTransactions = new Set();
  return {
    ...testPurchases,
    requestPurchase: vi.fn(async (order) => {
      const { id, plan } = server.pretendStore.placeOrder(order);
      const transaction = {
        plan,
        receipt: id,
        finish: async () => unfinishedTransactions.delete(transaction),
      };
      transactions.push(transaction);
      unfinishedTransactions.add(transaction);
      return { status: 'purchased', transaction };
    }),
    listActiveTransactions: async () => transactions.slice(-1),
    listUnfinishedTransactions: async () => [...unfinishedTransactions],
  };
}

async function openDevice({ user, purchases = createDeviceStore(), blockedPath } = {}) {
  const session = await openHeadlessDevice(server.url, user ?? (await server.createUser()), {
    fetch: (url, init) =>
      blockedPath && url.endsWith(blockedPath) ? Promise.reject(new Error('Offline')) : fetch(url, init),
  });
  return { session, purchases, getAccount: () => session.state.getState().account };
}

test('a purchase updates the account and is finished', async () => {
  const device = await openDevice();
  expect(await buyPlan(device, OFFER)).toBe('purchased');
  expect(device.getAccount().subscriptions).toMatchObject([{ plan: 'member_monthly', isTrial: true }]);
  expect(await device.purchases.listUnfinishedTransactions()).toEqual([]);
});

test('a purchase that the server has not recorded stays unfinished until it is delivered', async () => {
  const [user, purchases] = [await server.createUser(), createDeviceStore()];
  expect(await buyPlan(await openDevice({ user, purchases, blockedPath: '/receipts' }), OFFER)).toBe(
    'unconfirmed',
  );
  expect(await purchases.listUnfinishedTransactions()).toHaveLength(1);

  const restartedDevice = await openDevice({ user, purchases });
  await deliverUnfinishedTransactions(restartedDevice);
  expect(restartedDevice.getAccount().subscriptions).toHaveLength(1);
  expect(await purchases.listUnfinishedTransactions()).toEqual([]);
});

test('a slow sync from before a purchase does not leave the plan locked', async () => {
  const device = { purchases: createDeviceStore() };
  const buyDuringSync = once(() => buyPlan(device, OFFER));
  device.session = await openHeadlessDevice(server.url, await server.createUser(), {
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (url.endsWith('/sync')) await buyDuringSync();
      return response;
    },
  });

  await device.session.synchronize();
  await expect
    .poll(() => device.session.state.getState().account.subscriptions, { timeout: 10_000 })
    .toHaveLength(1);
});

test('the payment sheet does not open while the server is unreachable', async () => {
  const device = await openDevice({ blockedPath: '/orders' });
  await expect(buyPlan(device, OFFER)).rejects.toThrow(NetworkError);
  expect(device.purchases.requestPurchase).not.toHaveBeenCalled();
});

test('buying again after an unconfirmed purchase restores it and charges nothing', async () => {
  const [user, purchases] = [await server.createUser(), createDeviceStore()];
  await buyPlan(await openDevice({ user, purchases, blockedPath: '/receipts' }), OFFER);
  expect(await buyPlan(await openDevice({ user, purchases }), OFFER)).toBe('restored');
  expect(purchases.requestPurchase).toHaveBeenCalledOnce();
});

test("a client on her seller's phone cannot replace the seller's plan", async () => {
  const { purchases, session } = await openDevice();
  await buyPlan({ purchases, session }, { ...OFFER, plan: 'amb_elite' });
  expect(await buyPlan(await openDevice({ purchases }), OFFER)).toBe('otherAccount');
  expect(purchases.requestPurchase).toHaveBeenCalledOnce();
});

test("restoring gives a deleted account's purchase to a new one", async () => {
  const device = await openDevice();
  await buyPlan(device, OFFER);
  await server.db.deleteFrom('users').where('id', '=', device.getAccount().id).execute();
  expect(await restorePlan(await openDevice({ purchases: device.purchases }))).toBe('restored');
});

test('restoring with no purchase says so', async () => {
  expect(await restorePlan(await openDevice())).toBe('nothingToRestore');
});
