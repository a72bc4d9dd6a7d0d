import {
  PASSWORD_LENGTH_LIMITS,
  resetPasswordEndpoint,
  type CodePurpose,
} from '@triada/domain/accounts/endpoints';
import { hasErrorCode } from '@triada/domain/api/api-error';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { TextField } from '../../forms/text-field';
import { SERVER_ERROR_TYPE } from '../../forms/use-form-field';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast-store';
import { PasswordField } from './credential-fields';
import { accountStrings } from './strings';
import { useSendCode } from './use-send-code';

const codeFormSchema = resetPasswordEndpoint.input.pick({ code: true, password: true });

interface CodeStepProps {
  purpose: CodePurpose;
  email: string;
  onSubmit: (values: { code: string; password: string }) => Promise<void>;
  onBack: () => unknown;
}

/** The second step of sign-up and of password reset: the e-mailed code and a new password. */
export function CodeStep({ purpose, email, onSubmit, onBack }: CodeStepProps): ReactNode {
  const t = useStrings(accountStrings);
  const sendCode = useSendCode(purpose);
  const form = useValidatedForm(codeFormSchema, { code: '', password: '' });
  const isSignUp = purpose === 'sign_up';
  const passwordRule = t('newPasswordHint', PASSWORD_LENGTH_LIMITS);

  const submitCode = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_code')) throw error;
      form.setError('code', { type: SERVER_ERROR_TYPE, message: t('invalidCode') }, { shouldFocus: true });
    }
  });

  async function resendCode(): Promise<void> {
    await sendCode(email);
    showToast({ message: t('codeResent') });
  }

  return (
    <Screen
      header={<Header title={t(isSignUp ? 'signUpTitle' : 'resetTitle')} onBack={onBack} />}
      footer={<Button label={t(isSignUp ? 'createAccount' : 'resetPassword')} onPress={submitCode} />}
    >
      <Notice tone="mind" icon={Mail} message={t('codeSent', { email })} />
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        errorText={t('codeError')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={passwordRule}
        errorText={passwordRule}
        autoComplete="new-password"
      />
      <Button variant="text" label={t('resendCode')} onPress={resendCode} />
      {isSignUp && (
        <Button
          variant="text"
          label={t('haveAccount')}
          onPress={() => router.navigate({ pathname: '/sign-in', params: { email } })}
        />
      )}
    </Screen>
  );
}
