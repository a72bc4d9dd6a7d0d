import { listCompleteDates } from '@triada/domain/habits/completion';
import { summarizeWeek } from '@triada/domain/history/week-recap';
import { addDays, getWeekRange, listDates } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { useToday } from '../../time/clock';
import { usePastDateParameter } from '../../time/use-past-date-parameter';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { PeriodPager } from '../../ui/period-pager';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CalendarGrid } from './calendar-grid';
import { RecapCards } from './recap-cards';
import { historyStrings } from './strings';
import { useLogs } from './use-logs';
import { useMarks } from './use-marks';

/** The `date` search parameter selects the week. */
export function RecapScreen(): ReactNode {
  const t = useStrings(historyStrings);
  const tCommon = useStrings(commonStrings);
  const getDayLabel = useDayLabel();
  const today = useToday();
  const week = getWeekRange(usePastDateParameter() ?? today);
  const isPastWeek = week.to < today;

  const days = useMarks(week);
  const previousWeekDays = useMarks(getWeekRange(addDays(week.from, -7)));
  const logs = useLogs(week);

  return (
    <Screen header={<Header title={t('recap')} />}>
      <Card>
        <PeriodPager
          title={isPastWeek ? `${getDayLabel(week.from)} – ${getDayLabel(week.to)}` : t('thisWeek')}
          previousLabel={t('previousWeek')}
          nextLabel={t('nextWeek')}
          hasNext={isPastWeek}
          onStep={(offset) => router.setParams({ date: addDays(week.from, 7 * offset) })}
        />
        <CalendarGrid
          weeks={[listDates(week)]}
          days={days}
          onSelect={(date) => router.navigate(`/calendar?date=${date}`)}
        />
        <Column gap={0}>
          <Text variant="title" align="center">
            {t('completeDays', { count: listCompleteDates(days).length })}
          </Text>
          {previousWeekDays.length > 0 && (
            <Text variant="caption" align="center">
              {t('weekBefore', { dayCount: listCompleteDates(previousWeekDays).length })}
            </Text>
          )}
        </Column>
      </Card>
      {logs && <RecapCards recap={summarizeWeek({ ...logs, days })} latestEntry={logs.journalEntries[0]} />}
      <Footnote icon={Lock} text={tCommon('private')} />
    </Screen>
  );
}
