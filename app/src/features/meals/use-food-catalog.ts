import { findFood } from '@triada/domain/foods/foods';
import { convertCustomFood, type LoggableFood } from '@triada/domain/meals/loggable-food';
import { extendTableIndex, type FoodIndex } from '@triada/domain/meals/parser/food-index';
import type { MealItem } from '@triada/domain/meals/records';
import { once } from 'es-toolkit/function';
import { useMemo } from 'react';
import { useRecords } from '../../sync/record-queries';

/** The food table together with the user's own foods. */
export interface FoodCatalog {
  /** Builds the index on the first call, so that a screen can render before it exists. */
  getIndex: () => FoodIndex;
  findItemFood: (item: MealItem) => LoggableFood | undefined;
}

export function useFoodCatalog(): FoodCatalog {
  const records = useRecords('customFood');

  return useMemo(() => {
    const customFoods = (records ?? []).map(convertCustomFood);
    return {
      getIndex: once(() => extendTableIndex(customFoods)),
      findItemFood: ({ foodId = '' }) => customFoods.find((food) => food.id === foodId) ?? findFood(foodId),
    };
  }, [records]);
}
