import { getMonthRange } from '@triada/domain/time/calendar';
import { upperFirst } from 'es-toolkit/string';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { PeriodPager } from '../../ui/period-pager';
import { historyStrings } from './strings';

/** Shows the month of `date`, and moves the route's `date` parameter to the last day of an adjacent month. */
export function MonthPager({ date }: { date: string }): ReactNode {
  const t = useStrings(historyStrings);
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <PeriodPager
      title={upperFirst(formatDate(date, 'monthAndYear'))}
      previousLabel={t('previousMonth')}
      nextLabel={t('nextMonth')}
      hasNext={getMonthRange(date).to < today}
      onStep={(offset) => router.setParams({ date: getMonthRange(date, offset).to })}
    />
  );
}
