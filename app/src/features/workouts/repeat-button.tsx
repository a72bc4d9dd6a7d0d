import type { Workout } from '@triada/domain/workouts/records';
import { buildRepeatValues } from '@triada/domain/workouts/workout-form';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { workoutStrings } from './strings';
import { useWorkoutDraft } from './workout-draft';

/** Opens the new-workout form with a copy of `workout`. Asks before it overwrites a draft that has exercises. */
export function RepeatButton({ workout }: { workout: Workout }): ReactNode {
  const t = useStrings(workoutStrings);
  const { draft, hasExercises } = useWorkoutDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  function openForm(): void {
    setIsConfirming(false);
    router.replace('/workouts/new');
  }

  async function repeatWorkout(): Promise<void> {
    await draft.set(buildRepeatValues(workout));
    openForm();
  }

  return (
    <>
      <Button
        icon={Repeat}
        label={t('repeat')}
        onPress={hasExercises ? () => setIsConfirming(true) : repeatWorkout}
      />
      {isConfirming && (
        <Sheet title={t('repeat')} onClose={() => setIsConfirming(false)}>
          <Text>{t('draftNotice')}</Text>
          <Button label={t('continueDraft')} onPress={openForm} />
          <Button variant="text" color="danger" label={t('replaceDraft')} onPress={repeatWorkout} />
        </Sheet>
      )}
    </>
  );
}
