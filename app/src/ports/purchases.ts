import type { Plan } from '@triada/domain/subscriptions/plans';
import type { StoreName } from '@triada/domain/subscriptions/subscription';

/** A plan's monthly price in the user's storefront. */
export interface StoreOffer {
  plan: Plan;
  displayPrice: string;
  priceCents: number;
  currency: string;
  /** The length of the free trial that the store would grant this user, or 0. */
  trialDays: number;
}

/** A paid purchase. */
export interface StoreTransaction {
  plan: Plan;
  receipt: string;
  /** Tells the store that the purchase was delivered. Until then, it is listed as unfinished. */
  finish: () => Promise<void>;
}

export interface PurchaseOrder {
  plan: Plan;
  accountId: string;
  isTrial: boolean;
  /** The server's signed instruction to the App Store to grant no trial. */
  trialRefusal?: string;
  /** The active purchase, for a plan change. */
  replacedTransaction?: StoreTransaction;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'dismissed' | 'failed' };

/** The device's store. It knows the store account, which several of the app's accounts may share. */
export interface Purchases {
  readonly storeName: StoreName;
  fetchOffers: () => Promise<StoreOffer[]>;
  /** Identifies the App Store account in a `trialRefusal`. Undefined on Google Play. */
  getAppTransactionId: () => Promise<string | undefined>;
  requestPurchase: (order: PurchaseOrder) => Promise<PurchaseResult>;
  listActiveTransactions: () => Promise<StoreTransaction[]>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** Updates the device's purchases from the store. It may ask for the store account's password. */
  restorePurchases: () => Promise<void>;
  /** Calls `listener` when a transaction arrives, such as a renewal. Returns a function that unsubscribes. */
  subscribeToTransactions: (listener: () => void) => () => void;
  openManagementPage: (plan: Plan) => Promise<void>;
}
