import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useLocalSearchParams } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useRecord } from '../../sync/record-queries';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { workoutStrings } from './strings';

/** Loads the workout that the route names, and stands in for its screen while it is loading or missing. */
export function WorkoutRoute({
  renderScreen,
}: {
  renderScreen: (workout: RecordOf<'workout'>) => ReactNode;
}): ReactNode {
  const t = useStrings(workoutStrings);
  const tCommon = useStrings(commonStrings);
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const workout = useRecord('workout', workoutId);
  if (workout) return renderScreen(workout);

  return (
    <Screen header={<Header title={t('workout')} />}>
      {workout === null && <EmptyState icon={Dumbbell} title={tCommon('error.not_found')} />}
    </Screen>
  );
}
