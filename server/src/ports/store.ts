import type { Plan } from '@triada/domain/subscriptions/plans';
import type { StoreName, Subscription } from '@triada/domain/subscriptions/subscription';

/** Identifies a subscription in a store. */
export interface PurchaseReference {
  /** Apple's original transaction id, or Google's purchase token. */
  id: string;
  /** Selects Apple's sandbox API. Google has one API for both. */
  isSandbox?: boolean;
  /** A refund that a notification reported, of `orderId` or else of the whole purchase. */
  refund?: { refundedAt: string; orderId?: string };
}

/** A subscription as its store has it now. */
export interface StorePurchase extends Subscription {
  id: string;
  /** The user id that the app attached when buying. */
  accountId: string | null;
  /** The purchase that this one supersedes, after a plan change or a resubscription. */
  replacesId: string | null;
  /** When the store granted the purchase, or last renewed it. */
  purchasedAt: string;
  /** True if the store may charge again although `isRenewing` is false, as after a failed payment or a pause. */
  mayResume: boolean;
  isSandbox: boolean;
  needsAcknowledgement: boolean;
}

export interface NotificationRequest {
  body: unknown;
  authorization?: string;
}

/** A receipt or notification is unsigned, malformed, unknown to the store, or for another app. */
export class StoreVerificationError extends Error {}

/** Methods reject with `StoreVerificationError` for invalid input, and with any other error for an outage. */
export interface Store {
  verifyReceipt(receipt: string): Promise<PurchaseReference>;
  /** Returns null for an authentic notification that concerns no subscription. */
  verifyNotification(request: NotificationRequest): Promise<PurchaseReference | null>;
  /** Returns null for a purchase whose first payment has not completed. */
  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase | null>;
  acknowledgePurchase?(purchase: StorePurchase): Promise<void>;
  signTrialRefusal?(plan: Plan, appTransactionId: string): string;
}

/** Purchases from an absent store are refused. */
export type Stores = Partial<Record<StoreName, Store>>;
