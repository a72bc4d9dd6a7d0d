import type { StoreOffer } from '@triada/app/ports/purchases';
import type { Currency } from '@triada/domain/profile/country';
import { planSchema, type Plan } from '@triada/domain/subscriptions/plans';

/** Example prices. The real ones are set in each store's console. */
export const PRETEND_PRICE_CENTS: Record<Currency, Record<Plan, number>> = {
  MXN: { member_monthly: 12_900, amb_basic: 34_900, amb_elite: 69_900, amb_premium: 129_900 },
  USD: { member_monthly: 799, amb_basic: 1999, amb_elite: 3999, amb_premium: 7499 },
};

/** `endPeriod` puts the period's end in the past, which starts an ambassador's grace. `expire` ends that too. */
export const STORE_EVENTS = ['renew', 'cancel', 'failPayment', 'endPeriod', 'expire', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export const TRIAL_DAYS = 14;

export interface PretendPurchase {
  id: string;
  plan: Plan;
}

/** What the pretend store tells a device about the signed-in user. */
export interface StoreAccount {
  currency: Currency;
  isTrialEligible: boolean;
  activePurchase?: PretendPurchase;
}

export function listPretendOffers({ currency, isTrialEligible }: StoreAccount): StoreOffer[] {
  return planSchema.options.map((plan) => {
    const priceCents = PRETEND_PRICE_CENTS[currency][plan];
    const displayPrice = `$${(priceCents / 100).toLocaleString('en-US', { minimumFractionDigits: 2 })}`;
    return { plan, currency, priceCents, displayPrice, trialDays: isTrialEligible ? TRIAL_DAYS : 0 };
  });
}
