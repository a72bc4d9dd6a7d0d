import { sumBy } from 'es-toolkit/math';
import { findFood } from '../../foods/foods';
import { getNutrients, scaleNutrients, sumNutrients } from '../../foods/nutrients';
import type { LoggableFood } from '../loggable-food';

/** Composes the drink `drinkId` without its sugar. Returns undefined unless it has a recipe with sugar. */
export function composeUnsweetenedDrink(drinkId: string): LoggableFood | undefined {
  const drink = findFood(drinkId);
  if (drink?.group !== 'drink' || drink.source.kind !== 'recipe') return undefined;
  const ingredients = drink.source.ingredients.filter(({ foodId }) => foodId !== 'sugar');
  if (ingredients.length === drink.source.ingredients.length) return undefined;

  const nutrients = sumNutrients(
    ingredients.flatMap(({ foodId, grams }) => {
      const food = findFood(foodId);
      return food ? getNutrients(food, grams) : [];
    }),
  );
  const per100g = scaleNutrients(nutrients, 100 / sumBy(ingredients, ({ grams }) => grams));
  return {
    ...drink,
    id: `unsweetened+${drink.id}`,
    name: { es: `${drink.name.es} sin azúcar`, en: `${drink.name.en}, no sugar` },
    per100g,
    serving: { ...drink.serving, kcal: (per100g.kcal * drink.serving.grams) / 100 },
    isComposed: true,
  };
}
