import type { Localized } from '../i18n/locale';
import type { Country } from '../profile/country';
import type { FoodUnit } from './units';

/**
 * What a food contains, or commonly contains. `lactose` implies `milk`, `wheat` implies `gluten`, and `beef`
 * and `pork` imply `redMeat`. `raw` marks raw or undercooked meat, seafood or egg.
 */
// prettier-ignore
export const FOOD_TAGS = [
  'milk', 'egg', 'fish', 'shellfish', 'peanut', 'treeNut', 'wheat', 'soy', 'sesame', 'lactose', 'gluten',
  'redMeat', 'beef', 'pork', 'poultry', 'gelatin', 'honey', 'alcohol', 'raw', 'highMercury', 'liver',
] as const;
export type FoodTag = (typeof FOOD_TAGS)[number];

/** The role of a food in a meal. Foods of one group can replace each other. */
export type FoodGroup =
  | 'meat' // Plain meat and poultry.
  | 'seafood'
  | 'egg'
  | 'plantProtein'
  | 'curedMeat'
  | 'stew' // A prepared main course that is served with sides: tinga, meat loaf.
  | 'dish' // A main course that includes its starch: tacos, pozole, a sandwich.
  | 'soup' // A first course.
  | 'legume'
  | 'starch' // Rice, pasta, potato and other starchy sides.
  | 'tortilla'
  | 'bread'
  | 'cereal' // Breakfast cereals, oatmeal and pancakes.
  | 'vegetable' // Vegetables and salads that are served as a side.
  | 'fruit'
  | 'milk'
  | 'yogurt'
  | 'cheese'
  | 'nuts'
  | 'fat'
  | 'condiment' // Sauces, sweeteners and garnishes.
  | 'sweetBread'
  | 'dessert'
  | 'snack'
  | 'drink'
  | 'alcohol'
  | 'supplement'
  | 'ingredient'; // Not eaten by itself: flour, lard, raw rice.

/** `lunch` is the midday meal, which in Mexico is the comida. */
export type FoodMeal = 'breakfast' | 'lunch' | 'dinner' | 'snack';

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface Measure {
  unit: FoodUnit;
  /** Edible weight of one unit. */
  grams: number;
}

export interface Ingredient {
  foodId: string;
  grams: number;
}

export type FoodSource =
  { kind: 'fndds' | 'sr28'; sourceId: string } | { kind: 'recipe'; ingredients: Ingredient[] };

export interface Food {
  /** Stored in meals and plans, so it never changes. */
  id: string;
  name: Localized;
  /** No name or alias belongs to two foods, in either language. */
  aliases: Localized<string[]>;
  per100g: Nutrients;
  /** The first measure is the unit of `serving`. */
  measures: [Measure, ...Measure[]];
  /** The usual serving. `grams` and `kcal` are totals for `quantity` units. */
  serving: { quantity: number; unit: FoodUnit; grams: number; kcal: number };
  group: FoodGroup;
  meals: FoodMeal[];
  /** 1 is a staple, 2 is common and 3 is occasional. */
  rank: number;
  /** Where the food is commonly eaten. */
  countries: Country[];
  tags: FoodTag[];
  source: FoodSource;
  /** True when the figures come from a recipe, or from the USDA row of a similar food. */
  isEstimate: boolean;
}
