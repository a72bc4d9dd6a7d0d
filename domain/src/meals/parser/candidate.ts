import type { LoggableFood } from '../loggable-food';
import type { Amount } from './amounts';
import type { Phrase } from './phrase';
import type { TextSpan } from './tokenize';

/** A part of the text that names one food. The span includes its amount. */
export interface MealEntry extends TextSpan {
  /** The words that name the food, as typed. */
  foodText: string;
  amount: Amount;
}

/** An entry with its matched food, before the rules that relate it to adjacent entries. */
export interface Candidate {
  entry: MealEntry;
  food?: LoggableFood;
  /** The keys of the words that name the food. */
  keys: string[];
  isApproximate: boolean;
  connector: Phrase['connector'];
  /** True for a negated food that could not be subtracted from the food before it. */
  isUnapplied?: boolean;
}

export function hasStatedAmount({ entry: { amount } }: Candidate): boolean {
  return (amount.quantity ?? amount.unit ?? amount.kcal) !== undefined;
}
