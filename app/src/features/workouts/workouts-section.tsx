import { convertFromMetric } from '@triada/domain/profile/units';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { useRecords } from '../../sync/record-queries';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useDisplayUnits } from '../profile/profile-context';
import { workoutStrings } from './strings';

export function WorkoutsSection({ date }: { date: string }): ReactNode {
  const t = useStrings(workoutStrings);
  const { distance } = useDisplayUnits();
  const workouts = useRecords('workout', { dates: [date] }) ?? [];

  return (
    <>
      <SectionHeader title={t('workouts')} />
      <ListCard>
        {sortBy(workouts, ['startedAt']).map(({ id, activity, minutes, distanceKm }) => (
          <ListRow
            key={id}
            title={t(`activity.${activity}`)}
            subtitle={
              distanceKm === undefined
                ? undefined
                : `${convertFromMetric(distanceKm, distance, 2)} ${distance.symbol}`
            }
            value={`${minutes} min`}
            trailing={<DeleteRecordButton type="workout" id={id} name={t(`activity.${activity}`)} />}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('logWorkout')}
        onPress={() => router.navigate('/workouts/new')}
      />
    </>
  );
}
