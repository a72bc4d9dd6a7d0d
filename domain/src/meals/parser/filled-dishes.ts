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

function defineSavoryDish(
  words: string[],
  name: Localized,
  baseGrams: Record<string, number>,
  maxFillingGrams: number,
): FilledDish {
  return { words, name, unit: 'piece', baseGrams, maxFillingGrams, fillingGroups: SAVORY_GROUPS };
}

export const FILLED_DISHES: readonly FilledDish[] = [
  defineSavoryDish(['taco', 'taquito'], { es: 'Taco', en: 'taco' }, { 'corn-tortilla': 30 }, 45),
  defineSavoryDish(
    ['quesadilla'],
    { es: 'Quesadilla', en: 'quesadilla' },
    { 'corn-tortilla': 30, 'queso-fresco': 30 },
    30,
  ),
  defineSavoryDish(
    ['burrito', 'burro'],
    { es: 'Burrito', en: 'burrito' },
    { 'flour-tortilla': 70, 'refried-beans': 40 },
    100,
  ),
  defineSavoryDish(
    ['wrap'],
    { es: 'Wrap', en: 'wrap' },
    { 'flour-tortilla': 70, lettuce: 20, mayonnaise: 7 },
    85,
  ),
  defineSavoryDish(
    ['torta', 'lonche'],
    { es: 'Torta', en: 'torta' },
    { 'bolillo-roll': 80, 'refried-beans': 30, avocado: 25 },
    85,
  ),
  defineSavoryDish(
    ['sandwich', 'emparedado'],
    { es: 'Sándwich', en: 'sandwich' },
    { 'white-bread': 56, mayonnaise: 7 },
    70,
  ),
  defineSavoryDish(
    ['omelet', 'omelette'],
    { es: 'Omelet', en: 'omelet' },
    { egg: 100, 'cooking-oil': 5 },
    40,
  ),
  {
    words: ['licuado', 'batido', 'smoothie'],
    name: { es: 'Licuado', en: 'smoothie' },
    unit: 'glass',
    baseGrams: { 'whole-milk': 240, sugar: 8 },
    maxFillingGrams: 90,
    fillingGroups: ['fruit', 'nuts', 'cereal', 'vegetable'],
  },
  {
    words: ['agua'],
    name: { es: 'Agua', en: 'agua fresca' },
    unit: 'glass',
    baseGrams: { water: 190, sugar: 15 },
    maxFillingGrams: 45,
    fillingGroups: ['fruit', 'nuts', 'cereal', 'vegetable'],
  },
];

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
    isComposed: true,
  };
}

/** Composes "taco de arrachera" from foods of the table. Returns undefined if `dishKey` takes no such filling. */
export function composeFilledDish(dishKey: string, filling: LoggableFood): LoggableFood | undefined {
  const dish = FILLED_DISHES.find(({ words }) => words.some((word) => stemWord(word) === dishKey));
  return dish?.fillingGroups.includes(filling.group) ? composeDish(dish, filling) : undefined;
}
