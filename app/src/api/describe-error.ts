import { ApiError } from '@triada/domain/api/api-error';
import { commonStrings } from '../i18n/common-strings';
import { getTranslator } from '../i18n/strings';
import { NetworkError } from './send-request';

const DESCRIBED_CODES = [
  'not_allowed',
  'plan_required',
  'not_found',
  'too_large',
  'rate_limited',
  'unavailable',
] as const;

/** Returns the message for a failed action. `messagesByCode` covers an endpoint's own error codes. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  const t = getTranslator(commonStrings);
  if (error instanceof NetworkError) return t('needsConnection');
  if (!(error instanceof ApiError)) return t('error.unexpected');

  const commonCode = DESCRIBED_CODES.find((code) => code === error.code) ?? 'unexpected';
  return messagesByCode[error.code] ?? t(`error.${commonCode}`);
}
