import type { FoodGroup } from '../../foods/food';
import { findFood } from '../../foods/foods';
import { getNutrients, scaleNutrients, sumNutrients } from '../../foods/nutrients';
import type { FoodUnit } from '../../foods/units';
import type { Localized } from '../../i18n/locale';
import type { LoggableFood } from '../loggable-food';
import { stemWord } from './word-forms';

/** A dish that takes any filling, so the table can't list every variant. */
interface FilledDish {
  words: string[];
  name: Localized;
  unit: FoodUnit;
  /** Grams of each food of the table in one unit, without the filling. */
  baseGrams: Record<string, number>;
  maxFillingGrams: number;
  fillingGroups: readonly FoodGroup[];
}

// prettier-ignore
const SAVORY_GROUPS: readonly FoodGroup[] = [
  'meat', 'seafood', 'egg', 'plantProtein', 'curedMeat', 'stew', 'legume', 'starch', 'vegetable', 'cheese', 'nuts',
  'fat', 'snack',
];

const SAVORY = { unit: 'piece', fillingGroups: SAVORY_GROUPS } as const;
const DRINK = { unit: 'glass', fillingGroups: ['fruit', 'nuts', 'cereal', 'vegetable'] } as const;

export const FILLED_DISHES: readonly FilledDish[] = [
  {
    ...SAVORY,
    words: ['taco', 'taquito'],
    name: { es: 'Taco', en: 'taco' },
    baseGrams: { 'corn-tortilla': 30 },
    maxFillingGrams: 45,
  },
  {
    ...SAVORY,
    words: ['quesadilla'],
    name: { es: 'Quesadilla', en: 'quesadilla' },
    baseGrams: { 'corn-tortilla': 30, 'queso-fresco': 30 },
    maxFillingGrams: 30,
  },
  {
    ...SAVORY,
    words: ['tostada'],
    name: { es: 'Tostada', en: 'tostada' },
    baseGrams: { 'tostada-shell': 13, lettuce: 10 },
    maxFillingGrams: 55,
  },
  {
    ...SAVORY,
    words: ['sope'],
    name: { es: 'Sope', en: 'sope' },
    baseGrams: { sope: 116 },
    maxFillingGrams: 28,
    fillingGroups: ['meat', 'seafood', 'egg', 'curedMeat', 'stew', 'vegetable'],
  },
  {
    ...SAVORY,
    words: ['burrito', 'burro'],
    name: { es: 'Burrito', en: 'burrito' },
    baseGrams: { 'flour-tortilla': 70, 'refried-beans': 40 },
    maxFillingGrams: 100,
  },
  {
    ...SAVORY,
    words: ['wrap'],
    name: { es: 'Wrap', en: 'wrap' },
    baseGrams: { 'flour-tortilla': 70, lettuce: 20, mayonnaise: 7 },
    maxFillingGrams: 85,
  },
  {
    ...SAVORY,
    words: ['torta', 'lonche'],
    name: { es: 'Torta', en: 'torta' },
    baseGrams: { 'bolillo-roll': 80, 'refried-beans': 30, avocado: 25 },
    maxFillingGrams: 85,
  },
  {
    ...SAVORY,
    words: ['sandwich', 'emparedado', 'panini'],
    name: { es: 'Sándwich', en: 'sandwich' },
    baseGrams: { 'white-bread': 56, mayonnaise: 7 },
    maxFillingGrams: 70,
  },
  {
    ...SAVORY,
    words: ['sub', 'hoagie', 'baguette'],
    name: { es: 'Baguette', en: 'sub' },
    baseGrams: { 'bolillo-roll': 80, lettuce: 20, mayonnaise: 14 },
    maxFillingGrams: 85,
  },
  {
    ...SAVORY,
    words: ['omelet', 'omelette'],
    name: { es: 'Omelette', en: 'omelet' },
    baseGrams: { egg: 100, 'cooking-oil': 5 },
    maxFillingGrams: 40,
  },
  {
    ...DRINK,
    words: ['licuado', 'batido', 'smoothie'],
    name: { es: 'Licuado', en: 'smoothie' },
    baseGrams: { 'whole-milk': 240, sugar: 8 },
    maxFillingGrams: 90,
  },
  {
    ...DRINK,
    words: ['agua'],
    name: { es: 'Agua', en: 'agua fresca' },
    baseGrams: { water: 190, sugar: 15 },
    maxFillingGrams: 45,
  },
];

const FILLED_DISHES_BY_KEY = new Map(
  FILLED_DISHES.flatMap((dish) => dish.words.map((word) => [stemWord(word), dish] as const)),
);

export function isFilledDishKey(key: string): boolean {
  return FILLED_DISHES_BY_KEY.has(key);
}

function composeDish(dish: FilledDish, filling: LoggableFood): LoggableFood {
  const ingredients = [
    { food: filling, grams: Math.min(dish.maxFillingGrams, filling.serving.grams) },
    ...Object.entries(dish.baseGrams).flatMap(([foodId, grams]) => {
      const food = findFood(foodId);
      return food ? { food, grams } : [];
    }),
  ];
  const grams = ingredients.reduce((total, ingredient) => total + ingredient.grams, 0);
  const nutrients = sumNutrients(
    ingredients.map((ingredient) => getNutrients(ingredient.food, ingredient.grams)),
  );
  return {
    id: `${dish.name.en}+${filling.id}`,
    name: {
      es: `${dish.name.es} de ${filling.name.es.toLowerCase()}`,
      en: `${filling.name.en} ${dish.name.en}`,
    },
    aliases: { es: [], en: [] },
    per100g: scaleNutrients(nutrients, 100 / grams),
    measures: [{ unit: dish.unit, grams }],
    serving: { quantity: 1, unit: dish.unit, grams, kcal: nutrients.kcal },
    group: dish.unit === 'glass' ? 'drink' : 'dish',
    rank: filling.rank,
    tags: [...new Set(ingredients.flatMap((ingredient) => ingredient.food.tags))],
    ingredients,
    isComposed: true,
  };
}

/** Composes "taco de arrachera" from foods of the table. Returns undefined if `dishKey` takes no such filling. */
export function composeFilledDish(dishKey: string, filling: LoggableFood): LoggableFood | undefined {
  const dish = FILLED_DISHES_BY_KEY.get(dishKey);
  return dish?.fillingGroups.includes(filling.group) ? composeDish(dish, filling) : undefined;
}
