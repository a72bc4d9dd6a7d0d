import { MAX_SET_COUNT, type Exercise } from '@triada/domain/workouts/records';
import { listValidSets, type WorkoutFormValues } from '@triada/domain/workouts/workout-form';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { useLocale, useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { NewRecordBadge } from '../exercise-history';
import { exerciseStrings } from '../exercise-strings';
import { muscleStrings } from '../muscle-strings';
import { useSetFormatter } from '../use-set-formatter';
import { useExerciseSessions } from '../workout-queries';
import { ExerciseMenu, type ExerciseActions } from './exercise-menu';
import { SetHeaderRow, SetRow } from './set-row';

interface ExerciseCardProps extends ExerciseActions {
  form: UseFormReturn<WorkoutFormValues>;
  exercise: Exercise;
  exerciseIndex: number;
  savedStartedAt: string | undefined;
}

/** Watches the form by itself, so that a keystroke doesn't render every set again. */
function LiveRecordBadge({ form, exercise, exerciseIndex, savedStartedAt }: ExerciseCardProps): ReactNode {
  const exercises = useWatch({ control: form.control, name: 'exercises' });
  const sets = listValidSets(exercises[exerciseIndex]?.sets ?? []);
  return <NewRecordBadge exerciseId={exercise.exerciseId} sets={sets} startedAt={savedStartedAt} />;
}

/** Loads the history by itself, so that its arrival doesn't render every input again. */
function PreviousSet({
  exercise,
  savedStartedAt,
  setIndex,
}: ExerciseCardProps & { setIndex: number }): ReactNode {
  const formatSet = useSetFormatter('compact');
  const set = useExerciseSessions(exercise.exerciseId, savedStartedAt)?.[0]?.sets[setIndex];
  return <Text variant="caption">{set ? formatSet(set) : '—'}</Text>;
}

export function ExerciseCard(props: ExerciseCardProps): ReactNode {
  const { form, exercise, exerciseIndex, savedStartedAt, ...actions } = props;
  const { control } = form;
  const t = useStrings(exerciseStrings);
  const tMuscles = useStrings(muscleStrings);
  const { exerciseId, muscleGroup } = exercise;
  const name = exercise.name[useLocale()];
  const sets = useFieldArray({ control, name: `exercises.${exerciseIndex}.sets` });

  function copyLastSet(): void {
    sets.append(form.getValues(`exercises.${exerciseIndex}.sets`).slice(-1), { shouldFocus: false });
  }

  return (
    <Card>
      <Column role="group" aria-label={name} gap={4}>
        <Row gap={0} style={{ marginRight: -12 }}>
          <Column fill gap={0}>
            <Text role="heading" variant="subheading">
              {name}
            </Text>
            <Text variant="caption">{tMuscles(`muscle.${muscleGroup}`)}</Text>
          </Column>
          <ExerciseMenu exerciseId={exerciseId} name={name} {...actions} />
        </Row>
        <SetHeaderRow />
        {sets.fields.map((set, setIndex) => (
          <SetRow
            key={set.id}
            control={control}
            name={`exercises.${exerciseIndex}.sets.${setIndex}`}
            setNumber={setIndex + 1}
            previousSet={<PreviousSet {...props} setIndex={setIndex} />}
            onRemove={sets.fields.length > 1 ? () => sets.remove(setIndex) : actions.onRemove}
          />
        ))}
        <Button
          variant="text"
          icon={Plus}
          label={t('addSet')}
          disabled={sets.fields.length >= MAX_SET_COUNT}
          onPress={copyLastSet}
        />
        <LiveRecordBadge {...props} />
      </Column>
    </Card>
  );
}
