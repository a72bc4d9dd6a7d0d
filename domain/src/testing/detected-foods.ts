import { findFood } from '../foods/foods';

/** What an AI service returns for the usual serving of a food of the table. */
export function buildDetectedFood(foodId, fields = {}) {
  const { name, serving } = findFood(foodId);
  return {
    foodId,
    food: name.en,
    grams: serving.grams,
    kcal: serving.kcal,
    alternativeFoodIds: [],
    ...fields,
  };
}
