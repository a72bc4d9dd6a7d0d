import { DELETION_CONSEQUENCES } from '@triada/domain/deletion/consequences';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useLocale, useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { useAccount } from '../../sync/session-context';
import { Notice } from '../../ui/notice';
import { STORE_LABELS } from '../subscriptions/store-labels';
import { deletionStrings } from './strings';

/** Shown to everyone, because a store may bill a purchase that the server has not recorded. */
export function BillingWarning(): ReactNode {
  const t = useStrings(deletionStrings);
  const { purchases } = usePorts();
  const subscription = useAccount().subscriptions.find(
    ({ store, isRenewing }) => isRenewing && store === purchases.storeName,
  );
  const action = subscription && {
    label: t('cancelInStore', { store: STORE_LABELS[subscription.store] }),
    onPress: () => purchases.openManagementPage(subscription.plan),
  };
  return <Notice icon={CreditCard} message={DELETION_CONSEQUENCES[useLocale()].billing} action={action} />;
}
