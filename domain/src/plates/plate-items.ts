import { difference, uniq, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { findFood } from '../foods/foods';
import { buildCaloriesItem, buildMealItem, convertGramsToQuantity } from '../meals/items';
import { mealItemSchema, type MealItem } from '../meals/records';
import type { DetectedFood } from './analyze-plate-method';

const MAX_PLATE_ITEM_COUNT = 5;
const MAX_ALTERNATIVE_COUNT = 5;

/** Each alternative has its usual serving. */
export const plateItemSchema = z.object({ item: mealItemSchema, alternatives: z.array(mealItemSchema) });
export type PlateItem = z.infer<typeof plateItemSchema>;

function buildDetectedItem({ foodId = '', food: name, grams, kcal }: DetectedFood): MealItem {
  const food = findFood(foodId);
  if (!food) return { ...buildCaloriesItem(kcal, name), grams, isEstimate: true };

  const { unit } = food.serving;
  return buildMealItem(food, { qty: convertGramsToQuantity(food, grams, unit), unit });
}

/**
 * Gives the foods that an AI service detected the table's names and figures. No food appears twice in the result,
 * as an item or as an alternative. Throws if a portion exceeds the limits of a meal item.
 */
export function resolvePlateItems(detectedFoods: readonly DetectedFood[]): PlateItem[] {
  const candidates = detectedFoods.map((detected) => ({ ...detected, item: buildDetectedItem(detected) }));
  const selection = uniqBy(candidates, ({ item }) => item.name.en).slice(0, MAX_PLATE_ITEM_COUNT);
  const usedFoodIds = selection.flatMap(({ item }) => item.foodId ?? []);

  return selection.map(({ item, alternativeFoodIds }) => {
    const foods = difference(uniq(alternativeFoodIds), usedFoodIds)
      .flatMap((foodId) => findFood(foodId) ?? [])
      .slice(0, MAX_ALTERNATIVE_COUNT);
    usedFoodIds.push(...foods.map((food) => food.id));
    return plateItemSchema.parse({ item, alternatives: foods.map((food) => buildMealItem(food)) });
  });
}

/** Returns the detected item and alternatives that include the food of `item`, or an empty list. */
export function findFoodChoices(plateItems: readonly PlateItem[], item: MealItem): MealItem[] {
  const choiceLists = plateItems.map((plateItem) => [plateItem.item, ...plateItem.alternatives]);
  return choiceLists.find((choices) => choices.some((choice) => choice.name.en === item.name.en)) ?? [];
}
