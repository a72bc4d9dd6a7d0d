import { createCommonError } from '@triada/domain/api/api-error';
import { getAccess, type Access, type Capability } from '@triada/domain/subscriptions/access';
import type { Transaction } from '../../db/database';
import { loadAccount } from '../../db/load-account';

/** A user's transaction can load only that user's access. A system transaction can load anyone's. */
export async function loadAccess(tx: Transaction, userId: string, now: Date): Promise<Access> {
  return getAccess(await loadAccount(tx, userId, now), now);
}

/** Throws `plan_required` unless the user has `capability`. */
export async function requireCapability(
  tx: Transaction,
  userId: string,
  capability: Capability,
  now: Date,
): Promise<void> {
  const { capabilities } = await loadAccess(tx, userId, now);
  if (!capabilities[capability]) throw createCommonError('plan_required');
}
