import { getMonthRange } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { useToday } from '../../../time/clock';
import { usePastDateParameter } from '../../../time/use-past-date-parameter';
import { Button } from '../../../ui/button';
import { Card, CardSegment } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { ListScreen } from '../../../ui/screen';
import { MonthPager } from '../../history/month-pager';
import { MoneyEntryRow } from './money-entry-row';
import { MonthChart } from './month-chart';
import { moneyStrings } from './strings';

/** The `date` search parameter selects the month. */
export function MoneyMonthScreen(): ReactNode {
  const t = useStrings(moneyStrings);
  const today = useToday();
  const month = getMonthRange(usePastDateParameter() ?? today);
  const entries = useRecords('moneyEntry', month);

  return (
    <ListScreen
      header={<Header title={t('entries')} />}
      footer={<Button label={t('addEntry')} onPress={() => router.navigate('/money/new')} />}
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponentStyle={{ paddingBottom: 12 }}
      ListHeaderComponent={
        <Card>
          <MonthPager date={month.from} />
          {entries && <MonthChart month={month} entries={entries} />}
        </Card>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={item === entries?.at(-1)}>
          <MoneyEntryRow entry={item} />
        </CardSegment>
      )}
    />
  );
}
