import type { Transaction } from '../../db/database';
import type { ServerContext } from '../../feature';
import { verifyPassword } from './passwords';
import { AUTH_IP_LIMIT, SIGN_IN_LIMIT } from './rate-limits';

interface VerifiedUser {
  id: string;
  /** The hash that the password matched. */
  passwordHash: string;
}

/** Returns null if `email` and `password` don't match. All callers share one attempt limit. */
export async function verifyCredentials(
  { rateLimiter, runAsSystem }: ServerContext,
  { email, password }: { email: string; password: string },
  ipAddress: string,
): Promise<VerifiedUser | null> {
  await rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
  await rateLimiter.countRequest(SIGN_IN_LIMIT, email);

  const user = await runAsSystem('verify-credentials', (tx) =>
    tx.selectFrom('users').select(['id', 'password_hash']).where('email', '=', email).executeTakeFirst(),
  );
  const isPasswordValid = await verifyPassword(password, user?.password_hash ?? undefined);
  if (!user?.password_hash || !isPasswordValid) return null;

  await rateLimiter.resetCount(SIGN_IN_LIMIT, email);
  return { id: user.id, passwordHash: user.password_hash };
}

/**
 * Returns false if the password was reset, or the account deleted, since `user` was verified. Otherwise a reset
 * waits until `tx` ends, and so revokes any session that `tx` creates.
 */
export async function lockVerifiedPassword(tx: Transaction, user: VerifiedUser): Promise<boolean> {
  const row = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('password_hash', '=', user.passwordHash)
    .forShare()
    .executeTakeFirst();
  return row !== undefined;
}
