import { hasErrorCode } from '@triada/domain/api/api-error';
import { lookUpInviteEndpoint } from '@triada/domain/invites/endpoints';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { sendRequest, type ApiConnection } from '../../api/send-request';
import { TextField } from '../../forms/text-field';
import { SERVER_ERROR_TYPE, type FormFieldProps } from '../../forms/use-form-field';
import { getTranslator, useStrings } from '../../i18n/strings';
import { joinStrings } from './join-strings';

export function InviteCodeField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const t = useStrings(joinStrings);
  return (
    <TextField
      {...props}
      errorText={t('codeFormat')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

/** Returns the field error for a code that the server refuses. Rejects on a network failure, which proves nothing. */
export async function findInviteCodeError(
  apiConnection: ApiConnection,
  code: string,
): Promise<{ type: string; message: string } | undefined> {
  try {
    await sendRequest(apiConnection, lookUpInviteEndpoint, { input: { code } });
    return undefined;
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_invite')) throw error;
    return { type: SERVER_ERROR_TYPE, message: getTranslator(joinStrings)('invalidCode') };
  }
}
