import type { Food } from '../foods/food';
import { findFood } from '../foods/foods';
import type { Locale } from '../i18n/locale';
import { parseMeal } from '../meals/parser/parse-meal';
import type { MealItem } from '../meals/records';
import { getUnitGrams, MEAL_UNITS } from '../meals/units';
import type { ProposedItem } from './plan-meals-method';
import { findServableItem } from './portions';

/** Finds the food of the table that the whole of `name` means. */
function findFoodByName(name: string, locale: Locale): Food | undefined {
  const { recognized, unrecognized, excluded } = parseMeal(name, locale);
  const [entry] = recognized;
  const isExact = recognized.length + unrecognized.length + excluded.length === 1 && entry?.doubt !== 'food';
  return isExact ? findFood(entry?.item.foodId ?? '') : undefined;
}

/** Gives an item from the AI service the table's figures and a servable portion, or marks it as an estimate. */
export function resolveProposedItem(
  proposed: ProposedItem,
  locale: Locale,
  dailyTargetKcal: number,
): MealItem {
  const { food: name, qty, kcal, grams, proteinG = 0, carbsG = 0, fatG = 0 } = proposed;
  const unit = MEAL_UNITS.find((knownUnit) => knownUnit === proposed.unit);
  const food = findFood(proposed.foodId ?? '') ?? findFoodByName(name, locale);
  if (!food) {
    const portion = unit ? { qty, unit } : { qty: 1, unit: 'serving' as const };
    return {
      name: { es: name, en: name },
      ...portion,
      grams: grams ?? 0,
      kcal,
      proteinG,
      carbsG,
      fatG,
      tags: [],
      isEstimate: true,
    };
  }

  const parseGrams = (): number | undefined =>
    parseMeal(`${qty} ${proposed.unit} ${food.name[locale]}`, locale).recognized[0]?.item.grams;
  const proposedGrams = unit ? qty * getUnitGrams(food, unit) : (grams ?? parseGrams() ?? food.serving.grams);
  return findServableItem(food, proposedGrams, dailyTargetKcal);
}
