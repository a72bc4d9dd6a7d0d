import { listCompleteDates } from '@triada/domain/habits/completion';
import { buildMonthGrid } from '@triada/domain/history/month-grid';
import { getMonthRange } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { usePastDateParameter } from '../../time/use-past-date-parameter';
import { Badge } from '../../ui/badge';
import { Card, ListCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { CalendarGrid } from './calendar-grid';
import { DayDetail } from './day-detail';
import { RecapRow } from './history-links';
import { MonthPager } from './month-pager';
import { historyStrings } from './strings';
import { useMarks } from './use-marks';

/** The `date` search parameter selects the day, and with it the month. */
export function CalendarScreen(): ReactNode {
  const t = useStrings(historyStrings);
  const today = useToday();
  const date = usePastDateParameter() ?? today;
  const days = useMarks(getMonthRange(date));
  const badge = <Badge tone="streak" label={t('completeDays', { count: listCompleteDates(days).length })} />;

  return (
    <Screen header={<Header title={t('calendar')} trailing={badge} />}>
      <Card>
        <MonthPager date={date} />
        <CalendarGrid
          weeks={buildMonthGrid(date)}
          days={days}
          selectedDate={date}
          onSelect={(newDate) => router.setParams({ date: newDate })}
        />
      </Card>
      <DayDetail date={date} marks={days.find((day) => day.date === date)} />
      <ListCard>
        <RecapRow date={date} />
      </ListCard>
    </Screen>
  );
}
