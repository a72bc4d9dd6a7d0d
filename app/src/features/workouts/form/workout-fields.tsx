import { convertLimits } from '@triada/domain/profile/units';
import {
  ACTIVITIES,
  DISTANCE_ACTIVITIES,
  MAX_DISTANCE_KM,
  WORKOUT_LIMITS_MINUTES,
  type Activity,
} from '@triada/domain/workouts/records';
import type { WorkoutFormValues } from '@triada/domain/workouts/workout-form';
import { memo, type ReactNode } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { NumberField } from '../../../forms/number-field';
import { useStrings } from '../../../i18n/strings';
import { SegmentedControl } from '../../../ui/segmented-control';
import { useDisplayUnits } from '../../profile/profile-context';
import { getActivityIcon } from '../activity-icons';
import { workoutStrings } from '../strings';
import { useUsualWorkouts } from '../workout-queries';
import { ExerciseList } from './exercise-list';
import { FieldRow } from './field-row';
import { StartFields } from './start-fields';

const DURATION_OPTIONS = [10, 20, 30, 45, 60].map((value) => ({ value, label: `${value} min` }));

interface WorkoutFieldsProps {
  form: UseFormReturn<WorkoutFormValues>;
  /** The stored start of the workout that is being edited. Undefined for a new workout. */
  savedStartedAt?: string;
}

function DurationFields({ form }: WorkoutFieldsProps): ReactNode {
  const t = useStrings(workoutStrings);
  const { distance } = useDisplayUnits();
  const { control } = form;
  const [activity, minutes] = useWatch({ control, name: ['activity', 'minutes'] });
  const distanceLimits = convertLimits({ min: 0, max: MAX_DISTANCE_KM }, distance);

  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="minutes"
          inputMode="numeric"
          label={t('minutes')}
          errorText={t('minutesError', WORKOUT_LIMITS_MINUTES)}
        />
        {DISTANCE_ACTIVITIES.includes(activity) && (
          <NumberField
            control={control}
            name="distanceKm"
            unit={distance}
            decimalCount={2}
            label={t('distance')}
            errorText={t('distanceError', { ...distanceLimits, unit: distance.symbol })}
          />
        )}
      </FieldRow>
      <SegmentedControl
        label={t('minutes')}
        options={DURATION_OPTIONS}
        value={minutes}
        onChange={(value) => form.setValue('minutes', value, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}

function ActivityField({ form, savedStartedAt }: WorkoutFieldsProps): ReactNode {
  const t = useStrings(workoutStrings);
  const usualWorkouts = useUsualWorkouts();

  function applyActivityDefaults(selectedActivity: Activity): void {
    if (!DISTANCE_ACTIVITIES.includes(selectedActivity)) form.setValue('distanceKm', null);

    const usualWorkout = usualWorkouts?.find((workout) => workout.activity === selectedActivity);
    const hasOwnDuration = savedStartedAt !== undefined || form.getFieldState('minutes').isDirty;
    if (usualWorkout && !hasOwnDuration) form.resetField('minutes', { defaultValue: usualWorkout.minutes });
  }

  return (
    <ChoiceField
      control={form.control}
      name="activity"
      label={t('activity')}
      options={ACTIVITIES.map((value) => ({
        value,
        label: t(`activity.${value}`),
        icon: getActivityIcon(value),
      }))}
      onSelect={applyActivityDefaults}
    />
  );
}

/** Memoized, because `useForm` renders its caller a second time when it mounts. */
export const WorkoutFields = memo(function WorkoutFields({
  form,
  savedStartedAt,
}: WorkoutFieldsProps): ReactNode {
  const { control } = form;
  const activity = useWatch({ control, name: 'activity' });
  const exercises = useFieldArray({ control, name: 'exercises' });
  const hasExercises = exercises.fields.length > 0;

  return (
    <>
      {/* Hidden once there are exercises, so that a stray tap can't discard them. */}
      {!hasExercises && <ActivityField form={form} savedStartedAt={savedStartedAt} />}
      {(hasExercises || activity === 'weights') && (
        <ExerciseList form={form} exercises={exercises} savedStartedAt={savedStartedAt} />
      )}
      <DurationFields form={form} />
      <StartFields control={control} isNew={savedStartedAt === undefined} />
    </>
  );
});
