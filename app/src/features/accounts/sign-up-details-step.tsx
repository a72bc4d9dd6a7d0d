import { signUpEndpoint } from '@triada/domain/accounts/endpoints';
import { inviteCodeSchema } from '@triada/domain/invites/invite-code';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { useDeviceStorage } from '../../db/device-storage';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { takeInstallReferrerCode } from '../invites/install-referrer';
import { findInviteCodeError, InviteCodeField } from '../invites/invite-code-field';
import { joinStrings } from '../invites/join-strings';
import { usePendingInviteCode } from '../invites/pending-invite-code';
import { usePendingSignUp } from './account-drafts';
import { AccountIntro } from './account-intro';
import { EmailField, NameField } from './credential-fields';
import { accountStrings } from './strings';

const detailsSchema = signUpEndpoint.input
  .pick({ name: true, email: true })
  .extend({ inviteCode: inviteCodeSchema.or(z.string().trim().length(0)) });

interface SignUpDetailsStepProps {
  onSubmit: (details: { name: string; email: string }) => Promise<void>;
}

/** The first step of sign-up. It only checks the invite code: the user accepts it once the account exists. */
export function SignUpDetailsStep({ onSubmit }: SignUpDetailsStepProps): ReactNode {
  const t = useStrings(accountStrings);
  const tJoin = useStrings(joinStrings);
  const { apiConnection } = usePorts();
  const deviceStorage = useDeviceStorage();
  const pendingSignUp = usePendingSignUp();
  const pendingInviteCode = usePendingInviteCode();
  const form = useValidatedForm(detailsSchema, {
    name: pendingSignUp.get()?.name ?? '',
    email: pendingSignUp.get()?.email ?? '',
    inviteCode: pendingInviteCode.get() ?? '',
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: { name, email, inviteCode } }) => {
          const normalizedCode = inviteCodeSchema.safeParse(inviteCode).data;
          if (normalizedCode === undefined) void pendingInviteCode.clear();
          else void pendingInviteCode.set(normalizedCode);
          void pendingSignUp.set({ isCodeSent: false, ...pendingSignUp.get(), name, email });
        },
      }),
    [form, pendingSignUp, pendingInviteCode],
  );

  useEffect(() => {
    void takeInstallReferrerCode(deviceStorage).then((code) => {
      if (code !== undefined && form.getValues('inviteCode') === '') form.setValue('inviteCode', code);
    });
  }, [form, deviceStorage]);

  const submitDetails = form.handleSubmit(async ({ inviteCode, ...details }) => {
    const codeError = inviteCode === '' ? undefined : await findInviteCodeError(apiConnection, inviteCode);
    if (codeError) form.setError('inviteCode', codeError, { shouldFocus: true });
    else await onSubmit(details);
  });

  function submitWithoutCode(): Promise<void> {
    form.setValue('inviteCode', '');
    return submitDetails();
  }

  return (
    <Screen
      header={<Header title={t('signUpTitle')} />}
      footer={<Button label={t('sendCode')} onPress={submitDetails} />}
    >
      <AccountIntro formName="signUp" />
      <NameField control={form.control} name="name" />
      <EmailField control={form.control} name="email" hint={t('emailHint')} />
      <InviteCodeField
        control={form.control}
        name="inviteCode"
        label={tJoin('optionalCode')}
        hint={tJoin('optionalCodeHint')}
      />
      {form.formState.errors.inviteCode && (
        <Button variant="secondary" label={tJoin('skipCode')} onPress={submitWithoutCode} />
      )}
    </Screen>
  );
}
