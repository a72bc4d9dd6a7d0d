import { buildEdit } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import {
  convertFromFormValues,
  convertToFormValues,
  workoutFormSchema,
} from '@triada/domain/workouts/workout-form';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../forms/discard-guard';
import { useValidatedForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { RecordRoute } from '../../sync/record-route';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { reportFutureStart } from './form/start-fields';
import { WorkoutFields } from './form/workout-fields';
import { workoutStrings } from './strings';

function EditWorkoutForm({ workout }: { workout: RecordOf<'workout'> }): ReactNode {
  const t = useStrings(workoutStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const [initialValues] = useState(() => convertToFormValues(workout, getDeviceTime().timeZone));
  const form = useValidatedForm(workoutFormSchema, initialValues);

  const saveWorkout = form.handleSubmit(async (values) => {
    const now = getDeviceTime();
    const initialFields = convertFromFormValues(initialValues, now);
    const editedFields = convertFromFormValues(values, now);
    if (editedFields.startedAt !== initialFields.startedAt && editedFields.startedAt > now.instant) {
      reportFutureStart(form);
      return;
    }
    await store.saveChanges([buildEdit('workout', workout.id, initialFields, editedFields)]);
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('editWorkout')} />}
      footer={<Button label={tCommon('save')} onPress={saveWorkout} />}
    >
      <WorkoutFields form={form} savedStartedAt={workout.startedAt} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditWorkoutScreen(): ReactNode {
  const t = useStrings(workoutStrings);
  return (
    <RecordRoute
      type="workout"
      title={t('workout')}
      renderScreen={(workout) => <EditWorkoutForm workout={workout} />}
    />
  );
}
