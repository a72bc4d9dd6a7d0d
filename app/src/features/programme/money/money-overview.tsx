import { getMonthRange } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { useToday } from '../../../time/clock';
import { Button } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { GoalCard } from './goal-card';
import { MoneyEntryRow } from './money-entry-row';
import { MonthChart } from './month-chart';
import { moneyStrings } from './strings';

/** The goal, this month's chart and today's entries, below the Money lesson. */
export function MoneyOverview(): ReactNode {
  const t = useStrings(moneyStrings);
  const today = useToday();
  const month = getMonthRange(today);
  const entries = useRecords('moneyEntry', month);
  const todayEntries = entries?.filter((entry) => entry.date === today);

  return (
    <>
      <SectionHeader title={t('goal')} />
      <GoalCard />
      <SectionHeader title={t('thisMonth')} />
      <Card>{entries && <MonthChart month={month} entries={entries} />}</Card>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('addEntry')}
        onPress={() => router.navigate('/money/new')}
      />
      <ListCard>
        {todayEntries?.map((entry) => (
          <MoneyEntryRow key={entry.id} entry={entry} />
        ))}
        <ListRow
          leading={<Icon icon={Wallet} color="money" />}
          title={t('allEntries')}
          subtitle={t('allEntriesDetail')}
          onPress={() => router.navigate('/money')}
        />
      </ListCard>
    </>
  );
}
