import { createCommonError } from '@triada/domain/api/api-error';

const WINDOW_MS = 60_000;

/**
 * Returns a function that counts a user's request, and throws `rate_limited` past `maxRequestsPerMinute`.
 * It protects this process's capacity, so it counts in memory and costs no database round trip.
 */
export function createUserRequestLimiter(
  maxRequestsPerMinute: number,
  getNow: () => Date,
): (userId: string) => void {
  const countsByUserId = new Map<string, number>();
  let windowStartMs = 0;

  return (userId) => {
    const nowMs = getNow().getTime();
    // The absolute value also starts a new window when the clock is set back.
    if (Math.abs(nowMs - windowStartMs) >= WINDOW_MS) {
      countsByUserId.clear();
      windowStartMs = nowMs;
    }

    const requestCount = (countsByUserId.get(userId) ?? 0) + 1;
    countsByUserId.set(userId, requestCount);
    if (requestCount > maxRequestsPerMinute) throw createCommonError('rate_limited');
  };
}
