import { ApiError, type CommonErrorCode } from '@triada/domain/api/api-error';
import { NetworkError } from './send-request';

const CODES_BY_STATUS: Record<number, CommonErrorCode> = {
  401: 'unauthorized',
  429: 'rate_limited',
  503: 'unavailable',
};

/** Converts a failed download, which exposes no error body. `status` is undefined if the connection failed. */
export function createDownloadError(status: number | undefined, cause?: unknown): Error {
  if (status === undefined) return new NetworkError('The download did not complete', { cause });
  return new ApiError(status, CODES_BY_STATUS[status] ?? 'internal');
}
