import type { ServerContext } from '../../feature';
import { verifyPassword } from './passwords';
import { AUTH_IP_LIMIT, SIGN_IN_LIMIT } from './rate-limits';

/** Returns the user's id, or null if `email` and `password` don't match. All callers share one attempt limit. */
export async function verifyCredentials(
  { rateLimiter, runAsSystem }: ServerContext,
  { email, password }: { email: string; password: string },
  ipAddress: string,
): Promise<string | null> {
  await rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
  await rateLimiter.countRequest(SIGN_IN_LIMIT, email);

  const user = await runAsSystem('verify-credentials', (tx) =>
    tx.selectFrom('users').select(['id', 'password_hash']).where('email', '=', email).executeTakeFirst(),
  );
  const isPasswordValid = await verifyPassword(password, user?.password_hash);
  if (!user || !isPasswordValid) return null;

  await rateLimiter.resetCount(SIGN_IN_LIMIT, email);
  return user.id;
}
