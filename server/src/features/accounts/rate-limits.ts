import type { RateLimit } from '../../http/rate-limiter';

/** High, because a mobile carrier puts many users behind one IP address. */
export const AUTH_IP_LIMIT: RateLimit = { name: 'auth-ip', maxRequests: 600, windowMinutes: 15 };

export const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in', maxRequests: 10, windowMinutes: 15 };
export const CODE_BURST_LIMIT: RateLimit = { name: 'code-burst', maxRequests: 5, windowMinutes: 15 };

/** With the attempts allowed per code, this bounds the guesses at one address's codes in a day. */
export const CODE_DAILY_LIMIT: RateLimit = { name: 'code-daily', maxRequests: 15, windowMinutes: 24 * 60 };
