import { parseNumber, roundToDecimals } from '@triada/domain/input/numbers';
import { HEIGHT_LIMITS_CM } from '@triada/domain/profile/records';
import {
  convertFromFeetAndInches,
  convertToFeetAndInches,
  parseHeightCm,
} from '@triada/domain/profile/units';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ParsedField } from '../../../forms/number-field';
import { useFormField, type FormFieldProps } from '../../../forms/use-form-field';
import { useStrings } from '../../../i18n/strings';
import { Field } from '../../../ui/field';
import { Input } from '../../../ui/input';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { ProfileFormValues } from '../profile-form';
import { profileStrings } from '../strings';

const HEIGHT_PARTS = [
  { part: 'feet', symbol: 'ft' },
  { part: 'inches', symbol: 'in' },
] as const;

function FeetAndInchesField(props: FormFieldProps<ProfileFormValues>): ReactNode {
  const t = useStrings(profileStrings);
  const { value, error, onChange } = useFormField(props);
  const [texts, setTexts] = useState(() => {
    const height = typeof value === 'number' ? convertToFeetAndInches(value) : undefined;
    return { feet: String(height?.feet ?? ''), inches: String(height?.inches ?? '') };
  });

  function changeTexts(newTexts: typeof texts): void {
    const feet = parseNumber(newTexts.feet);
    const inches = newTexts.inches.trim() === '' ? 0 : parseNumber(newTexts.inches);
    setTexts(newTexts);
    onChange(feet === null || inches === null ? null : convertFromFeetAndInches({ feet, inches }));
  }

  return (
    <Field label={props.label} error={error}>
      <Row>
        {HEIGHT_PARTS.map(({ part, symbol }) => (
          <Column key={part} fill>
            <Input
              label={t(part)}
              inputMode="numeric"
              value={texts[part]}
              isInvalid={error !== undefined}
              trailing={<Text color="muted">{symbol}</Text>}
              onChangeText={(text) => changeTexts({ ...texts, [part]: text })}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

export function HeightField(): ReactNode {
  const t = useStrings(profileStrings);
  const { control } = useFormContext<ProfileFormValues>();
  const units = useWatch({ control, name: 'units' });
  const errorText = t(`heightError.${units}`, HEIGHT_LIMITS_CM);
  const fieldProps = { control, name: 'heightCm', label: t('height'), errorText } as const;

  if (units === 'us') return <FeetAndInchesField {...fieldProps} />;
  return (
    <ParsedField
      {...fieldProps}
      trailing={<Text color="muted">cm</Text>}
      parseText={parseHeightCm}
      formatValue={(heightCm) => String(roundToDecimals(heightCm, 1))}
    />
  );
}
