import { signUpEndpoint } from '@triada/domain/accounts/endpoints';
import { useState, type ReactNode } from 'react';
import { sendRequest } from '../../api/send-request';
import { usePorts } from '../../ports/ports';
import { usePendingSignUp, type PendingSignUp } from './account-drafts';
import { useAuth } from './auth-context';
import { CodeStep } from './code-step';
import { redeemCodeOrSignIn } from './redeem-code';
import { SignUpDetailsStep } from './sign-up-details-step';
import { useSendCode } from './use-send-code';

export function SignUpScreen(): ReactNode {
  const { apiConnection } = usePorts();
  const auth = useAuth();
  const sendCode = useSendCode('sign_up');
  const storedSignUp = usePendingSignUp();
  const [signUp, setSignUp] = useState(storedSignUp.get);

  async function updateSignUp(pendingSignUp: PendingSignUp): Promise<void> {
    await storedSignUp.set(pendingSignUp);
    setSignUp(pendingSignUp);
  }

  if (!signUp?.isCodeSent) {
    return (
      <SignUpDetailsStep
        onSubmit={async (details) => {
          await sendCode(details.email);
          await updateSignUp({ ...details, isCodeSent: true });
        }}
      />
    );
  }

  const { name, email } = signUp;
  return (
    <CodeStep
      purpose="sign_up"
      email={email}
      onBack={() => updateSignUp({ ...signUp, isCodeSent: false })}
      onSubmit={async (values) => {
        const input = { ...values, name, email };
        const redemption = sendRequest(apiConnection, signUpEndpoint, { input });
        await auth.signIn(await redeemCodeOrSignIn(apiConnection, redemption, input));
      }}
    />
  );
}
