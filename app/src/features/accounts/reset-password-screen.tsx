import { resetPasswordEndpoint } from '@triada/domain/accounts/endpoints';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { sendRequest } from '../../api/send-request';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { usePasswordResetEmail } from './account-drafts';
import { AccountIntro } from './account-intro';
import { useAuth } from './auth-context';
import { CodeStep } from './code-step';
import { EmailField } from './credential-fields';
import { redeemCodeOrSignIn } from './redeem-code';
import { accountStrings } from './strings';
import { useSendCode } from './use-send-code';

const emailFormSchema = resetPasswordEndpoint.input.pick({ email: true });

/** The `email` search parameter prefills the form. */
export function ResetPasswordScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const { apiConnection } = usePorts();
  const auth = useAuth();
  const sendCode = useSendCode('password_reset');
  const params = useLocalSearchParams<{ email?: string }>();
  const storedEmail = usePasswordResetEmail();
  const [email, setEmail] = useState(storedEmail.get);
  const form = useValidatedForm(emailFormSchema, { email: email ?? params.email ?? '' });

  const submitEmail = form.handleSubmit(async (values) => {
    await sendCode(values.email);
    await storedEmail.set(values.email);
    setEmail(values.email);
  });

  async function clearEmail(): Promise<void> {
    await storedEmail.clear();
    setEmail(undefined);
  }

  if (email === undefined) {
    return (
      <Screen
        header={<Header title={t('resetTitle')} />}
        footer={<Button label={t('sendCode')} onPress={submitEmail} />}
      >
        <AccountIntro formName="reset" />
        <EmailField control={form.control} name="email" hint={t('emailHint')} />
      </Screen>
    );
  }

  return (
    <CodeStep
      purpose="password_reset"
      email={email}
      onBack={clearEmail}
      onSubmit={async (values) => {
        const input = { ...values, email };
        const redemption = sendRequest(apiConnection, resetPasswordEndpoint, { input });
        await auth.signIn(await redeemCodeOrSignIn(apiConnection, redemption, input));
      }}
    />
  );
}
