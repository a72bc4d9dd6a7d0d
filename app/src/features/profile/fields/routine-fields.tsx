import { MAX_ROUTINE_LENGTH, profileSchema } from '@triada/domain/profile/records';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { DateTimeField } from '../../../forms/date-time-field';
import { TextField } from '../../../forms/text-field';
import { useStrings } from '../../../i18n/strings';
import type { ProfileFormValues } from '../profile-form';
import { profileStrings } from '../strings';

export function RoutineFields(): ReactNode {
  const t = useStrings(profileStrings);
  const { control } = useFormContext<ProfileFormValues>();
  const activityOptions = [...profileSchema.shape.activityLevel.values].map((value) => ({
    value,
    label: t(`activity.${value}`),
    description: t(`activity.${value}.detail`),
  }));

  return (
    <>
      <DateTimeField control={control} name="wakeTime" mode="time" label={t('wakeTime')} />
      <TextField
        control={control}
        name="routineText"
        label={t('routineText')}
        hint={t('routineHint')}
        placeholder={t('routinePlaceholder')}
        maxLength={MAX_ROUTINE_LENGTH}
        multiline
      />
      <ChoiceField
        control={control}
        name="activityLevel"
        variant="list"
        label={t('activityLevel')}
        options={activityOptions}
      />
    </>
  );
}
