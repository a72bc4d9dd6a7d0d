import { convertFromMetric } from '@triada/domain/profile/units';
import { getVolumeKg } from '@triada/domain/workouts/personal-records';
import type { Workout } from '@triada/domain/workouts/records';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { StatTiles } from '../../ui/stat-tiles';
import { useDisplayUnits } from '../profile/profile-context';
import { workoutStrings } from './strings';

/** Formats 5.5 as "5:30". */
function formatPace(minutes: number): string {
  const totalSeconds = Math.round(minutes * 60);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function WorkoutStats({ workout }: { workout: Workout }): ReactNode {
  const t = useStrings(workoutStrings);
  const { formatNumber } = useFormatters();
  const units = useDisplayUnits();
  const { minutes, distanceKm, exercises = [] } = workout;
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const volume = convertFromMetric(getVolumeKg(sets), units.weight);

  const stats = [{ value: formatNumber(minutes), label: t('stat.minutes') }];
  if (distanceKm !== undefined) {
    const distance = distanceKm / units.distance.metricFactor;
    stats.push(
      { value: formatNumber(distance, 2), label: units.distance.symbol },
      { value: formatPace(minutes / distance), label: t('stat.pace', { unit: units.distance.symbol }) },
    );
  }
  if (sets.length > 0) stats.push({ value: formatNumber(sets.length), label: t('stat.sets') });
  if (volume > 0)
    stats.push({ value: formatNumber(volume), label: t('stat.volume', { unit: units.weight.symbol }) });

  return <StatTiles stats={stats.map((stat) => ({ ...stat, color: 'body' }))} />;
}
