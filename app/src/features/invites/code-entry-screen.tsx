import { lookUpInviteEndpoint } from '@triada/domain/invites/endpoints';
import type { ReactNode } from 'react';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { findInviteCodeError, InviteCodeField } from './invite-code-field';
import { joinStrings } from './join-strings';

interface CodeEntryScreenProps {
  header: ReactNode;
  /** Rendered above the field. */
  children: ReactNode;
  secondaryAction?: ReactNode;
  /** Receives a normalized code that the server has accepted as valid. */
  onValidCode: (code: string) => void;
}

export function CodeEntryScreen({
  header,
  children,
  secondaryAction,
  onValidCode,
}: CodeEntryScreenProps): ReactNode {
  const t = useStrings(joinStrings);
  const { apiConnection } = usePorts();
  const form = useValidatedForm(lookUpInviteEndpoint.input, { code: '' });

  const submitCode = form.handleSubmit(async ({ code }) => {
    const codeError = await findInviteCodeError(apiConnection, code);
    if (codeError) form.setError('code', codeError, { shouldFocus: true });
    else onValidCode(code);
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label={t('checkCode')} onPress={submitCode} />
          {secondaryAction}
        </>
      }
    >
      {children}
      <InviteCodeField control={form.control} name="code" label={t('code')} hint={t('codeHint')} />
    </Screen>
  );
}
