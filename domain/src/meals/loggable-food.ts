import type { Food } from '../foods/food';
import { scaleNutrients } from '../foods/nutrients';
import type { CustomFood } from './records';

/** A food of the table, one that the user defined, or a dish that the parser composed. */
export interface LoggableFood extends Pick<
  Food,
  'id' | 'name' | 'aliases' | 'per100g' | 'measures' | 'serving' | 'group' | 'rank' | 'tags'
> {
  /** If true, the weights are nominal and only multiples of the serving are meaningful. */
  isWeightUnknown?: boolean;
  isComposed?: boolean;
  /** The recipe of a composed food. */
  ingredients?: WeighedFood[];
  /** The id of the food that this one is a variant of. */
  baseId?: string;
}

export interface WeighedFood {
  food: LoggableFood;
  grams: number;
}

const NOMINAL_SERVING_GRAMS = 100;

/** Ranks above every food of the table. */
const CUSTOM_FOOD_RANK = 0;

export function convertCustomFood(customFood: CustomFood & { id: string }): LoggableFood {
  const { id, name, kcal, proteinG = 0, carbsG = 0, fatG = 0, grams = NOMINAL_SERVING_GRAMS } = customFood;
  return {
    id,
    name: { es: name, en: name },
    aliases: { es: [], en: [] },
    per100g: scaleNutrients({ kcal, proteinG, carbsG, fatG }, 100 / grams),
    measures: [{ unit: 'serving', grams }],
    serving: { quantity: 1, unit: 'serving', grams, kcal },
    group: 'dish',
    rank: CUSTOM_FOOD_RANK,
    tags: [],
    isWeightUnknown: customFood.grams === undefined,
  };
}
