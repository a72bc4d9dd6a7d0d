import { formatQuantity } from '@triada/domain/meals/quantities';
import type { MealItem } from '@triada/domain/meals/records';
import { getMealUnitLabel, isStandardUnit } from '@triada/domain/meals/units';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { mealStrings } from './strings';

interface ItemText {
  /** "143 kcal" */
  formatKcal: (kcal: number) => string;
  /** "2 piezas · 100 g" */
  formatPortion: (item: MealItem) => string;
  /** "piezas · 100 g · 143 kcal", for a row whose stepper shows the quantity. */
  formatDetails: (item: MealItem) => string;
}

export function useItemText(): ItemText {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const { formatNumber } = useFormatters();

  const formatKcal = (kcal: number): string => t('kcal', { kcal: formatNumber(kcal) });

  function formatUnit({ qty, unit, grams }: MealItem): string {
    const label = getMealUnitLabel(unit, qty, locale);
    return grams === 0 || isStandardUnit(unit)
      ? label
      : `${label} · ${t('grams', { grams: formatNumber(grams) })}`;
  }

  return {
    formatKcal,
    formatPortion: (item) => `${formatQuantity(item)} ${formatUnit(item)}`,
    formatDetails(item) {
      const details = `${formatUnit(item)} · ${formatKcal(item.kcal)}`;
      return item.isEstimate ? `${details} · ${t('estimate')}` : details;
    },
  };
}
