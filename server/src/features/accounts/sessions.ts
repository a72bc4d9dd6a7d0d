import { createHash, randomBytes } from 'node:crypto';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import { appendToLedger, type Ledger } from '../../db/ledger';
import { loadAccount } from '../../db/load-account';
import type { ServerContext } from '../../feature';

/**
 * A session expires after this long without a refresh. Refresh tokens don't rotate, because a lost response
 * or a restored backup would then sign the user out.
 */
const SESSION_IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;

function hashRefreshToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(
  tx: Transaction,
  context: ServerContext,
  userId: string,
): Promise<Credentials> {
  const now = context.ports.getNow();
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await tx
    .insertInto('sessions')
    .values({
      user_id: userId,
      refresh_token_hash: hashRefreshToken(refreshToken),
      expires_at: getSessionExpiry(now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const account = await loadAccount(tx, userId, now);
  const accessToken = await context.accessTokens.signToken({
    userId,
    sessionId: session.id,
    role: account.role,
  });
  return { accessToken, refreshToken, account };
}

/** Extends the session and returns a new access token, or null if the session expired or was revoked. */
export async function refreshSession(
  tx: Transaction,
  context: ServerContext,
  refreshToken: string,
): Promise<string | null> {
  const now = context.ports.getNow();
  const claims = await tx
    .updateTable('sessions')
    .from('users')
    .set({ expires_at: getSessionExpiry(now) })
    .whereRef('users.id', '=', 'sessions.user_id')
    .where('refresh_token_hash', '=', hashRefreshToken(refreshToken))
    .where('expires_at', '>', now)
    .returning(['sessions.id as sessionId', 'users.id as userId', 'users.role'])
    .executeTakeFirst();
  return claims ? context.accessTokens.signToken(claims) : null;
}

export const REVOKED_SESSIONS_LEDGER: Ledger = {
  name: 'revoked-sessions',
  entrySchema: z.uuid(),
  isPermanent: false,
  async applyEntries(tx, sessionIds) {
    await sql`delete from sessions where id = any (${sessionIds}::uuid[])`.execute(tx);
  },
};

export async function revokeSession(
  tx: Transaction,
  { config, logger, ports }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const session = await tx
    .deleteFrom('sessions')
    .where('refresh_token_hash', '=', hashRefreshToken(refreshToken))
    .returning('id')
    .executeTakeFirst();
  if (!session) return;

  try {
    await appendToLedger(config, REVOKED_SESSIONS_LEDGER, session.id, ports.getNow());
  } catch (error) {
    // A device signs out whatever the response is, so a rollback would leave its session live.
    logger.error(error, `Appending sessionId=${session.id} to the ledger failed`);
  }
}
