import { randomUUID } from 'node:crypto';
import { isUpgrade, type Plan } from '@triada/domain/subscriptions/plans';
import { GRACE_DAYS, type StoreName } from '@triada/domain/subscriptions/subscription';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import type { StorePurchase } from '@triada/server/ports/store';
import { PRETEND_PRICE_CENTS, TRIAL_DAYS, type StoreEvent } from './catalog';

const PERIOD_DAYS = 30;
const BILLING_GRACE_DAYS = 3;

/** How far in the past an ended period is placed, so that a device's minute-resolution clock has passed it. */
const BACKDATE_DAYS = 1 / 24;

export interface Order {
  accountId: string;
  plan: Plan;
  store?: StoreName;
  isTrial?: boolean;
}

function offsetInstant(instant: Date, dayCount: number): string {
  return new Date(instant.getTime() + dayCount * MS_PER_DAY).toISOString();
}

export function createPurchase(
  { accountId, plan, store = 'google', isTrial = false }: Order,
  now: Date,
): StorePurchase {
  return {
    id: `pretend-${randomUUID()}`,
    store,
    accountId,
    plan,
    nextPlan: null,
    isTrial,
    isRenewing: true,
    purchasedAt: now.toISOString(),
    periodEnd: offsetInstant(now, isTrial ? TRIAL_DAYS : PERIOD_DAYS),
    billingGraceEnd: null,
    revokedAt: null,
    replacesId: null,
    mayResume: false,
    isSandbox: false,
    needsAcknowledgement: false,
  };
}

/** Apple keeps the purchase's id and defers a downgrade. Google issues a new id and converts unused time. */
export function changePlan(current: StorePurchase, order: Order, now: Date): StorePurchase {
  const purchase = createPurchase({ ...order, store: current.store, isTrial: false }, now);
  if (current.store === 'apple') {
    if (isUpgrade(current.plan, order.plan)) return { ...purchase, id: current.id };
    return { ...current, isRenewing: true, nextPlan: order.plan === current.plan ? null : order.plan };
  }

  const unusedDays = (Date.parse(current.periodEnd) - now.getTime()) / MS_PER_DAY;
  const priceRatio = PRETEND_PRICE_CENTS.USD[current.plan] / PRETEND_PRICE_CENTS.USD[order.plan];
  return { ...purchase, replacesId: current.id, periodEnd: offsetInstant(now, unusedDays * priceRatio) };
}

export function applyEvent(purchase: StorePurchase, event: StoreEvent, now: Date): StorePurchase {
  const ended = {
    ...purchase,
    isRenewing: false,
    nextPlan: null,
    billingGraceEnd: null,
    periodEnd: offsetInstant(now, -BACKDATE_DAYS),
  };

  switch (event) {
    case 'renew':
      return {
        ...ended,
        plan: purchase.nextPlan ?? purchase.plan,
        isTrial: false,
        isRenewing: true,
        revokedAt: null,
        purchasedAt: now.toISOString(),
        periodEnd: offsetInstant(now, PERIOD_DAYS),
      };
    case 'cancel':
      return { ...purchase, isRenewing: false, nextPlan: null };
    case 'failPayment':
      return { ...ended, billingGraceEnd: offsetInstant(now, BILLING_GRACE_DAYS) };
    case 'endPeriod':
      return ended;
    case 'expire':
      return { ...ended, periodEnd: offsetInstant(now, -GRACE_DAYS - BACKDATE_DAYS) };
    case 'refund':
      return { ...ended, revokedAt: now.toISOString() };
  }
}
