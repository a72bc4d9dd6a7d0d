import type { Food } from '../foods/food';
import { FOOD_UNITS, getUnitLabel, type FoodUnit } from '../foods/units';
import type { Locale } from '../i18n/locale';

const UNIT_SYMBOLS = { g: 'g', kg: 'kg', oz: 'oz', lb: 'lb', ml: 'ml', l: 'L', flOz: 'fl oz' };

/** A unit of fixed weight or volume, which applies to any food. */
export type StandardUnit = keyof typeof UNIT_SYMBOLS;
export type MealUnit = FoodUnit | StandardUnit;

export const MEAL_UNITS = [...FOOD_UNITS, ...(Object.keys(UNIT_SYMBOLS) as StandardUnit[])];

const UNIT_GRAMS: Partial<Record<MealUnit, number>> = { g: 1, kg: 1000, oz: 28.3495, lb: 453.592 };

// prettier-ignore
const UNIT_MILLILITERS: Partial<Record<MealUnit, number>> = {
  ml: 1, l: 1000, flOz: 29.5735, cup: 240, glass: 240, tbsp: 15, tsp: 5,
  ladle: 120, bowl: 360, plate: 360, scoop: 120, handful: 80, shot: 44,
};
const DRINK_MILLILITERS: Partial<Record<MealUnit, number>> = { can: 355, bottle: 500 };

/** The measures that give a food's density, most reliable first. */
const DENSITY_UNITS = ['cup', 'glass', 'tbsp', 'tsp', 'ladle'] as const;
const DRINK_GRAMS_PER_ML = 1;
const DEFAULT_SOLID_GRAMS_PER_ML = 0.6;
const MAX_DEFAULT_SLICE_GRAMS = 30;

export const SIZE_FACTORS = { small: 0.75, large: 1.25 };
export type PortionSize = keyof typeof SIZE_FACTORS;

type MeasuredFood = Pick<Food, 'measures' | 'serving' | 'group'>;

export function isStandardUnit(unit: string): unit is StandardUnit {
  return unit in UNIT_SYMBOLS;
}

export function isLiquid({ group }: Pick<Food, 'group'>): boolean {
  return group === 'drink' || group === 'milk' || group === 'alcohol';
}

/** A unit from a newer release has no label here, so it shows as its identifier. */
export function getMealUnitLabel(unit: MealUnit, qty: number, locale: Locale): string {
  if (isStandardUnit(unit)) return UNIT_SYMBOLS[unit];
  return FOOD_UNITS.includes(unit) ? getUnitLabel(unit, qty, locale) : unit;
}

export function findMeasureGrams(food: MeasuredFood, unit: MealUnit): number | undefined {
  return food.measures.find((measure) => measure.unit === unit)?.grams;
}

function findGramsPerMilliliter(food: MeasuredFood): number | undefined {
  // The cup or glass of a drink is a vessel of any size, such as a demitasse, so it gives no density.
  if (food.group === 'drink' || food.group === 'alcohol') return DRINK_GRAMS_PER_ML;
  for (const unit of DENSITY_UNITS) {
    const grams = findMeasureGrams(food, unit);
    if (grams !== undefined) return grams / (UNIT_MILLILITERS[unit] ?? 1);
  }
  return isLiquid(food) ? DRINK_GRAMS_PER_ML : undefined;
}

function estimateUnitGrams(food: MeasuredFood, unit: MealUnit): number {
  const { grams: servingGrams } = food.serving;
  if (unit === 'small' || unit === 'large')
    return (findMeasureGrams(food, 'piece') ?? servingGrams) * SIZE_FACTORS[unit];
  if (unit === 'slice' && !['dish', 'stew', 'dessert', 'sweetBread'].includes(food.group))
    return Math.min(food.measures[0].grams, MAX_DEFAULT_SLICE_GRAMS);

  const milliliters = UNIT_MILLILITERS[unit] ?? (isLiquid(food) ? DRINK_MILLILITERS[unit] : undefined);
  if (milliliters === undefined) return servingGrams;

  const density = findGramsPerMilliliter(food);
  if (unit !== 'plate' && unit !== 'bowl') return milliliters * (density ?? DEFAULT_SOLID_GRAMS_PER_ML);
  const dishGrams = findMeasureGrams(food, 'plate') ?? findMeasureGrams(food, 'bowl');
  return dishGrams ?? Math.max(milliliters * (density ?? 0), servingGrams);
}

/** Returns the weight of one `unit` of `food`. A unit that the food doesn't list is estimated from its volume. */
export function getUnitGrams(food: MeasuredFood, unit: MealUnit): number {
  return UNIT_GRAMS[unit] ?? findMeasureGrams(food, unit) ?? estimateUnitGrams(food, unit);
}
