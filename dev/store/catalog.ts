import type { Currency } from '@triada/domain/profile/country';
import type { Plan } from '@triada/domain/subscriptions/plans';

/** Example prices. The real ones are set in each store's console. */
export const PRETEND_PRICE_CENTS: Record<Currency, Record<Plan, number>> = {
  MXN: { member_monthly: 12_900, amb_basic: 34_900, amb_elite: 69_900, amb_premium: 129_900 },
  USD: { member_monthly: 799, amb_basic: 1999, amb_elite: 3999, amb_premium: 7499 },
};

/** `endPeriod` puts the period's end in the past, which starts an ambassador's grace. `expire` ends that too. */
export const STORE_EVENTS = ['renew', 'cancel', 'failPayment', 'endPeriod', 'expire', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];
