import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { planStrings } from './plan-strings';
import { useAccess } from './use-access';

export function SubscriptionRow(): ReactNode {
  const t = useStrings(planStrings);
  const { subscription, isCovered } = useAccess();
  const planSummary = subscription
    ? `${t(`plan.${subscription.plan}`)} · ${t(`status.${subscription.status}`)}`
    : t('freeLevel');

  return (
    <ListRow
      leading={<Icon icon={Sparkles} />}
      title={t('title')}
      subtitle={isCovered ? t('coveredTitle') : planSummary}
      onPress={() => router.navigate('/subscription')}
    />
  );
}
