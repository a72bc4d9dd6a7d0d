import { countrySchema } from '@triada/domain/profile/country';
import { getDefaultUnits, unitSystemSchema } from '@triada/domain/profile/units';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { useLocale, useStrings } from '../../../i18n/strings';
import { NameField } from '../../accounts/credential-fields';
import type { ProfileFormValues } from '../profile-form';
import { profileStrings } from '../strings';
import { listStateOptions } from '../us-states';

export function AboutFields(): ReactNode {
  const t = useStrings(profileStrings);
  const locale = useLocale();
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const country = useWatch({ control, name: 'country' });

  return (
    <>
      <NameField control={control} name="name" />
      <ChoiceField
        control={control}
        name="country"
        variant="segments"
        label={t('country')}
        options={countrySchema.options.map((value) => ({ value, label: t(`country.${value}`) }))}
        onSelect={(selectedCountry) => setValue('units', getDefaultUnits(selectedCountry))}
      />
      {country === 'US' && (
        <ChoiceField
          control={control}
          name="usState"
          variant="select"
          label={t('usState')}
          hint={t('usStateHint')}
          errorText={t('choiceError')}
          options={listStateOptions(locale)}
        />
      )}
      <ChoiceField
        control={control}
        name="units"
        variant="segments"
        label={t('units')}
        options={unitSystemSchema.options.map((value) => ({ value, label: t(`units.${value}`) }))}
      />
    </>
  );
}
