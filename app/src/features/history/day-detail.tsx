import { HABIT_MODULES, type DayMarks, type HabitModule } from '@triada/domain/habits/records';
import { upperFirst } from 'es-toolkit/string';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { MODULE_STYLES } from '../habits/module-styles';
import { habitStrings } from '../habits/strings';
import { EntryCard } from '../programme/journal/entry-card';
import { MoneyEntryRow } from '../programme/money/money-entry-row';
import { WorkoutRow } from '../workouts/workout-row';
import { historyStrings } from './strings';
import { useLogs, type Logs } from './use-logs';

function ModuleBadge({ module, isDone }: { module: HabitModule; isDone: boolean }): ReactNode {
  const t = useStrings(habitStrings);
  const name = t(`module.${module}`);
  return (
    <Row accessible role="img" aria-label={`${name}: ${t(isDone ? 'complete' : 'incomplete')}`}>
      <Badge
        label={name}
        tone={isDone ? MODULE_STYLES[module].tone : 'neutral'}
        icon={isDone ? Check : Minus}
      />
    </Row>
  );
}

function DayLogs({ date, logs }: { date: string; logs: Logs }): ReactNode {
  const t = useStrings(historyStrings);
  const tHabits = useStrings(habitStrings);
  const locale = useLocale();
  const { meals, workouts, journalEntries, actionNotes, moneyEntries } = logs;
  if ([meals, workouts, journalEntries, actionNotes, moneyEntries].flat().length === 0) {
    return <Text color="muted">{t('emptyDay')}</Text>;
  }

  const foodNames = new Set(meals.flatMap((meal) => meal.items.map((item) => item.name[locale])));
  return (
    <>
      <ListCard>
        {meals.length > 0 && (
          <ListRow
            leading={<IconTile icon={Utensils} tone="body" />}
            title={tHabits('mealCount', { count: meals.length })}
            subtitle={[...foodNames].join(', ')}
            onPress={() => router.navigate(`/meals/day/${date}`)}
          />
        )}
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} startFormat="time" />
        ))}
      </ListCard>
      {journalEntries.map((entry) => (
        <EntryCard key={entry.id} module="mental" entry={entry} />
      ))}
      {actionNotes.map((entry) => (
        <EntryCard key={entry.id} module="financial" entry={entry} />
      ))}
      <ListCard>
        {moneyEntries.map((entry) => (
          <MoneyEntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

export function DayDetail({ date, marks }: { date: string; marks: DayMarks | undefined }): ReactNode {
  const { formatDate } = useFormatters();
  const logs = useLogs({ from: date, to: date });
  return (
    <>
      <SectionHeader title={upperFirst(formatDate(date, 'weekdayAndDate'))} />
      <Row wrap gap={8}>
        {HABIT_MODULES.map((module) => (
          <ModuleBadge key={module} module={module} isDone={marks?.[module] !== undefined} />
        ))}
      </Row>
      {logs && <DayLogs date={date} logs={logs} />}
    </>
  );
}
