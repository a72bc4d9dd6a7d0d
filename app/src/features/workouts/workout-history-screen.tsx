import type { Workout } from '@triada/domain/workouts/records';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { Header } from '../../ui/header';
import { ListScreen, Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { workoutStrings } from './strings';
import { useWorkouts } from './workout-queries';
import { WorkoutRow } from './workout-row';

const FIRST_PAGE_FILTER = { limit: 100 };

function getMonthStart({ date }: Workout): string {
  return `${date.slice(0, 7)}-01`;
}

function MonthHeader({ monthStart, workouts }: { monthStart: string; workouts: Workout[] }): ReactNode {
  const t = useStrings(workoutStrings);
  const { formatDate, formatNumber } = useFormatters();
  const minutes = formatNumber(sumBy(workouts, (workout) => workout.minutes));
  return (
    <View style={{ paddingVertical: 8 }}>
      <SectionHeader
        title={upperFirst(formatDate(monthStart, 'monthAndYear'))}
        trailing={<Text variant="caption">{t('monthSummary', { count: workouts.length, minutes })}</Text>}
      />
    </View>
  );
}

export function WorkoutHistoryScreen(): ReactNode {
  const t = useStrings(workoutStrings);
  // Years of history load only once the user scrolls near the end of the first page.
  const [shouldLoadAll, setShouldLoadAll] = useState(false);
  const firstPage = useWorkouts(FIRST_PAGE_FILTER);
  const workouts = useWorkouts(shouldLoadAll ? {} : FIRST_PAGE_FILTER) ?? firstPage;
  const workoutsByMonth = groupBy(workouts ?? [], getMonthStart);
  const header = <Header title={t('historyTitle')} />;
  const footer = <Button label={t('logWorkout')} onPress={() => router.navigate('/workouts/new')} />;

  if (workouts?.length === 0) {
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon={Footprints}
          tone="body"
          title={t('emptyHistory')}
          message={t('emptyHistoryDetail')}
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      header={header}
      footer={footer}
      data={workouts}
      keyExtractor={(workout) => workout.id}
      onEndReached={() => setShouldLoadAll(true)}
      onEndReachedThreshold={4}
      renderItem={({ item: workout }) => {
        const monthStart = getMonthStart(workout);
        const monthWorkouts = workoutsByMonth[monthStart] ?? [];
        const isFirst = workout === monthWorkouts[0];
        return (
          <>
            {isFirst && <MonthHeader monthStart={monthStart} workouts={monthWorkouts} />}
            <CardSegment isFirst={isFirst} isLast={workout === monthWorkouts.at(-1)}>
              <WorkoutRow workout={workout} startFormat="date" />
            </CardSegment>
          </>
        );
      }}
    />
  );
}
