import { roundToDecimals } from '../input/numbers';
import type { MealItem } from './records';
import { isStandardUnit, type MealUnit } from './units';

export type Portion = Pick<MealItem, 'qty' | 'unit'>;

const FRACTION_GLYPHS = Object.entries({
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
});
const TOLERANCE = 0.01;

const STANDARD_STEPS = { g: 10, kg: 0.1, oz: 1, lb: 0.25, ml: 50, l: 0.25, flOz: 2 };
const HALF_STEP_UNITS: readonly MealUnit[] = ['cup', 'glass', 'plate', 'bowl', 'serving', 'scoop'];
const MIN_HOUSEHOLD_QUANTITY = 0.25;

/** Formats a household quantity as a fraction where one fits ("1½"), and any other as a decimal. */
export function formatQuantity({ qty, unit }: Portion): string {
  const wholePart = Math.floor(qty);
  const glyph = FRACTION_GLYPHS.find(([, value]) => Math.abs(qty - wholePart - value) < TOLERANCE)?.[0];
  if (glyph === undefined || isStandardUnit(unit)) return String(roundToDecimals(qty, 2));
  return wholePart === 0 ? glyph : `${wholePart}${glyph}`;
}

export function getMinStepQuantity(unit: MealUnit): number {
  return isStandardUnit(unit) ? STANDARD_STEPS[unit] : MIN_HOUSEHOLD_QUANTITY;
}

function getStep({ qty, unit }: Portion): number {
  if (isStandardUnit(unit)) return STANDARD_STEPS[unit];
  if (qty < 0.5) return MIN_HOUSEHOLD_QUANTITY;
  return qty < 1 || HALF_STEP_UNITS.includes(unit) ? 0.5 : 1;
}

/** Returns the next quantity that a stepper offers: ¼, ½, 1, 2 pieces, or multiples of 10 g. */
export function stepQuantity({ qty, unit }: Portion, direction: 'up' | 'down'): number {
  const offsetQty = direction === 'up' ? qty + TOLERANCE : qty - TOLERANCE;
  const step = getStep({ qty: offsetQty, unit });
  const stepCount = direction === 'up' ? Math.ceil(offsetQty / step) : Math.floor(offsetQty / step);
  return roundToDecimals(Math.max(stepCount, 1) * step, 2);
}

/** Rounds to a positive quantity that can be served: quarters of a household unit, or whole grams. */
export function roundQuantity({ qty, unit }: Portion): number {
  if (isStandardUnit(unit)) return Math.max(roundToDecimals(qty, qty < 20 ? 1 : 0), 0.1);
  return Math.max(Math.round(qty / MIN_HOUSEHOLD_QUANTITY), 1) * MIN_HOUSEHOLD_QUANTITY;
}
