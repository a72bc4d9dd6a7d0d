import type { Nutrients } from '../foods/food';
import { getNutrients, scaleNutrients } from '../foods/nutrients';
import { roundToDecimals } from '../input/numbers';
import type { LoggableFood } from './loggable-food';
import { roundQuantity, type Portion } from './quantities';
import { mealItemSchema, type MealItem } from './records';
import { findMeasureGrams, getUnitGrams, isLiquid, isStandardUnit, type MealUnit } from './units';

const FIGURE_DECIMAL_COUNT = 2;
const CALORIES_ONLY_NAME = { es: 'Calorías', en: 'Calories' };

const itemFiguresSchema = mealItemSchema
  .pick({ qty: true, grams: true, kcal: true, proteinG: true, carbsG: true, fatG: true })
  .loose();

function roundFigures(grams: number, nutrients: Nutrients): Nutrients & { grams: number } {
  return {
    grams: roundToDecimals(grams, FIGURE_DECIMAL_COUNT),
    kcal: roundToDecimals(nutrients.kcal, FIGURE_DECIMAL_COUNT),
    proteinG: roundToDecimals(nutrients.proteinG, FIGURE_DECIMAL_COUNT),
    carbsG: roundToDecimals(nutrients.carbsG, FIGURE_DECIMAL_COUNT),
    fatG: roundToDecimals(nutrients.fatG, FIGURE_DECIMAL_COUNT),
  };
}

export function getServingPortion({ serving }: LoggableFood): Portion {
  return { qty: serving.quantity, unit: serving.unit };
}

export function buildMealItem(
  food: LoggableFood,
  { qty, unit }: Portion = getServingPortion(food),
): MealItem {
  const grams = qty * getUnitGrams(food, unit);
  return {
    foodId: food.id,
    name: food.name,
    qty,
    unit,
    ...roundFigures(food.isWeightUnknown ? 0 : grams, getNutrients(food, grams)),
    tags: food.tags,
    isEstimate: food.isComposed ?? false,
  };
}

/** Builds an item of which only the energy is known. */
export function buildCaloriesItem(kcal: number, name = ''): MealItem {
  return {
    name: name === '' ? CALORIES_ONLY_NAME : { es: name, en: name },
    qty: 1,
    unit: 'serving',
    ...roundFigures(0, { kcal, proteinG: 0, carbsG: 0, fatG: 0 }),
    tags: [],
    isEstimate: false,
  };
}

/** Scales the item's own figures to `qty`, so it works without the food table. */
export function resizeItem(item: MealItem, qty: number): MealItem {
  const factor = qty / item.qty;
  return { ...item, qty, ...roundFigures(item.grams * factor, scaleNutrients(item, factor)) };
}

export function isItemWithinLimits(item: MealItem): boolean {
  return itemFiguresSchema.safeParse(item).success;
}

/** Lists the units that suit `food`: its household measures, then weight or volume. */
export function listFoodUnits(food: LoggableFood): MealUnit[] {
  const householdUnits = food.measures.map((measure) => measure.unit);
  if (food.isWeightUnknown) return householdUnits;
  return isLiquid(food) ? [...householdUnits, 'ml', 'flOz'] : [...householdUnits, 'g', 'oz'];
}

/** Returns the quantity of `unit` that is closest to `grams` and can be served. */
export function convertGramsToQuantity(food: LoggableFood, grams: number, unit: MealUnit): number {
  return roundQuantity({ qty: grams / getUnitGrams(food, unit), unit });
}

/** Builds an item of `food` with the same portion as `item`, or the usual serving if the unit doesn't apply. */
export function replaceItemFood(item: MealItem, food: LoggableFood): MealItem {
  const unit = item.unit === 'large' && food.serving.unit !== 'large' ? 'piece' : item.unit;
  const isUnitValid = isStandardUnit(unit)
    ? !food.isWeightUnknown
    : findMeasureGrams(food, unit) !== undefined;
  return buildMealItem(food, isUnitValid ? { qty: item.qty, unit } : undefined);
}
