import { createCommonError, createEndpointError } from '@triada/domain/api/api-error';
import {
  redeemInviteEndpoint,
  type InviteEffect,
  type RedeemOutcome,
} from '@triada/domain/invites/endpoints';
import { sql } from 'kysely';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { appendToLedger } from '../../db/ledger';
import { assignUpline } from '../subscriptions/relationships';
import {
  countUsedSeats,
  ENDED_LINKS_LEDGER,
  endLinks,
  lockRelationships,
  type Relationships,
} from './coach-links';
import { findInviteOwner, type InviteOwner } from './invite-codes';
import { findRemovedLinkId, requestRejoin } from './removals';

interface InviteRequest {
  userId: string;
  code: string;
  now: Date;
}

interface Redemption {
  user: Relationships;
  owner: InviteOwner;
  effect: InviteEffect;
  now: Date;
}

async function getInviteEffect(
  tx: Transaction,
  { userId, role, uplineId, link }: Relationships,
  ownerId: string,
): Promise<InviteEffect> {
  if (userId === ownerId) return 'own_code';
  if (role === 'ambassador') return uplineId === null ? 'set_upline' : 'has_upline';
  if (link?.ambassadorId === ownerId) return 'already_linked';
  if (await findRemovedLinkId(tx, { ambassadorId: ownerId, clientId: userId })) return 'request_rejoin';
  return link ? 'move' : 'link';
}

/** Decides what a code would do for a user. Needs a system transaction. */
export async function planRedemption(
  tx: Transaction,
  { userId, code, now }: InviteRequest,
): Promise<Redemption> {
  const user = await lockRelationships(tx, userId);
  if (user.role === 'moderator') throw createCommonError('not_allowed');

  const owner = await findInviteOwner(tx, code, now);
  if (!owner) throw createEndpointError(redeemInviteEndpoint, 'invalid_invite');
  return { user, owner, effect: await getInviteEffect(tx, user, owner.id), now };
}

async function setUpline(tx: Transaction, { user, owner, now }: Redemption): Promise<RedeemOutcome> {
  const isAssigned = await assignUpline(tx, user.userId, owner.id);
  if (!isAssigned) throw createEndpointError(redeemInviteEndpoint, 'upline_cycle');
  await tx.updateTable('users').set({ upline_since: now }).where('id', '=', user.userId).execute();
  return 'upline_set';
}

async function linkClient(
  tx: Transaction,
  config: Config,
  { user, owner, now }: Redemption,
): Promise<RedeemOutcome> {
  // Locks the coach's seats, so that two concurrent requests can't both take the last one.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`seats:${owner.id}`}, 0))`.execute(tx);
  const updateUser = tx.updateTable('users').where('id', '=', user.userId);
  if ((await countUsedSeats(tx, owner.id)) >= owner.seatCount) {
    await updateUser.set({ referrer_id: owner.id }).execute();
    return 'no_seat';
  }

  if (user.link) await endLinks(tx, [user.link.id], now);
  await tx
    .insertInto('coach_links')
    .values({ client_id: user.userId, ambassador_id: owner.id, created_at: now })
    .execute();
  await updateUser.set({ role: 'client', referrer_id: null, has_removal_notice: false }).execute();
  if (user.link) await appendToLedger(config, ENDED_LINKS_LEDGER, user.link.id, now);
  return 'linked';
}

/** Needs a system transaction. */
export async function redeemInvite(
  tx: Transaction,
  config: Config,
  request: InviteRequest,
): Promise<RedeemOutcome> {
  const redemption = await planRedemption(tx, request);
  switch (redemption.effect) {
    case 'link':
    case 'move':
      return linkClient(tx, config, redemption);
    case 'request_rejoin':
      await requestRejoin(tx, { ambassadorId: redemption.owner.id, clientId: request.userId });
      return 'rejoin_requested';
    case 'set_upline':
      return setUpline(tx, redemption);
    case 'already_linked':
      return 'linked';
    case 'has_upline':
      if (redemption.user.uplineId === redemption.owner.id) return 'upline_set';
      throw createEndpointError(redeemInviteEndpoint, 'has_upline');
    case 'own_code':
      throw createEndpointError(redeemInviteEndpoint, 'own_code');
  }
}
