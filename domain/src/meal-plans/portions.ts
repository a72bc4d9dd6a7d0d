import { minBy } from 'es-toolkit/array';
import type { Food, FoodGroup } from '../foods/food';
import type { FoodUnit } from '../foods/units';
import { buildMealItem } from '../meals/items';
import type { MealItem } from '../meals/records';

/** Above this daily target, the largest portions grow in proportion. */
const MAX_ORDINARY_TARGET_KCAL = 3400;

interface PortionLimits {
  minServings: number;
  maxServings: number;
  maxGrams: number;
}

const DEFAULT_LIMITS: PortionLimits = { minServings: 0.33, maxServings: 2, maxGrams: 500 };
const ONE_SERVING = { minServings: 1, maxServings: 1 };

const GROUP_LIMITS: Partial<Record<FoodGroup, Partial<PortionLimits>>> = {
  meat: { minServings: 0.5, maxGrams: 250 },
  seafood: { minServings: 0.5, maxGrams: 260 },
  stew: { minServings: 0.5, maxGrams: 450 },
  dish: { minServings: 0.5 },
  starch: { maxGrams: 400 },
  legume: { minServings: 0.5, maxServings: 2.5, maxGrams: 350 },
  vegetable: { minServings: 1, maxServings: 1.5, maxGrams: 300 },
  fruit: { minServings: 0.5, maxGrams: 330 },
  soup: { minServings: 0.5, maxServings: 1 },
  milk: { minServings: 0.5, maxServings: 1.5 },
  nuts: { maxServings: 1.5 },
  fat: { maxGrams: 120 },
  condiment: { maxServings: 1 },
  dessert: { maxServings: 1 },
  sweetBread: { maxServings: 1 },
  snack: { maxServings: 1 },
  drink: ONE_SERVING,
  alcohol: ONE_SERVING,
};

const COUNTED_UNITS: readonly FoodUnit[] = [
  'piece',
  'small',
  'large',
  'slice',
  'tbsp',
  'tsp',
  'container',
  'bottle',
  'packet',
  'bag',
];
/** A piece with this much energy, such as a torta, is also served by halves. */
const MIN_HALVED_PIECE_KCAL = 380;
const MIN_QUARTERED_UNIT_KCAL = 150;

function getQuantityStep({ serving, group }: Food): number {
  const unitKcal = serving.kcal / serving.quantity;
  if (serving.quantity < 1 && (serving.unit === 'cup' || group === 'fat')) return 0.25;
  if (COUNTED_UNITS.includes(serving.unit))
    return serving.quantity < 1 || unitKcal >= MIN_HALVED_PIECE_KCAL ? 0.5 : 1;
  return ['cup', 'serving'].includes(serving.unit) && unitKcal >= MIN_QUARTERED_UNIT_KCAL ? 0.25 : 0.5;
}

/** Lists the portions of `food` that one can serve at a meal, smallest first. The usual serving is among them. */
export function listServableItems(food: Food, dailyTargetKcal: number): MealItem[] {
  const { minServings, maxServings, maxGrams } = { ...DEFAULT_LIMITS, ...GROUP_LIMITS[food.group] };
  const { quantity, unit, grams } = food.serving;
  const scale = Math.max(dailyTargetKcal / MAX_ORDINARY_TARGET_KCAL, 1);
  const maxQuantity = quantity * Math.max(Math.min(maxServings, maxGrams / grams) * scale, 1);
  const step = getQuantityStep(food);
  const minQuantity = quantity - Math.floor((quantity * (1 - minServings)) / step) * step;

  const items: MealItem[] = [];
  for (let qty = minQuantity; qty <= maxQuantity; qty += step) items.push(buildMealItem(food, { qty, unit }));
  return items;
}

/** Returns the servable portion of `food` that is closest to `grams`. */
export function findServableItem(food: Food, grams: number, dailyTargetKcal: number): MealItem {
  const items = listServableItems(food, dailyTargetKcal);
  return minBy(items, (item) => Math.abs(item.grams - grams)) ?? buildMealItem(food);
}
