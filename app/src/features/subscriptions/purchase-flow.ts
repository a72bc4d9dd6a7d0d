import { ApiError, hasErrorCode } from '@triada/domain/api/api-error';
import { prepareOrderEndpoint, submitReceiptEndpoint } from '@triada/domain/subscriptions/endpoints';
import type { Purchases, StoreOffer, StoreTransaction } from '../../ports/purchases';
import type { Session } from '../../sync/session';

export interface PurchaseDependencies {
  session: Session;
  purchases: Purchases;
}

export type PurchaseOutcome =
  | 'purchased'
  | 'scheduled'
  | 'restored'
  | 'nothingToRestore'
  | 'pending'
  | 'dismissed'
  | 'failed'
  /** Paid for, but not yet recorded. The transaction stays unfinished, and is sent again. */
  | 'unconfirmed'
  | 'refused'
  | 'otherAccount';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, PurchaseOutcome>> = {
  invalid_receipt: 'refused',
  test_purchase: 'refused',
  purchase_pending: 'pending',
  other_account: 'otherAccount',
};

async function finishRecordedTransaction(transaction: StoreTransaction): Promise<void> {
  // After a failure the store lists the transaction as unfinished, so it is delivered again.
  await transaction.finish().catch(() => undefined);
}

/** Sends a transaction to the server, and finishes it only once the server has recorded it. */
async function deliverTransaction(
  { session, purchases }: PurchaseDependencies,
  transaction: StoreTransaction,
): Promise<PurchaseOutcome> {
  try {
    const { account } = await session.api.callEndpoint(submitReceiptEndpoint, {
      params: { store: purchases.storeName },
      input: { receipt: transaction.receipt },
    });
    session.state.setState({ account });
    // A sync in progress may still deliver the account as it was before, so another has to follow it.
    session.synchronize().catch(() => undefined);
  } catch (error) {
    // The server has recorded this one too, for the account that owns it.
    if (hasErrorCode(error, 'other_account')) await finishRecordedTransaction(transaction);
    return (error instanceof ApiError ? OUTCOMES_BY_ERROR_CODE[error.code] : undefined) ?? 'unconfirmed';
  }

  await finishRecordedTransaction(transaction);
  return 'purchased';
}

function deliverTransactions(
  dependencies: PurchaseDependencies,
  transactions: StoreTransaction[],
): Promise<PurchaseOutcome[]> {
  return Promise.all(transactions.map((transaction) => deliverTransaction(dependencies, transaction)));
}

/** Delivers what a crash, an outage or a late payment left unfinished. Rejects if it is worth another attempt. */
export async function deliverUnfinishedTransactions(dependencies: PurchaseDependencies): Promise<void> {
  const transactions = await dependencies.purchases.listUnfinishedTransactions();
  const outcomes = await deliverTransactions(dependencies, transactions);
  if (outcomes.includes('unconfirmed'))
    throw new Error('The server did not record an unfinished transaction');
}

export async function restorePlan(dependencies: PurchaseDependencies): Promise<PurchaseOutcome> {
  await dependencies.purchases.restorePurchases();
  const outcomes = await deliverTransactions(
    dependencies,
    await dependencies.purchases.listActiveTransactions(),
  );
  return outcomes.includes('purchased') ? 'restored' : (outcomes[0] ?? 'nothingToRestore');
}

/** Buys `offer`, or changes the active plan to it. Rejects only before anything is charged. */
export async function buyPlan(
  dependencies: PurchaseDependencies,
  offer: StoreOffer,
): Promise<PurchaseOutcome> {
  const { session, purchases } = dependencies;
  const { plan } = offer;
  const { id: accountId, trialUsed, subscriptions } = session.state.getState().account;

  const appTransactionId =
    offer.trialDays > 0 && trialUsed ? await purchases.getAppTransactionId() : undefined;
  const { trialRefusal } = await session.api.callEndpoint(prepareOrderEndpoint, {
    params: { store: purchases.storeName },
    input: { plan, appTransactionId },
  });

  // On a shared phone the store's active plan may be another account's, and buying would replace it.
  const [replacedTransaction] = await purchases.listActiveTransactions();
  if (replacedTransaction) {
    const outcome = await deliverTransaction(dependencies, replacedTransaction);
    if (outcome !== 'purchased') return outcome === 'otherAccount' ? outcome : 'failed';
    const wasKnown = subscriptions.some((subscription) => subscription.plan === replacedTransaction.plan);
    if (!wasKnown || replacedTransaction.plan === plan) return 'restored';
  }

  const isTrial = offer.trialDays > 0 && !trialUsed;
  const result = await purchases.requestPurchase({
    plan,
    accountId,
    isTrial,
    trialRefusal,
    replacedTransaction,
  });
  if (result.status !== 'purchased') return result.status;

  const outcome = await deliverTransaction(dependencies, result.transaction);
  return outcome === 'purchased' && result.transaction.plan !== plan ? 'scheduled' : outcome;
}
