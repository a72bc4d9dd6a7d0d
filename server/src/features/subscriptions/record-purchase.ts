import { isAmbassadorPlan } from '@triada/domain/subscriptions/plans';
import {
  getCoverageEnd,
  getSubscriptionStatus,
  shortenCoverage,
} from '@triada/domain/subscriptions/subscription';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { StorePurchase } from '../../ports/store';
import { revokeInviteCode } from '../invites/invite-codes';
import { loadAccess } from './access';
import { promoteToAmbassador } from './relationships';

export const MIN_REFETCH_INTERVAL_MS = 60 * 60_000;

type PurchaseRow = Selectable<Tables['purchases']>;

interface RecordOptions {
  config: Config;
  /** When the request that read the purchase from the store began. */
  fetchedAt: Date;
  /** The user who sent the receipt. They get the purchase only if it belongs to no other account. */
  claimantId?: string;
}

function parseInstant(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

/** Returns the purchase's own row, or else the row of the purchase that it replaces. */
async function findPreviousRow(tx: Transaction, purchase: StorePurchase): Promise<PurchaseRow | undefined> {
  const rows = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', purchase.store)
    .where('id', 'in', [purchase.id, purchase.replacesId ?? purchase.id])
    .execute();
  return rows.find((row) => row.id === purchase.id) ?? rows[0];
}

/** Returns the id of the account that paid, unless that account was deleted. */
async function findBuyerId(tx: Transaction, { accountId }: StorePurchase): Promise<string | undefined> {
  const userId = z.uuid().safeParse(accountId).data;
  if (userId === undefined) return undefined;
  const buyer = await tx.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
  return buyer?.id;
}

/** Google's API may omit a refund that a notification reported, so the earliest holds until a later period is paid. */
function applyStoredRefund(purchase: StorePurchase, row: PurchaseRow | undefined): StorePurchase {
  if (purchase.store !== 'google' || row?.id !== purchase.id || !row.revoked_at) return purchase;
  if (new Date(purchase.periodEnd) > row.period_end) return purchase;

  const revokedAt = row.revoked_at.toISOString();
  if (purchase.revokedAt !== null && purchase.revokedAt < revokedAt) return purchase;
  return { ...purchase, revokedAt, isRenewing: false };
}

/** True if `row` holds a later fetch of the purchase. No fetch replaces Google's report of a refund. */
function isOutdated(purchase: StorePurchase, fetchedAt: Date, row: PurchaseRow): boolean {
  const reportsRefund =
    purchase.store === 'google' &&
    purchase.revokedAt !== null &&
    new Date(purchase.periodEnd) >= row.period_end;
  return row.id === purchase.id && row.fetched_at > fetchedAt && !reportsRefund;
}

/** After a change from an ambassador plan to the member plan, clients still get their grace period. */
function getRowCoverageEnd(purchase: StorePurchase, previousRow: PurchaseRow | undefined): Date | null {
  if (isAmbassadorPlan(purchase.plan)) return getCoverageEnd(purchase);
  if (!previousRow?.coverage_end) return null;
  return shortenCoverage(previousRow.coverage_end, new Date(purchase.purchasedAt));
}

/** Returns null if the store will not charge for the purchase again. */
function getReconcileTime(purchase: StorePurchase, fetchedAt: Date): Date | null {
  if (!purchase.isRenewing && !purchase.mayResume) return null;
  return new Date(Math.max(Date.parse(purchase.periodEnd), fetchedAt.getTime() + MIN_REFETCH_INTERVAL_MS));
}

/** Checks both directions, because a purchase may be recorded after the one that replaces it. */
async function markReplacedPurchases(
  tx: Transaction,
  { store, id, replacesId }: StorePurchase,
): Promise<void> {
  await sql`
    update purchases set is_replaced = true
    where store = ${store} and id in (${id}, ${replacesId})
      and exists (select from purchases as newer where newer.store = ${store} and newer.replaces_id = purchases.id)
  `.execute(tx);
}

/**
 * Stores a purchase's state, unless a later fetch is stored already. If the owner's ambassador plan had lapsed, her
 * invite code is revoked, so that the purchase can't revive it. Needs a system transaction.
 * Returns the owner's id, or null if no account owns the purchase.
 */
export async function recordPurchase(
  tx: Transaction,
  fetchedPurchase: StorePurchase,
  { config, fetchedAt, claimantId }: RecordOptions,
): Promise<string | null> {
  // One lock for all purchases, because a write depends on the rows of linked purchases and takes milliseconds.
  await sql`select pg_advisory_xact_lock(hashtext('record-purchase'))`.execute(tx);
  const previousRow = await findPreviousRow(tx, fetchedPurchase);
  if (previousRow && isOutdated(fetchedPurchase, fetchedAt, previousRow)) return previousRow.user_id;

  // The buyer comes first, because Apple reuses an id when another account subscribes with the same Apple ID.
  const buyerId = await findBuyerId(tx, fetchedPurchase);
  const ownerId = buyerId ?? previousRow?.user_id ?? claimantId;
  if (ownerId === undefined) return null;

  // A renewal that is recorded late, as after a restore from backup, is no lapse if it was paid in time.
  const changedAt = previousRow?.is_renewing ? new Date(fetchedPurchase.purchasedAt) : fetchedAt;
  const previousAccess = await loadAccess(tx, ownerId, changedAt);
  if (!previousAccess.capabilities.businessWrite) await revokeInviteCode(tx, config, ownerId, fetchedAt);

  const purchase = applyStoredRefund(fetchedPurchase, previousRow);
  const state = {
    user_id: ownerId,
    plan: purchase.plan,
    next_plan: purchase.nextPlan,
    is_trial: purchase.isTrial,
    is_renewing: purchase.isRenewing,
    period_end: new Date(purchase.periodEnd),
    billing_grace_end: parseInstant(purchase.billingGraceEnd),
    revoked_at: parseInstant(purchase.revokedAt),
    coverage_end: getRowCoverageEnd(purchase, previousRow),
    is_sandbox: purchase.isSandbox,
    fetched_at: fetchedAt,
    reconcile_at: getReconcileTime(purchase, fetchedAt),
  };
  await tx
    .insertInto('purchases')
    .values({ store: purchase.store, id: purchase.id, replaces_id: purchase.replacesId, ...state })
    .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet(state))
    .execute();
  await markReplacedPurchases(tx, purchase);

  // The trial is for first-time subscribers, so a paid purchase uses it up too.
  await tx.updateTable('users').set({ trial_used: true }).where('id', '=', ownerId).execute();
  const hasHeldPlan = ownerId === buyerId || getSubscriptionStatus(purchase, fetchedAt) !== 'expired';
  if (isAmbassadorPlan(purchase.plan) && hasHeldPlan)
    await promoteToAmbassador(tx, config, ownerId, fetchedAt);
  return ownerId;
}
