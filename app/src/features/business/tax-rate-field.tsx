import { MAX_TAX_PCT } from '@triada/domain/business/records';
import { parseNumber } from '@triada/domain/input/numbers';
import type { Country } from '@triada/domain/profile/country';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ParsedField } from '../../forms/number-field';
import type { FormFieldProps } from '../../forms/use-form-field';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { businessStrings } from './strings';

/** A rate has no thousands, so "8,875" is a decimal. */
function parseRate(text: string): number | null {
  return parseNumber(text.replace('%', '').replace(',', '.'));
}

export function TaxRateField<Values extends FieldValues>({
  country,
  ...props
}: Omit<FormFieldProps<Values>, 'label'> & { country: Country }): ReactNode {
  const t = useStrings(businessStrings);
  return (
    <ParsedField
      {...props}
      label={t(`taxRate.${country}`)}
      errorText={t('taxError', { max: MAX_TAX_PCT })}
      trailing={<Text color="muted">%</Text>}
      parseText={parseRate}
      formatValue={String}
    />
  );
}
