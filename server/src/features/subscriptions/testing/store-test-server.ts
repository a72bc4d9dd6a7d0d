import { createPurchase } from '@triada/dev/store/transitions';
import { startTestServer } from '@triada/dev/testing/test-server';
import { submitReceiptEndpoint } from '@triada/domain/subscriptions/endpoints';
import { afterEach } from 'vitest';
import { loadAccess } from '../access';
import { createAppStoreSimulator } from './app-store-simulator';
import { startGooglePlaySimulator } from './google-play-simulator';

/** Starts a test server whose stores are the real adapters, connected to simulators. */
export async function startStoreTestServer(environment = {}) {
  const simulators = { apple: createAppStoreSimulator(), google: await startGooglePlaySimulator() };
  const stores = { apple: simulators.apple.store, google: simulators.google.store };
  const server = await startTestServer({ environment, ports: { stores } });

  afterEach(() => {
    for (const simulator of Object.values(simulators)) simulator.isDown = false;
  });

  function submitReceipt(user, store, receipt) {
    return server.callEndpoint(submitReceiptEndpoint, { user, params: { store }, input: { receipt } });
  }

  /** Returns the response's HTTP status. */
  async function postNotification(store, request) {
    const url = `/v1/stores/${store}/notifications`;
    return (await server.fastify.inject({ method: 'POST', url, ...request })).statusCode;
  }

  return {
    ...server,
    simulators,
    submitReceipt,
    postNotification,
    submitPurchase: async (user, purchase) =>
      submitReceipt(user, purchase.store, await simulators[purchase.store].buildReceipt(purchase)),
    loadAccess: (user) =>
      server.context.runAsSystem('test', (tx) =>
        loadAccess(tx, user.account.id, server.context.ports.getNow()),
      ),
    /** Creates a user with a purchase that only the store knows of. */
    async createBuyer(store, overrides = {}) {
      const user = await server.createUser();
      const order = { accountId: user.account.id, plan: 'member_monthly', store };
      const purchase = { ...createPurchase(order, new Date()), ...overrides };
      simulators[store].setPurchase(purchase);
      return { user, purchase };
    },
    /** Changes a purchase in its store, and delivers the notification. */
    async publishPurchase(purchase) {
      simulators[purchase.store].setPurchase(purchase);
      return postNotification(purchase.store, await simulators[purchase.store].buildNotification(purchase));
    },
  };
}
