import type { LocalDateTime } from '@triada/domain/time/calendar';
import { workoutSchema } from '@triada/domain/workouts/records';
import { getLocalStart, type WorkoutFormValues } from '@triada/domain/workouts/workout-form';
import { getStartInstant } from '@triada/domain/workouts/workout-interval';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { getTranslator, useStrings } from '../../../i18n/strings';
import { useDeviceTime } from '../../../time/clock';
import { DateTimeInput } from '../../../ui/date-time-input';
import { Field } from '../../../ui/field';
import { showToast } from '../../../ui/toast-store';
import { workoutStrings } from '../strings';
import { FieldRow } from './field-row';

/** Also shows a toast, because a picker can't take focus and a long list of exercises may hide it. */
export function reportFutureStart(form: UseFormReturn<WorkoutFormValues>): void {
  form.setError('start', { type: 'max' });
  showToast({ message: getTranslator(workoutStrings)('futureStartError') });
}

/** Until the user picks a start, it follows the duration, so that the workout ends now. */
export function StartFields({
  control,
  isNew,
}: {
  control: Control<WorkoutFormValues>;
  isNew: boolean;
}): ReactNode {
  const t = useStrings(workoutStrings);
  const now = useDeviceTime();
  const { field, fieldState } = useController({ control, name: 'start' });
  const minutes = workoutSchema.shape.minutes.safeParse(useWatch({ control, name: 'minutes' })).data ?? 0;
  const start =
    field.value ??
    getLocalStart({ date: now.date, startedAt: getStartInstant(now.instant, minutes) }, now.timeZone);
  const updateStart = (update: Partial<LocalDateTime>): void => field.onChange({ ...start, ...update });

  return (
    <Field
      error={fieldState.invalid ? t('futureStartError') : undefined}
      hint={isNew && start.date < now.date ? t('backDatedHint') : undefined}
    >
      <FieldRow>
        <Field label={t('date')}>
          <DateTimeInput
            mode="date"
            label={t('date')}
            value={start.date}
            maxDate={now.date}
            onChange={(date) => updateStart({ date })}
          />
        </Field>
        <Field label={t('startTime')}>
          <DateTimeInput
            mode="time"
            label={t('startTime')}
            value={start.time}
            onChange={(time) => updateStart({ time })}
          />
        </Field>
      </FieldRow>
    </Field>
  );
}
