import { roundToDecimals } from '../../input/numbers';
import { getServingPortion } from '../items';
import type { LoggableFood } from '../loggable-food';
import type { Portion } from '../quantities';
import {
  findMeasureGrams,
  getUnitGrams,
  isLiquid,
  isStandardUnit,
  SIZE_FACTORS,
  type MealUnit,
  type PortionSize,
} from '../units';
import type { Amount } from './amounts';
import { MIN_BARE_WEIGHT } from './phrase';
import { hasRole, type Term } from './terms';
import { ELIDED_NOUN_KEYS } from './words/variety-words';

/** A serving in one of these units is not one countable thing, as a slice or a can is. */
const BULK_UNITS: readonly MealUnit[] = ['cup', 'ladle', 'tbsp', 'tsp', 'handful', 'serving'];
const MAX_SERVING_COUNT = 4;
const MAX_COUNTED_GRAMS = 400;
const MAX_CHIP_GRAMS = 5;
const SLICES_PER_PIZZA = 8;
/** FNDDS weighs a personal cheese pizza at 175 g, and a slice at 86 g. */
const SLICES_PER_PERSONAL_PIZZA = 2;
const SLICES_PER_MELON = 8;
const SERVINGS_PER_CHICKEN = 6;
const MILLILITERS_PER_CAGUAMA = 940;

/** Returns the portion that a food's name states by itself: "personal pizza", "caguama". */
function findNamedSize(words: readonly Term[]): Portion | undefined {
  const hasWord = (pattern: RegExp): boolean => words.some((word) => pattern.test(word.text));
  if (hasWord(/^caguama/)) return { qty: MILLILITERS_PER_CAGUAMA, unit: 'ml' };
  const isPersonalPizza = hasWord(/^pizza/) && hasWord(/^(personal|individual)/);
  return isPersonalPizza ? { qty: SLICES_PER_PERSONAL_PIZZA, unit: 'slice' } : undefined;
}

/** Converts a share of something that is served in parts, as in "media pizza" or "un cuarto de pollo". */
export function convertWholeAmount(amount: Amount, words: readonly Term[]): Amount {
  const { quantity = 1, unit } = amount;
  const isWhole = words.some((word) => /^(whole|entire|enter[oa]|complet[oa])$/.test(word.text));
  const namedSize = unit === undefined ? findNamedSize(words) : undefined;
  if (namedSize) return { ...amount, quantity: quantity * namedSize.qty, unit: namedSize.unit };
  if (unit !== undefined || (quantity >= 1 && !isWhole)) return amount;

  const nouns = words.filter((word) => hasRole(word, 'content')).map((word) => word.text);
  if (nouns.includes('pizza') && !nouns.includes('wheat'))
    return { ...amount, quantity: quantity * SLICES_PER_PIZZA, unit: 'slice' };
  if (['melon', 'cantaloupe'].includes(nouns.join(' ')))
    return { ...amount, quantity: quantity * SLICES_PER_MELON, unit: 'slice' };
  const isChicken = ['pollo', 'chicken'].includes(nouns.join(' '));
  return isChicken ? { ...amount, quantity: quantity * SERVINGS_PER_CHICKEN, unit: 'serving' } : amount;
}

/** True for "quesadilla de pollo", which is one piece although the usual serving has more. */
export function isSinglePiece({ group, serving }: LoggableFood, words: readonly Term[]): boolean {
  const hasSingularNoun = words.some(({ key, text }) => ELIDED_NOUN_KEYS.has(key) && !text.endsWith('s'));
  return group === 'dish' && serving.unit === 'piece' && serving.quantity > 1 && hasSingularNoun;
}

/** Resolves a number without a unit. Returns undefined for "10 moras" if the weight of one is unknown. */
function resolveCount(food: LoggableFood, count: number): Portion | undefined {
  const { unit: servingUnit, quantity: servingQuantity } = food.serving;
  const hasPieces = servingUnit !== 'large' && findMeasureGrams(food, 'piece') !== undefined;
  const unit = hasPieces ? 'piece' : servingUnit;

  if (count >= MIN_BARE_WEIGHT && count * getUnitGrams(food, unit) > MAX_COUNTED_GRAMS)
    return resolveMeasure(food, count, isLiquid(food) ? 'ml' : 'g');
  if (!BULK_UNITS.includes(unit) || isLiquid(food)) return { qty: count, unit };
  // "2 de azúcar" counts spoons.
  if (unit === 'tsp') return { qty: count, unit };
  return count <= MAX_SERVING_COUNT ? { qty: count * servingQuantity, unit } : undefined;
}

/** True if `count` is a number of servings of a food with tiny pieces, as in "a fries" and "2 large fries". */
function isServingCount(food: LoggableFood, count: number, size: PortionSize | undefined): boolean {
  const hasTinyPieces = (findMeasureGrams(food, 'piece') ?? Infinity) <= MAX_CHIP_GRAMS;
  return food.serving.unit === 'serving' && hasTinyPieces && count <= (size ? MAX_SERVING_COUNT : 1);
}

function resolveMeasure(food: LoggableFood, qty: number, unit: MealUnit): Portion | undefined {
  if (food.isWeightUnknown) return isStandardUnit(unit) ? undefined : { qty, unit: 'serving' };
  if (unit === 'oz' && isLiquid(food)) return { qty, unit: 'flOz' };
  if (unit !== 'piece') return { qty, unit };
  // A piece of pizza is a slice.
  return food.serving.unit === 'slice' ? { qty, unit: 'slice' } : resolveCount(food, qty);
}

function applySize(food: LoggableFood, { qty, unit }: Portion, size: PortionSize): Portion {
  if (isStandardUnit(unit)) return { qty, unit };
  const isPiece = unit === 'piece' || unit === 'large' || unit === 'small';
  const hasSizedServing = unit === 'serving' && findMeasureGrams(food, size) !== undefined;
  return isPiece || hasSizedServing ? { qty, unit: size } : { qty: qty * SIZE_FACTORS[size], unit };
}

/** Converts an amount into a portion of `food`. Returns undefined if the amount doesn't apply to that food. */
export function resolvePortion(
  food: LoggableFood,
  { quantity, unit, size, isSmall }: Amount,
): Portion | undefined {
  let portion: Portion | undefined = getServingPortion(food);
  if (unit !== undefined) portion = resolveMeasure(food, quantity ?? 1, unit);
  else if (quantity !== undefined)
    portion = isServingCount(food, quantity, size)
      ? { qty: quantity, unit: 'serving' }
      : resolveCount(food, quantity);
  else if (isSmall) portion.qty /= 2;
  if (!portion) return undefined;

  const sizedPortion = size ? applySize(food, portion, size) : portion;
  return { ...sizedPortion, qty: roundToDecimals(sizedPortion.qty, 3) };
}
