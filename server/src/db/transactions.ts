import type { Role } from '@triada/domain/accounts/account';
import { createCommonError } from '@triada/domain/api/api-error';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from './database';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

/** The requesting user as the database has them now, whatever their access token claims. */
export interface Actor {
  id: string;
  email: string;
  name: string;
  role: Role;
}

export type UserCallback<Result> = (tx: Transaction, actor: Actor) => Promise<Result>;

/**
 * Runs `callback` in a transaction restricted by row-level security to the session's user.
 * Throws `unauthorized` if the session was revoked. The statement that checks the session also evaluates
 * `setupExpressions`, which saves them a round trip.
 */
export function runAsUser<Result>(
  db: Database,
  { userId, sessionId }: SessionClaims,
  callback: UserCallback<Result>,
  setupExpressions: RawBuilder<unknown> = sql`null`,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    // PostgreSQL checks this statement's privileges before it runs, so the role applies from the next one.
    const { rows } = await sql<{ actor: Actor }>`
      select
        json_build_object('id', users.id, 'email', email, 'name', name, 'role', role) as actor,
        row(
          set_config('triada.user_id', users.id::text, true),
          set_config('role', 'triada_user', true),
          ${setupExpressions}
        )
      from sessions join users on users.id = sessions.user_id
      where sessions.id = ${sessionId} and users.id = ${userId}
    `.execute(tx);

    if (!rows[0]) throw createCommonError('unauthorized');
    return callback(tx, rows[0].actor);
  });
}

/**
 * Runs `callback` in a transaction that row-level security does not restrict, for work that has no signed-in
 * user. `transactionName` appears in `pg_stat_activity` and PostgreSQL's logs.
 */
export function runAsSystem<Result>(
  db: Database,
  transactionName: string,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await sql`select set_config('application_name', ${`triada:${transactionName}`}, true)`.execute(tx);
    return callback(tx);
  });
}
