import type { androidpublisher_v3 } from '@googleapis/androidpublisher';

const FAILED_PAYMENT_STATES = ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_ON_HOLD'];

/**
 * If the purchase's last renewal went unpaid, returns when it was due, and otherwise null. Google moves `expiryTime`
 * through its grace period, so only the last paid order still has that instant.
 */
export function findUnpaidRenewalTime(
  { subscriptionState, canceledStateContext }: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  { productId }: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem,
  { lineItems = [] }: androidpublisher_v3.Schema$Order,
): Date | null {
  const userCancelTime = canceledStateContext?.userInitiatedCancellation?.cancelTime;
  const mayHaveFailedPayment =
    FAILED_PAYMENT_STATES.includes(subscriptionState ?? '') ||
    Boolean(canceledStateContext?.systemInitiatedCancellation) ||
    Boolean(userCancelTime);
  if (!mayHaveFailedPayment) return null;

  const paidItem = lineItems.find((lineItem) => lineItem.productId === productId);
  const paidPeriodEnd = paidItem?.subscriptionDetails?.servicePeriodEndTime;
  if (!paidPeriodEnd) return null;

  // No renewal was due if the user canceled within the paid period.
  if (userCancelTime && new Date(userCancelTime) <= new Date(paidPeriodEnd)) return null;
  return new Date(paidPeriodEnd);
}
