import { PASSWORD_LENGTH_LIMITS } from '@triada/domain/accounts/endpoints';
import { MAX_NAME_LENGTH } from '@triada/domain/profile/records';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../forms/text-field';
import type { FormFieldProps } from '../../forms/use-form-field';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/button';
import { InputAccessory, type InputProps } from '../../ui/input';
import { accountStrings } from './strings';

export function NameField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  const t = useStrings(accountStrings);
  const inputProps = { maxLength: MAX_NAME_LENGTH, autoComplete: 'name', autoCapitalize: 'words' } as const;
  return <TextField {...props} {...inputProps} label={t('name')} errorText={t('nameError')} />;
}

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  const t = useStrings(accountStrings);
  return (
    <TextField
      {...props}
      label={t('email')}
      errorText={t('emailError')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values> & InputProps,
): ReactNode {
  const t = useStrings(accountStrings);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      maxLength={PASSWORD_LENGTH_LIMITS.max}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <InputAccessory>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            color="muted"
            label={t(isVisible ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </InputAccessory>
      }
    />
  );
}
