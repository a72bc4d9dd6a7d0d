import type { CurrentSubscription } from './access';
import { isUpgrade, type Plan } from './plans';
import type { StoreName, Subscription } from './subscription';

/** `otherStore` means that the user would be billed twice, because one store can't replace the other's plan. */
export type PurchaseKind = 'new' | 'change' | 'current' | 'otherStore';

/** Classifies the purchase of `plan` in `storeName` by a user whose subscription is `current`. */
export function getPurchaseKind(
  current: CurrentSubscription | null,
  plan: Plan,
  storeName: StoreName,
): PurchaseKind {
  if (!current || current.status === 'expired') return 'new';

  const isBilling = current.isRenewing || current.billingGraceEnd !== null;
  if (current.store !== storeName) return isBilling ? 'otherStore' : 'new';
  if (current.status === 'grace' && !isBilling) return 'new';
  return current.plan === plan ? 'current' : 'change';
}

/** What the store does with the unused part of the current period on a change to `newPlan`. */
export function getUnusedTimeRule(current: Subscription, newPlan: Plan): 'credited' | 'refunded' | 'runsOut' {
  if (current.store === 'google') return 'credited';
  return isUpgrade(current.plan, newPlan) ? 'refunded' : 'runsOut';
}
