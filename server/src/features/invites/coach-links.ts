import type { Role } from '@triada/domain/accounts/account';
import { createCommonError } from '@triada/domain/api/api-error';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';

// Every function here reads or writes rows of several users, so it needs a system transaction.

export interface Relationships {
  userId: string;
  role: Role;
  uplineId: string | null;
  /** The user's live link to a coach. */
  link: { id: string; ambassadorId: string } | undefined;
}

/** Reads a user's relationships, and blocks other changes to them until the transaction ends. */
export async function lockRelationships(tx: Transaction, userId: string): Promise<Relationships> {
  const user = await tx
    .selectFrom('users')
    .select(['role', 'upline_id as uplineId'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createCommonError('not_allowed'));
  const link = await tx
    .selectFrom('coach_links')
    .select(['id', 'ambassador_id as ambassadorId'])
    .where('client_id', '=', userId)
    .where('ended_at', 'is', null)
    .executeTakeFirst();
  return { userId, ...user, link };
}

export async function countUsedSeats(tx: Transaction, ambassadorId: string): Promise<number> {
  const { linkCount } = await tx
    .selectFrom('coach_links')
    .select((eb) => eb.fn.countAll().as('linkCount'))
    .where('ambassador_id', '=', ambassadorId)
    .where('ended_at', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(linkCount);
}

/** Ends those of `linkIds` that are live, and makes their clients members. The caller writes the ledger. */
export async function endLinks(tx: Transaction, linkIds: string[], now: Date): Promise<void> {
  await sql`
    with ended as (
      update coach_links set ended_at = ${now}
      where id = any(${linkIds}::uuid[]) and ended_at is null
      returning client_id
    )
    update users set role = 'member' where role = 'client' and id in (select client_id from ended)
  `.execute(tx);
}

/** Keeps a restored backup from showing a client's status to a coach whom she has left. */
export const ENDED_LINKS_LEDGER: Ledger = {
  name: 'ended-coach-links',
  entrySchema: z.uuid(),
  isPermanent: true,
  applyEntries: endLinks,
};
