import { sumBy } from 'es-toolkit/math';
import { findFood } from '../../foods/foods';
import { getNutrients, scaleNutrients, sumNutrients } from '../../foods/nutrients';
import type { LoggableFood, WeighedFood } from '../loggable-food';
import { MAX_FOOD_ID_LENGTH, MAX_FOOD_NAME_LENGTH } from '../records';

function truncateName(name: string): string {
  return name.length > MAX_FOOD_NAME_LENGTH ? `${name.slice(0, MAX_FOOD_NAME_LENGTH - 1)}…` : name;
}

export function sumGrams(ingredients: readonly WeighedFood[]): number {
  return sumBy(ingredients, ({ grams }) => grams);
}

/** Returns the direct ingredients of `grams` of `food`. A food from a USDA row has none. */
export function listIngredients({ food, grams }: WeighedFood): WeighedFood[] {
  const source = findFood(food.id)?.source;
  const recipe = source?.kind === 'recipe' ? source.ingredients : [];
  const ingredients =
    food.ingredients ??
    recipe.flatMap((ingredient) => {
      const ingredientFood = findFood(ingredient.foodId);
      return ingredientFood ? { food: ingredientFood, grams: ingredient.grams } : [];
    });
  const scale = grams / sumGrams(ingredients);
  return ingredients.map((ingredient) => ({ ...ingredient, grams: ingredient.grams * scale }));
}

/** Composes a variant of `base` whose usual serving consists of `ingredients`. */
export function composeVariant(
  base: LoggableFood,
  { id, name }: Pick<LoggableFood, 'id' | 'name'>,
  ingredients: WeighedFood[],
): LoggableFood {
  const grams = sumGrams(ingredients);
  const scale = grams / base.serving.grams;
  const nutrients = sumNutrients(ingredients.map((part) => getNutrients(part.food, part.grams)));
  return {
    ...base,
    // Each filling or negation lengthens the id and the names, which a record limits.
    id: id.slice(0, MAX_FOOD_ID_LENGTH),
    name: { es: truncateName(name.es), en: truncateName(name.en) },
    baseId: base.baseId ?? base.id,
    per100g: scaleNutrients(nutrients, 100 / grams),
    measures: base.measures.map((measure) => ({
      ...measure,
      grams: measure.grams * scale,
    })) as LoggableFood['measures'],
    serving: { ...base.serving, grams, kcal: nutrients.kcal },
    tags: [...new Set([...base.tags, ...ingredients.flatMap(({ food }) => food.tags)])],
    ingredients,
    isComposed: true,
  };
}
