import { signInEndpoint } from '@triada/domain/accounts/endpoints';
import { ApiError } from '@triada/domain/api/api-error';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { sendRequest } from '../../api/send-request';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAction } from '../../ui/use-action';
import { AccountIntro } from './account-intro';
import { useAuth, useAuthState } from './auth-context';
import { EmailField, PasswordField } from './credential-fields';
import { accountStrings } from './strings';

/** The `email` search parameter prefills the form. */
export function SignInScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const { apiConnection } = usePorts();
  const auth = useAuth();
  const { expiredEmail } = useAuthState();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useValidatedForm(signInEndpoint.input, {
    email: params.email ?? expiredEmail ?? '',
    password: '',
  });
  const [errorMessage, setErrorMessage] = useState<string>();

  const { runAction: signIn, isPending } = useAction(
    form.handleSubmit(async (input) => {
      setErrorMessage(undefined);
      try {
        await auth.signIn(await sendRequest(apiConnection, signInEndpoint, { input }));
      } catch (error) {
        const isRefusal = error instanceof ApiError && error.status < 500;
        const messagesByCode = { invalid_credentials: t('invalidCredentials') };
        setErrorMessage(isRefusal ? describeError(error, messagesByCode) : t('unreachable'));
      }
    }),
  );

  function openPasswordReset(): void {
    router.navigate({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      header={<Header title={t('signInTitle')} />}
      footer={<Button label={t('signIn')} onPress={signIn} isBusy={isPending} />}
    >
      <AccountIntro formName="signIn" />
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        errorText={t('passwordError')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button variant="text" label={t('forgotPassword')} onPress={openPasswordReset} />
    </Screen>
  );
}
