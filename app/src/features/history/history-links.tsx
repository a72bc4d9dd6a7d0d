import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MedalsRow } from '../medals/medals-row';
import { journalStrings } from '../programme/journal/strings';
import { historyStrings } from './strings';

/** Opens the recap of the week that contains `date`. */
export function RecapRow({ date }: { date: string }): ReactNode {
  const t = useStrings(historyStrings);
  return (
    <ListRow
      leading={<Icon icon={ChartNoAxesColumn} color="money" />}
      title={t('recap')}
      subtitle={t('recapDetail')}
      onPress={() => router.navigate(`/recap?date=${date}`)}
    />
  );
}

export function HistoryLinks(): ReactNode {
  const t = useStrings(historyStrings);
  const tJournal = useStrings(journalStrings);
  const today = useToday();
  return (
    <ListCard>
      <MedalsRow />
      <ListRow
        leading={<Icon icon={NotebookPen} color="mind" />}
        title={tJournal('title.mental')}
        subtitle={tJournal('listDetail')}
        onPress={() => router.navigate('/journal')}
      />
      <ListRow
        leading={<Icon icon={CalendarDays} color="body" />}
        title={t('calendar')}
        subtitle={t('calendarDetail')}
        onPress={() => router.navigate('/calendar')}
      />
      <RecapRow date={today} />
    </ListCard>
  );
}
