import { findFood } from '../../foods/foods';
import type { LoggableFood, WeighedFood } from '../loggable-food';
import { isLiquid } from '../units';
import type { Candidate } from './candidate';
import { createIngredientMatcher, type IngredientMatcher } from './dish-ingredients';
import { composeVariant, listIngredients, sumGrams } from './recipes';

/** Black coffee and diet soda have nothing to subtract. */
const MAX_NEGLIGIBLE_KCAL = 10;

/** Foods without a recipe for which the table has the same food without one ingredient. */
export const PLAIN_VARIANTS: [foodId: string, ingredientId: string, variantId: string][] = [
  ['cheeseburger', 'cheddar-cheese', 'hamburger'],
  ['cheese-omelet', 'cheddar-cheese', 'omelet'],
  ['ham-and-cheese-sandwich', 'cheddar-cheese', 'ham-sandwich'],
  ['turkey-and-cheese-sandwich', 'cheddar-cheese', 'turkey-sandwich'],
  ['cola', 'sugar', 'diet-soda'],
  ['sweet-tea', 'sugar', 'iced-tea'],
  ['flavored-latte', 'sugar', 'latte'],
  ['lemonade', 'sugar', 'agua-de-limon-sin-azucar'],
  ['energy-drink', 'sugar', 'sugar-free-energy-drink'],
];

function findPlainVariant(food: LoggableFood, isNegated: IngredientMatcher): LoggableFood | undefined {
  const variant = PLAIN_VARIANTS.find(([foodId]) => foodId === food.id);
  if (!variant) return undefined;
  const [, ingredientId, variantId] = variant;
  const ingredient = findFood(ingredientId);
  return ingredient && isNegated(ingredient) ? findFood(variantId) : undefined;
}

/** A burger's USDA row has no recipe, so one bun is subtracted as an ingredient of negative weight. */
function subtractBun(part: WeighedFood, isNegated: IngredientMatcher): WeighedFood[] | undefined {
  const bun = findFood('hamburger-bun');
  if (!bun || !part.food.id.endsWith('burger') || !isNegated(bun)) return undefined;
  return [part, { food: bun, grams: -bun.serving.grams }];
}

/** Returns what remains of `part` without the negated ingredient, or undefined if it has none at any depth. */
function removeIngredient(part: WeighedFood, isNegated: IngredientMatcher): WeighedFood[] | undefined {
  const ingredients = listIngredients(part);
  if (ingredients.length === 0) return subtractBun(part, isNegated);
  const remainders = ingredients.map((ingredient) =>
    isNegated(ingredient.food) ? [] : removeIngredient(ingredient, isNegated),
  );
  if (remainders.every((remainder) => remainder === undefined)) return undefined;
  return ingredients.flatMap((ingredient, index) => remainders[index] ?? ingredient);
}

function subtractFood(
  food: LoggableFood,
  negatedFood: LoggableFood,
  foodText: string,
): LoggableFood | undefined {
  const isNegated = createIngredientMatcher(negatedFood, foodText);
  const ingredients = removeIngredient({ food, grams: food.serving.grams }, isNegated);
  if (!ingredients?.length) return findPlainVariant(food, isNegated);

  // A drink keeps its volume.
  const water = findFood('water');
  if (water && isLiquid(food))
    ingredients.push({ food: water, grams: food.serving.grams - sumGrams(ingredients) });
  const name = {
    es: `${food.name.es} sin ${negatedFood.name.es.toLowerCase()}`,
    en: `${food.name.en}, no ${negatedFood.name.en.toLowerCase()}`,
  };
  return composeVariant(food, { id: `${food.id}+no-${negatedFood.id}`, name }, ingredients);
}

/** Subtracts each negated food from the food before it, or marks the negation as unapplied. */
export function applyNegations(candidates: readonly Candidate[]): Candidate[] {
  const result = candidates.map((candidate) => ({ ...candidate }));
  let target: Candidate | undefined;
  for (const candidate of result) {
    const { connector, food, entry } = candidate;
    if (connector !== 'negation') {
      // "Enchiladas con frijoles sin crema" negates an ingredient of the dish.
      if (connector !== 'with' || target?.food?.group !== 'dish') target = candidate;
      continue;
    }
    if (!target?.food || entry.amount.quantity !== undefined) continue;
    const variant = food && subtractFood(target.food, food, entry.foodText);
    if (variant) target.food = variant;
    else candidate.isUnapplied = target.food.serving.kcal > MAX_NEGLIGIBLE_KCAL;
  }
  return result;
}
