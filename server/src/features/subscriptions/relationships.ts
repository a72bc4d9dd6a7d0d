import { shortenCoverage } from '@triada/domain/subscriptions/subscription';
import { sql } from 'kysely';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { appendToLedger } from '../../db/ledger';
import { ENDED_LINKS_LEDGER } from '../invites/coach-links';

// Every function here writes rows of several users, so it needs a system transaction.

/** Sets the upline of a user who has none. Returns false if they have one, or if it would form a cycle. */
export async function assignUpline(tx: Transaction, userId: string, uplineId: string): Promise<boolean> {
  // Two concurrent assignments could each pass the cycle check.
  await sql`select pg_advisory_xact_lock(hashtext('assign-upline'))`.execute(tx);
  const { rows } = await sql`
    with recursive ancestors as (
      select id, upline_id from users where id = ${uplineId}
      union
      select users.id, users.upline_id from users join ancestors on users.id = ancestors.upline_id
    )
    update users set upline_id = ${uplineId}
    where id = ${userId} and upline_id is null and id not in (select id from ancestors)
    returning id
  `.execute(tx);
  return rows.length > 0;
}

/** Makes a member or client an ambassador. Their coach, or else their referrer, becomes their upline. */
export async function promoteToAmbassador(
  tx: Transaction,
  config: Config,
  userId: string,
  now: Date,
): Promise<void> {
  const user = await tx
    .updateTable('users')
    .set({
      role: 'ambassador',
      ambassador_since: sql`coalesce(ambassador_since, ${now})`,
      covered_until: null,
    })
    .where('id', '=', userId)
    .where('role', 'in', ['member', 'client'])
    .returning('referrer_id')
    .executeTakeFirst();
  if (!user) return;

  const link = await tx
    .updateTable('coach_links')
    .set({ ended_at: now })
    .where('client_id', '=', userId)
    .where('ended_at', 'is', null)
    .returning(['id', 'ambassador_id'])
    .executeTakeFirst();
  const uplineId = link?.ambassador_id ?? user.referrer_id;
  if (uplineId !== null) await assignUpline(tx, userId, uplineId);
  if (link) await appendToLedger(config, ENDED_LINKS_LEDGER, link.id, now);
}

/**
 * Makes an ambassador's clients members who keep their grace period. Call it before deleting the ambassador's
 * `users` row, which removes the links, frees the purchases and makes the downline roots.
 */
export async function releaseClients(tx: Transaction, ambassadorId: string, now: Date): Promise<void> {
  const { coverageEnd } = await tx
    .selectFrom('purchases')
    .select((eb) => eb.fn.max('coverage_end').as('coverageEnd'))
    .where('user_id', '=', ambassadorId)
    .where('is_replaced', '=', false)
    .executeTakeFirstOrThrow();
  const clientIds = tx
    .selectFrom('coach_links')
    .select('client_id')
    .where('ambassador_id', '=', ambassadorId)
    .where('ended_at', 'is', null);
  await tx
    .updateTable('users')
    .set({
      role: 'member',
      has_removal_notice: true,
      covered_until: coverageEnd && shortenCoverage(coverageEnd, now),
    })
    .where('id', 'in', clientIds)
    .execute();
}
