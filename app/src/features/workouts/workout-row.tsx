import { convertFromMetric } from '@triada/domain/profile/units';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { getLocalStart } from '@triada/domain/workouts/workout-form';
import { compact, uniq } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { useDeviceTime } from '../../time/clock';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Action } from '../../ui/use-action';
import { ImportLabel } from '../health/import-label';
import { useDisplayUnits } from '../profile/profile-context';
import { getActivityIcon } from './activity-icons';
import { muscleStrings } from './muscle-strings';
import { workoutStrings } from './strings';

interface WorkoutRowProps {
  workout: RecordOf<'workout'>;
  startFormat: 'date' | 'time';
  /** Defaults to opening the workout. */
  onPress?: Action;
}

export function WorkoutRow({ workout, startFormat, onPress }: WorkoutRowProps): ReactNode {
  const t = useStrings(workoutStrings);
  const tMuscles = useStrings(muscleStrings);
  const { distance } = useDisplayUnits();
  const { formatTime } = useFormatters();
  const getDayLabel = useDayLabel();
  const timeZone = useDeviceTime((time) => time.timeZone);
  const { id, activity, minutes, distanceKm, exercises = [], source } = workout;

  const details = compact([
    startFormat === 'date' ? getDayLabel(workout.date) : formatTime(getLocalStart(workout, timeZone).time),
    `${minutes} min`,
    distanceKm !== undefined && `${convertFromMetric(distanceKm, distance, 2)} ${distance.symbol}`,
  ]);
  const muscleNames = uniq(exercises.map(({ muscleGroup }) => tMuscles(`muscle.${muscleGroup}`)));

  return (
    <ListRow
      leading={<IconTile icon={getActivityIcon(activity)} tone="body" />}
      title={t(`activity.${activity}`)}
      subtitle={details.join(' · ')}
      onPress={onPress ?? (() => router.navigate(`/workouts/${id}`))}
    >
      {muscleNames.length > 0 && <Text variant="caption">{muscleNames.join(', ')}</Text>}
      {source && <ImportLabel source={source} />}
    </ListRow>
  );
}
