import { convertLimits, type DisplayUnit } from '@triada/domain/profile/units';
import { WEIGHT_LIMITS_KG } from '@triada/domain/progress/records';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField } from '../../forms/number-field';
import type { FormFieldProps } from '../../forms/use-form-field';
import { useStrings } from '../../i18n/strings';
import { profileStrings } from '../profile/strings';

export function WeightField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'> & { unit: DisplayUnit },
): ReactNode {
  const t = useStrings(profileStrings);
  const errorText = t('weightError', {
    ...convertLimits(WEIGHT_LIMITS_KG, props.unit),
    unit: props.unit.symbol,
  });
  return <NumberField {...props} label={t('weight')} errorText={errorText} />;
}
