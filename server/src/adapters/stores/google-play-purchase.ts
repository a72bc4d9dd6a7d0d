import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { planSchema } from '@triada/domain/subscriptions/plans';
import { maxBy } from 'es-toolkit';
import { StoreVerificationError, type PurchaseReference, type StorePurchase } from '../../ports/store';

const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const ENTITLED_STATES = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'];

/** Returns null if the first payment has not completed. */
export function convertPlayPurchase(
  { id, refund }: PurchaseReference,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StorePurchase | null {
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

  // Google extends the expiry through its grace period. On hold, paused or expired, the expiry is in the past.
  const periodEnd = new Date(item.expiryTime).toISOString();
  const isEarlierOrder = refund?.orderId !== undefined && refund.orderId !== item.latestSuccessfulOrderId;
  const revokedAt = refund && !isEarlierOrder ? refund.refundedAt : null;
  const nextPlan = planSchema.safeParse(item.deferredItemReplacement?.productId).data ?? null;
  const hasRenewal = item.autoRenewingPlan?.autoRenewEnabled === true || nextPlan !== null;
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
    isRenewing: state === 'ACTIVE' && hasRenewal && revokedAt === null,
    purchasedAt: new Date(purchase.startTime).toISOString(),
    periodEnd,
    billingGraceEnd: state === 'IN_GRACE_PERIOD' ? periodEnd : null,
    revokedAt,
    replacesId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? null,
    isSandbox: Boolean(purchase.testPurchase),
    needsAcknowledgement:
      ENTITLED_STATES.includes(state) && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
