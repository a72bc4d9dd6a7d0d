import { parseCents, parseNumber } from '@triada/domain/input/numbers';
import { convertFromMetric, convertToMetric, type DisplayUnit } from '@triada/domain/profile/units';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonStrings } from '../i18n/common-strings';
import { useFormatters } from '../i18n/formatters';
import { useStrings } from '../i18n/strings';
import { Field } from '../ui/field';
import { Input, type InputProps } from '../ui/input';
import { Text } from '../ui/text';
import { useFormField, type FormFieldProps } from './use-form-field';

type NumericFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  InputProps & { isLabelHidden?: boolean };

interface NumberCodec {
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
  /** Replaces `errorText` while the text doesn't parse. */
  parseErrorText?: string;
}

/**
 * The form's value is the parsed number, null when the input is empty, or the raw text when it doesn't parse.
 * The value changes only when the user types, so saving an untouched field can't round it.
 */
export function ParsedField<Values extends FieldValues>(
  props: NumericFieldProps<Values> & NumberCodec,
): ReactNode {
  const {
    control,
    name,
    hint,
    errorText,
    isLabelHidden,
    parseText,
    formatValue,
    parseErrorText,
    ...inputProps
  } = props;
  const t = useStrings(commonStrings);
  const { value, error, onChange, registerInput } = useFormField(props);
  const [lastEdit, setLastEdit] = useState<{ text: string; value: unknown }>();

  function getErrorText(): string | undefined {
    const isParseError = error !== undefined && typeof value === 'string';
    return isParseError ? (parseErrorText ?? t('invalidNumber')) : error;
  }

  function getDisplayText(): string {
    if (lastEdit && lastEdit.value === value) return lastEdit.text;
    if (typeof value === 'number') return formatValue(value);
    return typeof value === 'string' ? value : '';
  }

  function changeText(text: string): void {
    const newValue = text.trim() === '' ? null : (parseText(text) ?? text);
    setLastEdit({ text, value: newValue });
    onChange(newValue);
  }

  return (
    <Field label={isLabelHidden ? undefined : props.label} hint={hint} error={getErrorText()}>
      <Input
        inputMode="decimal"
        selectTextOnFocus
        {...inputProps}
        ref={registerInput}
        value={getDisplayText()}
        isInvalid={error !== undefined}
        onChangeText={changeText}
      />
    </Field>
  );
}

const NO_UNIT: DisplayUnit = { symbol: '', metricFactor: 1 };

/** With a `unit`, the user types in that unit and the form holds the metric value. */
export function NumberField<Values extends FieldValues>({
  unit = NO_UNIT,
  decimalCount = 1,
  ...props
}: NumericFieldProps<Values> & { unit?: DisplayUnit; decimalCount?: number }): ReactNode {
  return (
    <ParsedField
      trailing={<Text color="muted">{unit.symbol}</Text>}
      {...props}
      formatValue={(value) => String(convertFromMetric(value, unit, decimalCount))}
      parseText={(text) => {
        const displayValue = parseNumber(text.toLowerCase().replace(unit.symbol, ''));
        return displayValue === null ? null : convertToMetric(displayValue, unit);
      }}
    />
  );
}

/** The form holds integer cents. */
export function MoneyField<Values extends FieldValues>(props: NumericFieldProps<Values>): ReactNode {
  const t = useStrings(commonStrings);
  const { formatMoney } = useFormatters();
  return (
    <ParsedField
      errorText={t('invalidAmount')}
      parseErrorText={t('invalidAmount')}
      leading={
        <Text variant="reading" color="muted">
          $
        </Text>
      }
      {...props}
      formatValue={(cents) => formatMoney(cents).replace('$', '')}
      parseText={parseCents}
    />
  );
}
