import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Notice } from '../../ui/notice';
import { useAccess } from '../subscriptions/use-access';
import { coachStrings } from './coach-strings';

/** Tells a paying member that a coach's seat doesn't cancel their own subscription. */
export function BillingNotice({ onManage }: { onManage?: () => void }): ReactNode {
  const t = useStrings(coachStrings);
  const { subscription } = useAccess();
  const isBilled =
    subscription !== null && subscription.status !== 'canceled' && subscription.status !== 'expired';
  if (!isBilled) return null;

  const action = onManage && { label: t('manageSubscription'), onPress: onManage };
  return <Notice icon={CreditCard} message={t('storeKeepsBilling')} action={action} />;
}
