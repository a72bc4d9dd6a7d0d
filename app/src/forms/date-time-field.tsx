import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateTimeInput } from '../ui/date-time-input';
import { Field } from '../ui/field';
import { useFormField, type FormFieldProps } from './use-form-field';

interface DateTimeFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  mode: 'date' | 'time';
  maxDate?: string;
}

/** The form must give this field a default value. */
export function DateTimeField<Values extends FieldValues>(props: DateTimeFieldProps<Values>): ReactNode {
  const { value, error, onChange } = useFormField(props);
  return (
    <Field label={props.label} hint={props.hint} error={error}>
      <DateTimeInput
        mode={props.mode}
        label={props.label}
        maxDate={props.maxDate}
        value={String(value)}
        onChange={onChange}
      />
    </Field>
  );
}
