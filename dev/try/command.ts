import type { Locale } from '@triada/domain/i18n/locale';
import { roundToDecimals } from '@triada/domain/input/numbers';
import type { MealItem } from '@triada/domain/meals/records';
import { getMealUnitLabel } from '@triada/domain/meals/units';

/** What a module in `dev/try/commands` exports. Its file name is the command's name. */
export interface TryCommand {
  /** Maps one parsed input line to one output line. It may return a promise, and throws for an invalid row. */
  processRow: (row: unknown) => unknown;
}

export interface OutputItem extends Pick<
  MealItem,
  'qty' | 'grams' | 'kcal' | 'proteinG' | 'carbsG' | 'fatG'
> {
  food: string;
  unit: string;
}

export function formatOutputItem(item: MealItem, locale: Locale): OutputItem {
  return {
    food: item.name[locale],
    qty: item.qty,
    unit: getMealUnitLabel(item.unit, item.qty, locale),
    grams: roundToDecimals(item.grams, 1),
    kcal: Math.round(item.kcal),
    proteinG: roundToDecimals(item.proteinG, 1),
    carbsG: roundToDecimals(item.carbsG, 1),
    fatG: roundToDecimals(item.fatG, 1),
  };
}
