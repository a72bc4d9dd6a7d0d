import { signInEndpoint, type Credentials } from '@triada/domain/accounts/endpoints';
import { ApiError, hasErrorCode } from '@triada/domain/api/api-error';
import { sendRequest, type ApiConnection } from '../../api/send-request';

/**
 * Awaits a sign-up or a password reset. If the response to an earlier attempt was lost, the server has already
 * used the code and set the password, so `invalid_code` falls back to signing in with that password.
 */
export async function redeemCodeOrSignIn(
  apiConnection: ApiConnection,
  redemption: Promise<Credentials>,
  { email, password }: { email: string; password: string },
): Promise<Credentials> {
  try {
    return await redemption;
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_code')) throw error;
    return sendRequest(apiConnection, signInEndpoint, { input: { email, password } }).catch(
      (signInError: unknown) => {
        throw signInError instanceof ApiError ? error : signInError;
      },
    );
  }
}
