import type { Food, FoodGroup, Nutrients } from '@triada/domain/foods/food';
import { findFood, getIngredientFoods } from '@triada/domain/foods/foods';
import { getNutrients } from '@triada/domain/foods/nutrients';
import { sumBy } from 'es-toolkit';

const ROLE_GROUPS = {
  /** A meal has one of these at most. */
  main: ['meat', 'seafood', 'egg', 'plantProtein', 'stew', 'dish'],
  /** A meal can be built around one of these. */
  base: ['curedMeat', 'soup', 'legume', 'starch', 'bread', 'cereal', 'yogurt', 'sweetBread', 'cheese'],
  protein: ['legume', 'yogurt', 'milk', 'supplement'],
  starch: ['dish', 'starch', 'tortilla', 'bread', 'cereal', 'sweetBread'],
  sweet: ['cereal', 'yogurt', 'sweetBread', 'milk', 'fruit', 'nuts', 'supplement', 'dessert'],
  savory: [
    'meat',
    'seafood',
    'egg',
    'plantProtein',
    'stew',
    'dish',
    'curedMeat',
    'soup',
    'legume',
    'starch',
    'tortilla',
    'vegetable',
  ],
  treat: ['sweetBread', 'dessert', 'snack'],
} satisfies Record<string, FoodGroup[]>;

type FoodRole = keyof typeof ROLE_GROUPS;

const MIN_STARCHY_DISH_CARBS_G = 24;
const MIN_DISH_PROTEIN_G = 7;
const MIN_DRY_CEREAL_KCAL_PER_100G = 300;
const MIN_SUGARY_DRINK_CARBS_G = 20;
const MIN_NUTRITIOUS_DRINK_PROTEIN_G = 4;

export function hasRole(food: Food, role: FoodRole): boolean {
  const groups: FoodGroup[] = ROLE_GROUPS[role];
  return groups.includes(food.group);
}

export function includesRole(foods: readonly Food[], ...roles: FoodRole[]): boolean {
  return foods.some((food) => roles.some((role) => hasRole(food, role)));
}

export function getServingNutrients(food: Food): Nutrients {
  return getNutrients(food, food.serving.grams);
}

/** A dish with little carbohydrate, such as a caldo or a chicken salad, is eaten with tortillas or bread. */
export function providesStarch(food: Food): boolean {
  if (food.group !== 'dish') return hasRole(food, 'starch');
  return (
    getServingNutrients(food).carbsG >= MIN_STARCHY_DISH_CARBS_G ||
    getIngredientFoods(food).some(({ group }) => group === 'tortilla' || group === 'bread')
  );
}

/** True for avocado toast, which needs an egg to be a meal. */
export function isLowProteinDish(food: Food): boolean {
  return food.group === 'dish' && getServingNutrients(food).proteinG < MIN_DISH_PROTEIN_G;
}

export function isDryCereal(food: Food): boolean {
  return (
    food.group === 'cereal' &&
    food.serving.unit === 'cup' &&
    food.per100g.kcal >= MIN_DRY_CEREAL_KCAL_PER_100G
  );
}

export function isTreat(food: Food): boolean {
  const { carbsG, proteinG } = getServingNutrients(food);
  return (
    hasRole(food, 'treat') ||
    (food.group === 'drink' &&
      carbsG >= MIN_SUGARY_DRINK_CARBS_G &&
      proteinG < MIN_NUTRITIOUS_DRINK_PROTEIN_G)
  );
}

/** Counts the vegetables of a recipe too, so that a caldo needs no side of them. */
export function getServingVegetableGrams({ group, source, serving }: Food): number {
  if (group === 'vegetable' || group === 'soup') return Infinity;
  if (source.kind !== 'recipe') return 0;
  const vegetables = source.ingredients.filter(({ foodId }) => findFood(foodId)?.group === 'vegetable');
  return (
    (serving.grams * sumBy(vegetables, ({ grams }) => grams)) /
    sumBy(source.ingredients, ({ grams }) => grams)
  );
}
