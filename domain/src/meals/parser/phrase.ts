import type { Amount } from './amounts';
import type { Clause } from './clauses';
import type { Term } from './terms';

/** Words that may name foods, with the amount that belongs to them. */
export interface Phrase {
  /** Empty for an amount that belongs to no words. */
  terms: Term[];
  amount: Amount;
  amountTerms: Term[];
  /** True for "pollo 200 g", where the amount belongs to the last food instead of the first. */
  isAmountTrailing: boolean;
  connector: Clause['connector'];
}

/** A bare number from this value up is grams or milliliters: "una coca de 600". */
export const MIN_BARE_WEIGHT = 50;
