const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;

/** `npm run dev` sets the variable. The static preview's server proxies `/api` instead. */
export const API_URL = typeof configuredUrl === 'string' ? configuredUrl : `${location.origin}/api`;
