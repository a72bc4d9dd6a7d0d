import { getMaxBirthYear, profileSchema } from '@triada/domain/profile/records';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { NumberField } from '../../../forms/number-field';
import { useStrings } from '../../../i18n/strings';
import type { ProfileFormValues } from '../profile-form';
import { profileStrings } from '../strings';
import { HeightField } from './height-field';

/** The choices come first, because the form scrolls to an invalid text input but not to an invalid choice. */
export function BodyFields({ weightField }: { weightField?: ReactNode }): ReactNode {
  const t = useStrings(profileStrings);
  const { control } = useFormContext<ProfileFormValues>();

  return (
    <>
      <ChoiceField
        control={control}
        name="goal"
        label={t('goal')}
        errorText={t('choiceError')}
        options={profileSchema.shape.goal.options.map((value) => ({ value, label: t(`goal.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('sex')}
        hint={t('sexHint')}
        errorText={t('choiceError')}
        options={profileSchema.shape.sex.options.map((value) => ({ value, label: t(`sex.${value}`) }))}
      />
      <NumberField
        control={control}
        name="birthYear"
        label={t('birthYear')}
        errorText={t('birthYearError', { max: getMaxBirthYear(new Date()) })}
        inputMode="numeric"
        maxLength={4}
      />
      <HeightField />
      {weightField}
    </>
  );
}
