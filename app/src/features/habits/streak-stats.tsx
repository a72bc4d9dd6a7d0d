import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { StatTiles } from '../../ui/stat-tiles';
import { habitStrings } from './strings';
import { useHabitDay } from './use-habit-day';

export function StreakStats(): ReactNode {
  const t = useStrings(habitStrings);
  const { formatNumber } = useFormatters();
  const day = useHabitDay();
  if (!day) return null;

  const completeDayCount = day.completeDates.length;
  return (
    <StatTiles
      stats={[
        { value: formatNumber(day.streak.current), label: t('currentStreak'), color: 'streak' },
        { value: formatNumber(day.streak.best), label: t('bestStreak'), color: 'mind' },
        {
          value: formatNumber(completeDayCount),
          label: t('completeDays', { count: completeDayCount }),
          color: 'money',
        },
      ]}
    />
  );
}
