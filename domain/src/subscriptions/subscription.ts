import { z } from 'zod';
import { instantSchema, MS_PER_DAY } from '../time/calendar';
import { isAmbassadorPlan, planSchema } from './plans';

export const GRACE_DAYS = 7;
export const GRACE_MS = GRACE_DAYS * MS_PER_DAY;

/** A store may report a renewal after the period has ended, and a paying user must not be locked meanwhile. */
const RENEWAL_TOLERANCE_MS = MS_PER_DAY;

export const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** The state of one store purchase. */
export const subscriptionSchema = z.object({
  store: storeNameSchema,
  plan: planSchema,
  /** The plan that replaces `plan` at the next renewal. */
  nextPlan: planSchema.nullable(),
  isTrial: z.boolean(),
  /** True if a renewal is expected: false after a cancellation, a failed payment or a refund. */
  isRenewing: z.boolean(),
  /** The end of the last paid or trial period. It includes no grace. */
  periodEnd: instantSchema,
  /** The end of the store's own grace period, while a payment is failing. */
  billingGraceEnd: instantSchema.nullable(),
  /** When the store refunded or revoked the purchase. */
  revokedAt: instantSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export type SubscriptionStatus = 'trial' | 'active' | 'canceled' | 'grace' | 'expired';

/** When the buyer's access ends if the subscription is neither renewed nor refunded. */
export function getAccessEnd({ plan, periodEnd, billingGraceEnd, isRenewing }: Subscription): Date {
  const extensionMs = Math.max(isAmbassadorPlan(plan) ? GRACE_MS : 0, isRenewing ? RENEWAL_TOLERANCE_MS : 0);
  return new Date(Math.max(Date.parse(periodEnd) + extensionMs, Date.parse(billingGraceEnd ?? periodEnd)));
}

/** When clients' coverage ends if their coach's plan stops early, at `stoppedAt`. Never extends `coverageEnd`. */
export function shortenCoverage(coverageEnd: Date, stoppedAt: Date): Date {
  return new Date(Math.min(coverageEnd.getTime(), stoppedAt.getTime() + GRACE_MS));
}

/** When an ambassador plan stops covering clients if it is not renewed. */
export function getCoverageEnd(subscription: Subscription): Date {
  const accessEnd = getAccessEnd(subscription);
  return subscription.revokedAt === null
    ? accessEnd
    : shortenCoverage(accessEnd, new Date(subscription.revokedAt));
}

/**
 * A renewing subscription never expires by date, so it stays open on an offline device. The server clears
 * `isRenewing` once `getAccessEnd` has passed.
 */
export function getSubscriptionStatus(subscription: Subscription, now: Date): SubscriptionStatus {
  const isInPeriod = now < new Date(subscription.periodEnd);
  if (subscription.revokedAt !== null) return 'expired';
  if (subscription.isRenewing) return subscription.isTrial && isInPeriod ? 'trial' : 'active';
  if (now >= getAccessEnd(subscription)) return 'expired';
  return isInPeriod && subscription.billingGraceEnd === null ? 'canceled' : 'grace';
}
