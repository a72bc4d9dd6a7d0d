import { buildCreate } from '@triada/domain/sync/changes';
import { findNewRecord } from '@triada/domain/workouts/personal-records';
import { ACTIVITIES, type WorkoutExercise } from '@triada/domain/workouts/records';
import {
  convertFromFormValues,
  workoutFormSchema,
  type WorkoutFormValues,
} from '@triada/domain/workouts/workout-form';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { LocalDatabase } from '../../db/local-database';
import { useDraftForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button, IconButton } from '../../ui/button';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast-store';
import { exerciseStrings } from './exercise-strings';
import { reportFutureStart } from './form/start-fields';
import { WorkoutFields } from './form/workout-fields';
import { workoutStrings } from './strings';
import { WORKOUT_DRAFT_KEY } from './workout-draft';
import { DEFAULT_WORKOUT, listExerciseSessions, listSessionSets, useUsualWorkouts } from './workout-queries';

async function countNewRecords(
  database: LocalDatabase,
  unsavedExercises: WorkoutExercise[],
): Promise<number> {
  let recordCount = 0;
  for (const { exerciseId, sets } of unsavedExercises) {
    const earlierSessions = await listExerciseSessions(database, exerciseId);
    if (findNewRecord(sets, listSessionSets(earlierSessions))) recordCount += 1;
  }
  return recordCount;
}

function NewWorkoutForm({ defaultValues }: { defaultValues: WorkoutFormValues }): ReactNode {
  const t = useStrings(workoutStrings);
  const tExercises = useStrings(exerciseStrings);
  const tCommon = useStrings(commonStrings);
  const { store, database } = useSession();
  const { form, draft } = useDraftForm(WORKOUT_DRAFT_KEY, workoutFormSchema, defaultValues);

  const saveWorkout = form.handleSubmit(async (values) => {
    const now = getDeviceTime();
    const workout = { ...convertFromFormValues(values, now), loggedOn: now.date };
    if (workout.startedAt > now.instant) {
      reportFutureStart(form);
      return;
    }

    const recordCount = await countNewRecords(database, workout.exercises ?? []);
    await store.saveChanges([buildCreate('workout', randomUUID(), workout)]);
    await draft.clear();
    navigateBack();
    if (recordCount > 0) showToast({ message: tExercises('savedWithRecords', { count: recordCount }) });
    else if (workout.date !== now.date) showToast({ message: t('saved') });
  });

  async function discardDraft(): Promise<void> {
    const values = draft.get();
    await draft.clear();
    navigateBack();
    if (!values) return;

    const restoreDraft = async (): Promise<void> => {
      await draft.set(values);
      router.navigate('/workouts/new');
    };
    showToast({ message: t('draftDiscarded'), action: { label: tCommon('undo'), onPress: restoreDraft } });
  }

  const discardButton = (
    <IconButton icon={Trash} color="muted" label={t('discardDraft')} onPress={discardDraft} />
  );
  return (
    <Screen
      header={<Header title={t('logWorkout')} trailing={discardButton} />}
      footer={<Button label={tCommon('save')} onPress={saveWorkout} />}
    >
      <WorkoutFields form={form} />
    </Screen>
  );
}

/** Starts from the `activity` search parameter or the last activity, with that activity's last duration. */
export function NewWorkoutScreen(): ReactNode {
  const t = useStrings(workoutStrings);
  const params = useLocalSearchParams<{ activity?: string }>();
  const usualWorkouts = useUsualWorkouts();
  if (!usualWorkouts) return <Screen header={<Header title={t('logWorkout')} />} />;

  const activity =
    ACTIVITIES.find((name) => name === params.activity) ?? (usualWorkouts[0] ?? DEFAULT_WORKOUT).activity;
  const { minutes } = usualWorkouts.find((workout) => workout.activity === activity) ?? DEFAULT_WORKOUT;
  return (
    <NewWorkoutForm defaultValues={{ activity, minutes, distanceKm: null, exercises: [], start: null }} />
  );
}
