import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field } from '../ui/field';
import { Input, type InputProps } from '../ui/input';
import { useFormField, type FormFieldProps } from './use-form-field';

type TextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  InputProps & { isLabelHidden?: boolean };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, hint, errorText, isLabelHidden, ...inputProps } = props;
  const { value, error, onChange, registerInput } = useFormField(props);
  return (
    <Field label={isLabelHidden ? undefined : props.label} hint={hint} error={error}>
      <Input
        {...inputProps}
        ref={registerInput}
        value={typeof value === 'string' ? value : ''}
        isInvalid={error !== undefined}
        onChangeText={onChange}
      />
    </Field>
  );
}
