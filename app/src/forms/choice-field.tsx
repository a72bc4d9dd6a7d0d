import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { RadioList } from '../ui/check-row';
import { ChipGroup } from '../ui/chip';
import { Field } from '../ui/field';
import type { Option, OptionValue } from '../ui/option';
import { SegmentedControl } from '../ui/segmented-control';
import { Select } from '../ui/select';
import { useFormField, type FormFieldProps } from './use-form-field';

const CONTROLS = { chips: ChipGroup, segments: SegmentedControl, list: RadioList, select: Select };

interface ChoiceFieldProps<
  Values extends FieldValues,
  Value extends OptionValue,
> extends FormFieldProps<Values> {
  options: readonly Option<Value>[];
  variant?: keyof typeof CONTROLS;
  onSelect?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Value extends OptionValue>(
  props: ChoiceFieldProps<Values, Value>,
): ReactNode {
  const { value, error, onChange } = useFormField(props);
  const Control = CONTROLS[props.variant ?? 'chips'];

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    props.onSelect?.(selectedValue);
  }

  return (
    <Field label={props.label} hint={props.hint} error={error}>
      <Control
        label={props.label}
        options={props.options}
        value={value as Value | undefined}
        onChange={selectValue}
      />
    </Field>
  );
}
