import type { Food, Nutrients } from './food';

export function scaleNutrients({ kcal, proteinG, carbsG, fatG }: Nutrients, factor: number): Nutrients {
  return { kcal: kcal * factor, proteinG: proteinG * factor, carbsG: carbsG * factor, fatG: fatG * factor };
}

export function sumNutrients(parts: readonly Nutrients[]): Nutrients {
  const total = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  for (const part of parts) {
    total.kcal += part.kcal;
    total.proteinG += part.proteinG;
    total.carbsG += part.carbsG;
    total.fatG += part.fatG;
  }
  return total;
}

/** Returns unrounded figures for `grams` of `food`. */
export function getNutrients(food: Pick<Food, 'per100g'>, grams: number): Nutrients {
  return scaleNutrients(food.per100g, grams / 100);
}
