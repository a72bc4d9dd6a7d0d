import { MAX_EXERCISE_COUNT, type Exercise, type Workout } from '@triada/domain/workouts/records';
import {
  buildRepeatValues,
  convertToFormExercise,
  type FormExercise,
  type WorkoutFormValues,
} from '@triada/domain/workouts/workout-form';
import { uniqBy } from 'es-toolkit/array';
import { cloneDeep } from 'es-toolkit/object';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import type { UseFieldArrayReturn, UseFormReturn } from 'react-hook-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { Field } from '../../../ui/field';
import { showToast } from '../../../ui/toast-store';
import { exerciseStrings } from '../exercise-strings';
import { workoutStrings } from '../strings';
import { listExerciseSessions, useRecentWorkouts } from '../workout-queries';
import { WorkoutRow } from '../workout-row';
import { ExerciseCard } from './exercise-card';
import { ExercisePicker } from './exercise-picker';

const REPEATABLE_WORKOUT_COUNT = 3;
/** These fill the screen, so it opens with them and renders the others afterwards. */
const INITIAL_CARD_COUNT = 2;
const DEFAULT_SETS = [{ reps: 10 }];

interface ExerciseListProps {
  form: UseFormReturn<WorkoutFormValues>;
  exercises: UseFieldArrayReturn<WorkoutFormValues, 'exercises'>;
  savedStartedAt: string | undefined;
}

/** The latest workout of each distinct list of exercises. */
function RecentRoutines({ onSelect }: { onSelect: (workout: Workout) => void }): ReactNode {
  const t = useStrings(workoutStrings);
  const liftingWorkouts = useRecentWorkouts()?.filter((workout) => workout.exercises) ?? [];
  const routines = uniqBy(liftingWorkouts, (workout) =>
    workout.exercises?.map(({ exerciseId }) => exerciseId).join(),
  );
  if (routines.length === 0) return null;

  return (
    <Field label={t('repeatRecent')}>
      <ListCard>
        {routines.slice(0, REPEATABLE_WORKOUT_COUNT).map((workout) => (
          <WorkoutRow
            key={workout.id}
            workout={workout}
            startFormat="date"
            onPress={() => onSelect(workout)}
          />
        ))}
      </ListCard>
    </Field>
  );
}

export function ExerciseList({ form, exercises, savedStartedAt }: ExerciseListProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const tCommon = useStrings(commonStrings);
  const { database } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const exerciseCount = exercises.fields.length;
  const maxCardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);

  async function prefillSets(exercise: Exercise): Promise<FormExercise> {
    const [lastSession] = await listExerciseSessions(database, exercise.exerciseId, savedStartedAt);
    return convertToFormExercise({ ...exercise, sets: lastSession?.sets ?? DEFAULT_SETS });
  }

  async function addExercises(selectedExercises: Exercise[]): Promise<void> {
    if (exerciseCount + selectedExercises.length > MAX_EXERCISE_COUNT) {
      showToast({ message: t('exerciseLimit', { max: MAX_EXERCISE_COUNT }) });
      return;
    }
    exercises.append(await Promise.all(selectedExercises.map(prefillSets)), { shouldFocus: false });
    setIsPickerOpen(false);
  }

  function removeExercise(index: number): void {
    const exercise = cloneDeep(form.getValues(`exercises.${index}`));
    exercises.remove(index);
    showToast({
      message: t('exerciseRemoved'),
      action: {
        label: tCommon('undo'),
        onPress: () => exercises.insert(index, exercise, { shouldFocus: false }),
      },
    });
  }

  function repeatWorkout(workout: Workout): void {
    exercises.replace(buildRepeatValues(workout).exercises);
  }

  return (
    <>
      {exercises.fields.slice(0, maxCardCount).map((exercise, index) => (
        <ExerciseCard
          key={exercise.id}
          form={form}
          exercise={exercise}
          exerciseIndex={index}
          savedStartedAt={savedStartedAt}
          onMoveUp={index > 0 ? () => exercises.swap(index, index - 1) : undefined}
          onMoveDown={index < exerciseCount - 1 ? () => exercises.swap(index, index + 1) : undefined}
          onRemove={() => removeExercise(index)}
        />
      ))}
      <Button
        variant="secondary"
        color="body"
        icon={Plus}
        label={t('addExercises')}
        onPress={() => setIsPickerOpen(true)}
      />
      {exerciseCount === 0 && <RecentRoutines onSelect={repeatWorkout} />}
      {isPickerOpen && <ExercisePicker onConfirm={addExercises} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
