import { listPretendOffers } from '@triada/dev/store/catalog';

/** A store that has prices and no purchases, and whose payment sheet is always dismissed. */
export const testPurchases = {
  storeName: 'google',
  fetchOffers: async () => listPretendOffers({ currency: 'MXN', isTrialEligible: true }),
  getAppTransactionId: async () => undefined,
  requestPurchase: async () => ({ status: 'dismissed' }),
  listActiveTransactions: async () => [],
  listUnfinishedTransactions: async () => [],
  restorePurchases: async () => undefined,
  subscribeToTransactions: () => () => undefined,
  openManagementPage: async () => undefined,
};
