import { randomInt } from 'node:crypto';
import { createCommonError } from '@triada/domain/api/api-error';
import type { OwnInvite } from '@triada/domain/invites/endpoints';
import { getInvitePath, INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@triada/domain/invites/invite-code';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { appendToLedger, type Ledger } from '../../db/ledger';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import { loadAccess } from '../subscriptions/access';
import { countUsedSeats } from './coach-links';
import { listRejoinRequests } from './removals';

/** High, because a mobile carrier puts many users behind one IP address. There are 32^8 codes to guess from. */
const LOOKUP_IP_LIMIT: RateLimit = { name: 'invite-lookup', maxRequests: 300, windowMinutes: 15 };

export interface InviteOwner {
  id: string;
  name: string;
  seatCount: number;
}

function generateInviteCode(): string {
  const pickCharacter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export const REVOKED_CODES_LEDGER: Ledger = {
  name: 'revoked-invite-codes',
  entrySchema: z.uuid(),
  isPermanent: false,
  async applyEntries(tx, codeIds) {
    await sql`delete from invite_codes where id = any (${codeIds}::uuid[])`.execute(tx);
  },
};

/** Deletes the ambassador's code, if she has one. Needs a system transaction. */
export async function revokeInviteCode(
  tx: Transaction,
  config: Config,
  ambassadorId: string,
  now: Date,
): Promise<void> {
  const inviteCode = await tx
    .deleteFrom('invite_codes')
    .where('user_id', '=', ambassadorId)
    .returning('id')
    .executeTakeFirst();
  if (inviteCode) await appendToLedger(config, REVOKED_CODES_LEDGER, inviteCode.id, now);
}

/** Returns undefined if `code` is unknown or replaced, or if its owner's plan has expired. */
export async function findInviteOwner(
  tx: Transaction,
  code: string,
  now: Date,
): Promise<InviteOwner | undefined> {
  const owner = await tx
    .selectFrom('invite_codes')
    .innerJoin('users', 'users.id', 'invite_codes.user_id')
    .select(['users.id', 'users.name'])
    .where('code', '=', code)
    .executeTakeFirst();
  if (!owner) return undefined;

  const { capabilities, seatCount } = await loadAccess(tx, owner.id, now);
  return capabilities.businessWrite ? { ...owner, seatCount } : undefined;
}

/** `findInviteOwner` for a visitor who is not signed in, rate-limited by `ipAddress`. */
export async function lookUpInviteOwner(
  { rateLimiter, runAsSystem, ports }: ServerContext,
  code: string,
  ipAddress: string,
): Promise<InviteOwner | undefined> {
  await rateLimiter.countRequest(LOOKUP_IP_LIMIT, ipAddress);
  return runAsSystem('look-up-invite', (tx) => findInviteOwner(tx, code, ports.getNow()));
}

/** Returns an ambassador's invitation, with a new code if she has none or `shouldReplaceCode` is true. */
export function issueInvite(
  { config, runAsSystem, ports }: ServerContext,
  ambassadorId: string,
  { shouldReplaceCode }: { shouldReplaceCode: boolean },
): Promise<OwnInvite> {
  return runAsSystem('issue-invite', async (tx) => {
    const { capabilities, seatCount } = await loadAccess(tx, ambassadorId, ports.getNow());
    if (!capabilities.businessWrite) throw createCommonError('plan_required');

    if (shouldReplaceCode) await revokeInviteCode(tx, config, ambassadorId, ports.getNow());
    const { code } = await tx
      .insertInto('invite_codes')
      .values({ user_id: ambassadorId, code: generateInviteCode() })
      .onConflict((conflict) =>
        conflict.column('user_id').doUpdateSet((eb) => ({ code: eb.ref('invite_codes.code') })),
      )
      .returning('code')
      .executeTakeFirstOrThrow();
    const { waitingCount } = await tx
      .selectFrom('users')
      .select((eb) => eb.fn.countAll().as('waitingCount'))
      .where('referrer_id', '=', ambassadorId)
      .where('role', 'in', ['member', 'client'])
      .executeTakeFirstOrThrow();

    return {
      code,
      url: new URL(getInvitePath(code), config.PUBLIC_URL).href,
      seatCount,
      usedSeatCount: await countUsedSeats(tx, ambassadorId),
      waitingCount: Number(waitingCount),
      rejoinRequests: await listRejoinRequests(tx, ambassadorId),
    };
  });
}
