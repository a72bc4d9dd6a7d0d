import { findMeasureGrams } from '../units';
import type { Candidate } from './candidate';
import { MIN_BARE_WEIGHT } from './phrase';

/** Restores the unit that "1 taza de piña y 1/2 de yogurt" leaves out. */
export function restoreElidedUnit(
  candidate: Candidate,
  previous: Candidate | undefined,
  text: string,
): Candidate {
  const { food, entry } = candidate;
  const { quantity } = entry.amount;
  const unit = previous?.entry.amount.unit;
  if (!food || !unit || entry.amount.unit || quantity === undefined) return candidate;
  if (!/\bde\s+$/i.test(text.slice(entry.start, entry.end - entry.foodText.length))) return candidate;

  // "Un cuarto de aguacate" is a fraction of one piece, and "2 de azúcar" counts teaspoons.
  const hasOwnUnit = (quantity < 1 && food.serving.unit === 'piece') || food.serving.unit === 'tsp';
  if (hasOwnUnit || quantity >= MIN_BARE_WEIGHT || findMeasureGrams(food, unit) === undefined)
    return candidate;
  return { ...candidate, entry: { ...entry, amount: { ...entry.amount, unit } } };
}
