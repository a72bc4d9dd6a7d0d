import { addDays, getWeekRange } from '@triada/domain/time/calendar';
import { countWeeklySets, getVolumeBand, type SetCounts } from '@triada/domain/workouts/muscle-volume';
import { MUSCLE_GROUPS } from '@triada/domain/workouts/records';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { useToday } from '../../time/clock';
import { Card, ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { PeriodPager } from '../../ui/period-pager';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { BandSwatch, MuscleDiagram } from './muscle-diagram';
import { muscleStrings } from './muscle-strings';

const RECENT_WEEK_KEYS = ['thisWeek', 'lastWeek'] as const;

function SetCountList({ setCounts }: { setCounts: SetCounts }): ReactNode {
  const t = useStrings(muscleStrings);
  if (setCounts.size === 0) {
    const action = {
      label: t('logWeights'),
      onPress: () => router.navigate('/workouts/new?activity=weights'),
    };
    return <Notice tone="body" icon={Dumbbell} message={t('emptyWeek')} action={action} />;
  }

  const unworkedNames = MUSCLE_GROUPS.filter((muscleGroup) => !setCounts.has(muscleGroup)).map(
    (muscleGroup) => t(`muscle.${muscleGroup}`).toLowerCase(),
  );
  return (
    <>
      <SectionHeader title={t('setsByMuscle')} />
      <ListCard>
        {sortBy([...setCounts], [([, count]) => -count]).map(([muscleGroup, count]) => (
          <ListRow
            key={muscleGroup}
            leading={<BandSwatch band={getVolumeBand(count)} />}
            title={t(`muscle.${muscleGroup}`)}
            value={t('setCount', { count })}
          />
        ))}
      </ListCard>
      {unworkedNames.length > 0 && (
        <Text color="muted">{t('notWorked', { muscles: unworkedNames.join(', ') })}</Text>
      )}
      <Text variant="caption">{t('countingRule')}</Text>
    </>
  );
}

/** Content for a scrolling `Screen`. */
export function MuscleMapView(): ReactNode {
  const t = useStrings(muscleStrings);
  const { formatDate } = useFormatters();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = getWeekRange(addDays(useToday(), -7 * weeksAgo));
  const workouts = useRecords('workout', week);
  // The diagram has many paths, so opening the screen waits for the workouts instead of drawing it twice.
  if (!workouts && weeksAgo === 0) return null;

  const setCounts = countWeeklySets(workouts ?? [], week.from);
  return (
    <>
      <Card>
        <PeriodPager
          title={t(RECENT_WEEK_KEYS[weeksAgo] ?? 'weeksAgo', { weekCount: weeksAgo })}
          subtitle={`${formatDate(week.from, 'short')} – ${formatDate(week.to, 'short')}`}
          previousLabel={t('previousWeek')}
          nextLabel={t('nextWeek')}
          hasNext={weeksAgo > 0}
          onStep={(offset) => setWeeksAgo(weeksAgo - offset)}
        />
        <MuscleDiagram setCounts={setCounts} />
      </Card>
      {workouts && <SetCountList setCounts={setCounts} />}
    </>
  );
}
