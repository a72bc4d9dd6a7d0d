import {
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { planSchema } from '@triada/domain/subscriptions/plans';
import { StoreVerificationError, type StorePurchase } from '../../ports/store';

interface AppStoreSubscription {
  status: Status | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
}

function formatOptionalInstant(epochMs: number | undefined): string | null {
  return epochMs === undefined ? null : new Date(epochMs).toISOString();
}

export function convertAppStorePurchase({
  status,
  transaction,
  renewal,
}: AppStoreSubscription): StorePurchase {
  const { originalTransactionId, productId, purchaseDate, expiresDate } = transaction;
  const plan = planSchema.safeParse(productId).data;
  if (!plan || !originalTransactionId || !purchaseDate || !expiresDate) {
    throw new StoreVerificationError(`Not a subscription to a known plan: productId=${String(productId)}`);
  }

  const isRenewing = status === Status.ACTIVE && renewal.autoRenewStatus === AutoRenewStatus.ON;
  const renewalPlan = planSchema.safeParse(renewal.autoRenewProductId).data ?? plan;
  return {
    store: 'apple',
    id: originalTransactionId,
    accountId: transaction.appAccountToken ?? null,
    plan,
    nextPlan: isRenewing && renewalPlan !== plan ? renewalPlan : null,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    isRenewing,
    purchasedAt: new Date(purchaseDate).toISOString(),
    periodEnd: new Date(expiresDate).toISOString(),
    billingGraceEnd:
      status === Status.BILLING_GRACE_PERIOD ? formatOptionalInstant(renewal.gracePeriodExpiresDate) : null,
    revokedAt: formatOptionalInstant(transaction.revocationDate),
    replacesId: null,
    mayResume: status === Status.BILLING_GRACE_PERIOD || status === Status.BILLING_RETRY,
    isSandbox: transaction.environment === Environment.SANDBOX,
    needsAcknowledgement: false,
  };
}
