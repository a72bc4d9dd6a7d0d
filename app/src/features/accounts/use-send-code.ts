import { sendCodeEndpoint, type CodePurpose } from '@triada/domain/accounts/endpoints';
import { sendRequest } from '../../api/send-request';
import { useLocale } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';

/** Returns a function that e-mails a code for `purpose`, in the app's language. */
export function useSendCode(purpose: CodePurpose): (email: string) => Promise<unknown> {
  const { apiConnection } = usePorts();
  const locale = useLocale();
  return (email) => sendRequest(apiConnection, sendCodeEndpoint, { input: { email, purpose, locale } });
}
