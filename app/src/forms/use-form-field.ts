import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shown while the value fails the schema. It should say what a valid value is. */
  errorText?: string;
}

interface FormField {
  value: unknown;
  error: string | undefined;
  onChange: (value: unknown) => void;
  /** Lets the form focus its first invalid input. */
  registerInput: RefCallBack;
}

/** An error set with `form.setError(name, { type: SERVER_ERROR_TYPE, message })` shows its own message. */
export const SERVER_ERROR_TYPE = 'server';

export function useFormField<Values extends FieldValues>({
  control,
  name,
  errorText,
}: FormFieldProps<Values>): FormField {
  const t = useStrings(commonStrings);
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.type === SERVER_ERROR_TYPE ? fieldState.error.message : errorText;

  return {
    value: field.value,
    error: fieldState.invalid ? (message ?? t('invalidValue')) : undefined,
    onChange: field.onChange,
    registerInput: field.ref,
  };
}
