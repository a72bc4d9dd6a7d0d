import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { planSchema } from '@triada/domain/subscriptions/plans';
import { maxBy } from 'es-toolkit';
import { StoreVerificationError, type PurchaseReference, type StorePurchase } from '../../ports/store';
import { findUnpaidRenewalTime } from './google-play-period';

const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const ENTITLED_STATES = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'];
const SUSPENDED_STATES = ['ON_HOLD', 'PAUSED'];

export type FetchOrder = (orderId: string) => Promise<androidpublisher_v3.Schema$Order>;

/** Returns null if the first payment has not completed. */
export async function convertPlayPurchase(
  { id, refund }: PurchaseReference,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  fetchOrder: FetchOrder,
): Promise<StorePurchase | null> {
  const state = purchase.subscriptionState?.replace('SUBSCRIPTION_STATE_', '') ?? '';
  if (UNPAID_STATES.includes(state)) return null;

  // A deferred plan change has two items, and the new one has no expiry until it starts.
  const item = maxBy(purchase.lineItems ?? [], ({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0));
  const plan = planSchema.safeParse(item?.productId).data;
  if (!plan || !item?.expiryTime || !purchase.startTime) {
    throw new StoreVerificationError(
      `Not a subscription to a known plan: productId=${String(item?.productId)}`,
    );
  }

  const lastPaidOrder = item.latestSuccessfulOrderId ? await fetchOrder(item.latestSuccessfulOrderId) : {};

  // On hold, paused or expired, the expiry is in the past.
  const expiryTime = new Date(item.expiryTime);
  const unpaidRenewalTime = findUnpaidRenewalTime(purchase, item, lastPaidOrder);
  const isExpiryExtended = unpaidRenewalTime !== null && unpaidRenewalTime < expiryTime;
  const isInBillingGrace = state === 'IN_GRACE_PERIOD' || (state === 'CANCELED' && isExpiryExtended);
  const isEarlierOrder = refund?.orderId !== undefined && refund.orderId !== item.latestSuccessfulOrderId;
  const refundTime =
    refund && !isEarlierOrder ? refund.refundedAt : lastPaidOrder.orderHistory?.refundEvent?.eventTime;
  const revokedAt = refundTime ? new Date(refundTime).toISOString() : null;
  const nextPlan = planSchema.safeParse(item.deferredItemReplacement?.productId).data ?? null;
  const hasRenewal =
    state === 'ACTIVE' && (item.autoRenewingPlan?.autoRenewEnabled === true || nextPlan !== null);
  const resubscription = purchase.outOfAppPurchaseContext;

  return {
    store: 'google',
    id,
    accountId:
      purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      resubscription?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId ??
      null,
    plan,
    nextPlan,
    isTrial: Boolean(item.offerPhase?.freeTrial),
    isRenewing: hasRenewal && revokedAt === null,
    purchasedAt: new Date(purchase.startTime).toISOString(),
    periodEnd: (isExpiryExtended ? unpaidRenewalTime : expiryTime).toISOString(),
    billingGraceEnd: isInBillingGrace ? expiryTime.toISOString() : null,
    revokedAt,
    replacesId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? null,
    mayResume: isInBillingGrace || SUSPENDED_STATES.includes(state) || (hasRenewal && revokedAt !== null),
    isSandbox: Boolean(purchase.testPurchase),
    needsAcknowledgement:
      ENTITLED_STATES.includes(state) && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
