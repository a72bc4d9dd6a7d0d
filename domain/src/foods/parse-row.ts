import type { Country } from '../profile/country';
import type { Food, FoodGroup, FoodMeal, FoodTag, Ingredient, Measure } from './food';
import { getNutrients, scaleNutrients, sumNutrients } from './nutrients';
import type { FoodUnit } from './units';

type GetFood = (id: string) => Food;
type Composition = Pick<Food, 'source' | 'per100g' | 'tags' | 'isEstimate'>;
type Columns = [string, string, string, string, string, string, string];

const COLUMN_COUNT = 7;
const EMPTY_COLUMN = '-';
/** Marks a source id whose USDA row describes a similar food. */
const SIMILAR_FOOD_PREFIX = '~';
const MEAL_CODES: Record<FoodMeal, string> = { breakfast: 'B', lunch: 'L', dinner: 'D', snack: 'S' };
const MEALS = Object.keys(MEAL_CODES) as FoodMeal[];

/** Parses `2 LD MX`. A food without a country is eaten in both. */
function parseUsage(column: string): Pick<Food, 'rank' | 'meals' | 'countries'> {
  const [rank, mealCodes = '', country] = column.split(' ');
  return {
    rank: Number(rank),
    meals: MEALS.filter((meal) => mealCodes.includes(MEAL_CODES[meal])),
    countries: country ? [country as Country] : ['MX', 'US'],
  };
}

function parseMeasure(text: string): Measure {
  const [unit, grams] = text.split('=');
  return { unit: unit as FoodUnit, grams: Number(grams) };
}

function parseIngredient(text: string): Ingredient {
  const [foodId = '', grams] = text.split('=');
  return { foodId, grams: Number(grams) };
}

function composeRecipe(ingredients: Ingredient[], getFood: GetFood): Composition {
  const totalGrams = ingredients.reduce((sum, { grams }) => sum + grams, 0);
  const total = sumNutrients(ingredients.map(({ foodId, grams }) => getNutrients(getFood(foodId), grams)));
  return {
    source: { kind: 'recipe', ingredients },
    per100g: scaleNutrients(total, 100 / totalGrams),
    tags: ingredients.flatMap(({ foodId }) => getFood(foodId).tags),
    isEstimate: true,
  };
}

/** Parses `sr28 01123 143 12.56 0.72 9.51` or `recipe egg=100 ham=30`. */
function parseSource(column: string, getFood: GetFood): Composition {
  const [kind, ...values] = column.split(' ');
  if (kind === 'recipe') return composeRecipe(values.map(parseIngredient), getFood);
  if (kind !== 'fndds' && kind !== 'sr28') throw new Error(`Unknown source kind in "${column}"`);

  const [citation = '', kcal, proteinG, carbsG, fatG] = values;
  return {
    source: { kind, sourceId: citation.replace(SIMILAR_FOOD_PREFIX, '') },
    per100g: { kcal: Number(kcal), proteinG: Number(proteinG), carbsG: Number(carbsG), fatG: Number(fatG) },
    tags: [],
    isEstimate: citation.startsWith(SIMILAR_FOOD_PREFIX),
  };
}

/** Parses one line of the table. Units, tags and countries are validated by the table's tests, not at load. */
export function parseRow(row: string, group: FoodGroup, getFood: GetFood): Food {
  const columns = row.split(' | ');
  if (columns.length !== COLUMN_COUNT) {
    throw new Error(`Expected ${COLUMN_COUNT} columns but found ${columns.length} in "${row}"`);
  }
  const [id, spanishNames, englishNames, usage, measureColumn, tagColumn, sourceColumn] = columns as Columns;
  const [spanishName = '', ...spanishAliases] = spanishNames.split('; ');
  const [englishName = '', ...englishAliases] = englishNames.split('; ');
  const [quantity, firstMeasure = '', ...otherMeasures] = measureColumn.split(' ');
  const servingMeasure = parseMeasure(firstMeasure);
  const servingGrams = Number(quantity) * servingMeasure.grams;
  const declaredTags = tagColumn === EMPTY_COLUMN ? [] : (tagColumn.split(' ') as FoodTag[]);
  const { source, per100g, tags: inheritedTags, isEstimate } = parseSource(sourceColumn, getFood);
  const { rank, meals, countries } = parseUsage(usage);

  return {
    id,
    name: { es: spanishName, en: englishName },
    aliases: { es: spanishAliases, en: englishAliases },
    per100g,
    measures: [servingMeasure, ...otherMeasures.map(parseMeasure)],
    serving: {
      quantity: Number(quantity),
      unit: servingMeasure.unit,
      grams: servingGrams,
      kcal: Math.round((per100g.kcal * servingGrams) / 100),
    },
    group,
    meals,
    rank,
    countries,
    tags: [...new Set([...declaredTags, ...inheritedTags])],
    source,
    isEstimate,
  };
}
