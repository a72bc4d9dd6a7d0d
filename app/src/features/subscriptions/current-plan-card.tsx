import type { CurrentSubscription } from '@triada/domain/subscriptions/access';
import { isAmbassadorPlan } from '@triada/domain/subscriptions/plans';
import { GRACE_DAYS, type SubscriptionStatus } from '@triada/domain/subscriptions/subscription';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { planStrings } from './plan-strings';
import { STORE_LABELS } from './store-labels';
import { useStatusDetail } from './use-status-detail';

const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
  trial: 'mind',
  active: 'money',
  canceled: 'streak',
  grace: 'streak',
  expired: 'neutral',
};

export function CurrentPlanCard({ subscription }: { subscription: CurrentSubscription }): ReactNode {
  const t = useStrings(planStrings);
  const { purchases } = usePorts();
  const detail = useStatusDetail(subscription);
  const { plan, status } = subscription;
  const store = STORE_LABELS[subscription.store];
  const isDeviceStore = subscription.store === purchases.storeName;

  return (
    <Card>
      <Column gap={0}>
        <Row wrap gap={4} justify="space-between">
          <Text variant="caption">{t('yourPlan')}</Text>
          <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
        <Text role="heading" variant="heading">
          {t(`plan.${plan}`)}
        </Text>
      </Column>
      <Text color="muted">{detail}</Text>
      {status === 'canceled' && isAmbassadorPlan(plan) && (
        <Text color="muted">{t('graceFollows', { days: GRACE_DAYS })}</Text>
      )}
      {isDeviceStore && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('manage', { store })}
          onPress={() => purchases.openManagementPage(plan)}
        />
      )}
      {!isDeviceStore && status !== 'expired' && <Text color="muted">{t('otherStore', { store })}</Text>}
    </Card>
  );
}
