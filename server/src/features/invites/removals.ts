// A removed client can't link to that coach again, with any code, until she asks to and the coach allows it.
// Every function here needs a system transaction.
import type { RejoinRequest } from '@triada/domain/invites/endpoints';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { appendToLedger, removeFromLedger, type Ledger } from '../../db/ledger';
import type { Tables } from '../../db/tables';
import { ENDED_LINKS_LEDGER, endLinks, lockRelationships } from './coach-links';

interface LinkParties {
  ambassadorId: string;
  clientId: string;
}

export const REMOVED_CLIENTS_LEDGER: Ledger = {
  name: 'removed-clients',
  entrySchema: z.uuid(),
  isPermanent: false,
  async applyEntries(tx, linkIds) {
    await sql`
      update coach_links set removal_status = 'removed'
      where id = any (${linkIds}::uuid[]) and removal_status is null
    `.execute(tx);
  },
};

async function setRemovalStatus(
  tx: Transaction,
  linkId: string,
  status: Tables['coach_links']['removal_status'],
): Promise<void> {
  await tx.updateTable('coach_links').set({ removal_status: status }).where('id', '=', linkId).execute();
}

/** Returns undefined unless the ambassador removed the client and has not allowed her to rejoin. */
export async function findRemovedLinkId(
  tx: Transaction,
  { ambassadorId, clientId }: LinkParties,
): Promise<string | undefined> {
  const link = await tx
    .selectFrom('coach_links')
    .select('id')
    .where('client_id', '=', clientId)
    .where('ambassador_id', '=', ambassadorId)
    .where('removal_status', 'is not', null)
    .executeTakeFirst();
  return link?.id;
}

/** Does nothing unless the client is linked to the ambassador. */
export async function removeClient(
  tx: Transaction,
  config: Config,
  { ambassadorId, clientId }: LinkParties,
  now: Date,
): Promise<void> {
  const { link } = await lockRelationships(tx, clientId);
  if (link?.ambassadorId !== ambassadorId) return;

  await endLinks(tx, [link.id], now);
  await setRemovalStatus(tx, link.id, 'removed');
  await tx.updateTable('users').set({ has_removal_notice: true }).where('id', '=', clientId).execute();
  await appendToLedger(config, ENDED_LINKS_LEDGER, link.id, now);
  await appendToLedger(config, REMOVED_CLIENTS_LEDGER, link.id, now);
}

export async function requestRejoin(tx: Transaction, parties: LinkParties): Promise<void> {
  const linkId = await findRemovedLinkId(tx, parties);
  if (linkId !== undefined) await setRemovalStatus(tx, linkId, 'rejoin_requested');
}

/** A client is told, before she asks, that her former coach will see her name. */
export function listRejoinRequests(tx: Transaction, ambassadorId: string): Promise<RejoinRequest[]> {
  return tx
    .selectFrom('coach_links')
    .innerJoin('users', 'users.id', 'client_id')
    .select(['users.id', 'name'])
    .where('ambassador_id', '=', ambassadorId)
    .where('removal_status', '=', 'rejoin_requested')
    .orderBy('name')
    .execute();
}

export async function answerRejoinRequest(
  tx: Transaction,
  config: Config,
  parties: LinkParties,
  isAllowed: boolean,
): Promise<void> {
  const linkId = await findRemovedLinkId(tx, parties);
  if (linkId === undefined) return;

  if (isAllowed) await removeFromLedger(tx, config, REMOVED_CLIENTS_LEDGER, [linkId]);
  await setRemovalStatus(tx, linkId, isAllowed ? null : 'removed');
}
