import { buildCreate, buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import { convertCustomExercise } from '@triada/domain/workouts/exercise-search';
import {
  customExerciseSchema,
  MAX_EXERCISE_NAME_LENGTH,
  MUSCLE_GROUPS,
  type CustomExercise,
  type Exercise,
} from '@triada/domain/workouts/records';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../forms/choice-field';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { exerciseStrings } from '../exercise-strings';
import { muscleStrings } from '../muscle-strings';

/** Has an `id` if the exercise already exists. */
export type EditableExercise = Partial<CustomExercise> & { id?: string };

interface CustomExerciseFormProps {
  exercise: EditableExercise;
  onSaved: (exercise: Exercise) => void;
  onDeleted: (exerciseId: string) => void;
  onCancel: () => void;
}

export function CustomExerciseForm({
  exercise,
  onSaved,
  onDeleted,
  onCancel,
}: CustomExerciseFormProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const tMuscles = useStrings(muscleStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const initialValues = pickKnownFields(customExerciseSchema, exercise);
  const form = useValidatedForm(customExerciseSchema, initialValues);
  const existingId = exercise.id;

  const saveExercise = form.handleSubmit(async (values) => {
    const id = existingId ?? randomUUID();
    await store.saveChanges([
      existingId
        ? buildEdit('customExercise', id, initialValues, values)
        : buildCreate('customExercise', id, values),
    ]);
    onSaved(convertCustomExercise({ ...values, id }));
  });

  const deleteButton = existingId !== undefined && (
    <DeleteRecordButton
      type="customExercise"
      id={existingId}
      name={exercise.name ?? ''}
      onDeleted={() => onDeleted(existingId)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t(existingId ? 'editExercise' : 'createExercise')}
          trailing={deleteButton}
          onBack={onCancel}
        />
      }
      footer={<Button label={tCommon('save')} onPress={saveExercise} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        errorText={t('nameError', { max: MAX_EXERCISE_NAME_LENGTH })}
      />
      <ChoiceField
        control={form.control}
        name="muscleGroup"
        label={t('muscle')}
        errorText={t('muscleError')}
        options={MUSCLE_GROUPS.map((value) => ({ value, label: tMuscles(`muscle.${value}`) }))}
      />
    </Screen>
  );
}
