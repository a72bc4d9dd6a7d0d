import { resetPasswordEndpoint } from '@triada/domain/accounts/endpoints';
import { useState, type ReactNode } from 'react';
import { sendRequest } from '../../api/send-request';
import { useDeviceStorage } from '../../db/device-storage';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useAuth } from './auth-context';
import { CodeStep } from './code-step';
import { EmailField } from './credential-fields';
import { redeemCodeOrSignIn } from './redeem-code';
import { accountStrings } from './strings';
import { useSendCode } from './use-send-code';

const emailFormSchema = resetPasswordEndpoint.input.pick({ email: true });

export function ResetPasswordScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const { apiConnection } = usePorts();
  const auth = useAuth();
  const sendCode = useSendCode('password_reset');
  // Stored, so that the code can still be entered if the app ends while the user reads their mail.
  const storedEmail = useDeviceStorage().getEntry<string>('passwordResetEmail');
  const [email, setEmail] = useState(storedEmail.get);
  const form = useValidatedForm(emailFormSchema, { email: email ?? '' });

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
        await storedEmail.clear();
      }}
    />
  );
}
