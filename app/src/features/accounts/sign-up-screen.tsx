import { signUpEndpoint } from '@triada/domain/accounts/endpoints';
import { useState, type ReactNode } from 'react';
import { sendRequest } from '../../api/send-request';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useAuth } from './auth-context';
import { CodeStep } from './code-step';
import { EmailField, NameField } from './credential-fields';
import { usePendingSignUp, type PendingSignUp } from './pending-sign-up';
import { accountStrings } from './strings';
import { useSendCode } from './use-send-code';

const detailsSchema = signUpEndpoint.input.pick({ name: true, email: true });

export function SignUpScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const { apiConnection } = usePorts();
  const auth = useAuth();
  const sendCode = useSendCode('sign_up');
  const storedSignUp = usePendingSignUp();
  const [signUp, setSignUp] = useState(storedSignUp.get);
  const form = useValidatedForm(detailsSchema, { name: signUp?.name ?? '', email: signUp?.email ?? '' });

  async function updateSignUp(pendingSignUp: PendingSignUp): Promise<void> {
    await storedSignUp.set(pendingSignUp);
    setSignUp(pendingSignUp);
  }

  const submitDetails = form.handleSubmit(async (details) => {
    await sendCode(details.email);
    await updateSignUp({ ...details, isCodeSent: true });
  });

  if (signUp?.isCodeSent) {
    const { name, email } = signUp;
    return (
      <CodeStep
        purpose="sign_up"
        email={email}
        onBack={() => updateSignUp({ ...signUp, isCodeSent: false })}
        onSubmit={async (values) => {
          const credentials = await sendRequest(apiConnection, signUpEndpoint, {
            input: { ...values, name, email },
          });
          await storedSignUp.clear();
          await auth.signIn(credentials);
        }}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('signUpTitle')} />}
      footer={<Button label={t('sendCode')} onPress={submitDetails} />}
    >
      <NameField control={form.control} name="name" />
      <EmailField control={form.control} name="email" hint={t('emailHint')} />
    </Screen>
  );
}
