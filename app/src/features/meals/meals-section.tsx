import { sumKcal } from '@triada/domain/meals/records';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { useRecords } from '../../sync/record-queries';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { mealStrings } from './strings';

export function MealsSection({ date }: { date: string }): ReactNode {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const { formatNumber, formatTime } = useFormatters();
  const meals = useRecords('mealLog', { dates: [date] });
  if (!meals) return null;

  return (
    <>
      <SectionHeader title={t('meals')} />
      {meals.length === 0 && <Text color="muted">{t('noMeals')}</Text>}
      <ListCard>
        {sortBy(meals, ['time']).map((meal) => {
          const title = meal.items.map((item) => item.name[locale]).join(', ');
          return (
            <ListRow
              key={meal.id}
              title={title}
              subtitle={formatTime(meal.time)}
              value={t('kcal', { kcal: formatNumber(sumKcal(meal.items)) })}
              trailing={<DeleteRecordButton type="mealLog" id={meal.id} name={title} />}
            />
          );
        })}
      </ListCard>
    </>
  );
}
