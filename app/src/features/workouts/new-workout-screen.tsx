import { convertLimits } from '@triada/domain/profile/units';
import { buildCreate } from '@triada/domain/sync/changes';
import { getInstant } from '@triada/domain/time/calendar';
import {
  ACTIVITIES,
  DISTANCE_ACTIVITIES,
  MAX_DISTANCE_KM,
  WORKOUT_LIMITS_MINUTES,
  workoutSchema,
} from '@triada/domain/workouts/records';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../forms/choice-field';
import { NumberField } from '../../forms/number-field';
import { useDraftForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { useDisplayUnits } from '../profile/profile-context';
import { workoutStrings } from './strings';

const workoutFormSchema = workoutSchema.pick({ activity: true, minutes: true, distanceKm: true });

export function NewWorkoutScreen(): ReactNode {
  const t = useStrings(workoutStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const { distance } = useDisplayUnits();
  const { form, draft } = useDraftForm('workout', workoutFormSchema, { activity: 'walking', minutes: 30 });
  const activity = useWatch({ control: form.control, name: 'activity' });
  const distanceLimits = convertLimits({ min: 0, max: MAX_DISTANCE_KM }, distance);

  const saveWorkout = form.handleSubmit(async (values) => {
    const now = getDeviceTime();
    const startedAt = getInstant(now, now.timeZone).toISOString();
    await store.saveChanges([
      buildCreate('workout', randomUUID(), { ...values, date: now.date, loggedOn: now.date, startedAt }),
    ]);
    await draft.clear();
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('logWorkout')} />}
      footer={<Button label={tCommon('save')} onPress={saveWorkout} />}
    >
      <ChoiceField
        control={form.control}
        name="activity"
        label={t('activity')}
        options={ACTIVITIES.map((value) => ({ value, label: t(`activity.${value}`) }))}
        onSelect={(selectedActivity) => {
          if (!DISTANCE_ACTIVITIES.includes(selectedActivity)) form.unregister('distanceKm');
        }}
      />
      <NumberField
        control={form.control}
        name="minutes"
        inputMode="numeric"
        label={t('minutes')}
        errorText={t('minutesError', WORKOUT_LIMITS_MINUTES)}
      />
      {DISTANCE_ACTIVITIES.includes(activity) && (
        <NumberField
          control={form.control}
          name="distanceKm"
          unit={distance}
          decimalCount={2}
          label={t('distance')}
          errorText={t('distanceError', { ...distanceLimits, unit: distance.symbol })}
        />
      )}
    </Screen>
  );
}
