import type { CurrentSubscription } from '@triada/domain/subscriptions/access';
import { getAccessEnd } from '@triada/domain/subscriptions/subscription';
import { useStrings } from '../../i18n/strings';
import { planStrings } from './plan-strings';
import { STORE_LABELS } from './store-labels';
import { useInstantFormatter } from './use-instant-formatter';

/** Says what happens next to a subscription, and when. */
export function useStatusDetail(subscription: CurrentSubscription): string {
  const t = useStrings(planStrings);
  const formatInstant = useInstantFormatter();
  const { status, store, nextPlan, periodEnd, billingGraceEnd, revokedAt } = subscription;
  const date = formatInstant(status === 'grace' ? getAccessEnd(subscription) : (revokedAt ?? periodEnd));

  if (revokedAt !== null) return t('detail.refunded', { date });
  if (status === 'grace' && billingGraceEnd !== null)
    return t('detail.paymentFailed', { date, store: STORE_LABELS[store] });
  if (subscription.isRenewing && nextPlan !== null)
    return t('detail.changing', { date, plan: t(`plan.${nextPlan}`) });
  return t(`detail.${status}`, { date });
}
