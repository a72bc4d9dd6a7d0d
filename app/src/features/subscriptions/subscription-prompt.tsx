import type { CurrentSubscription } from '@triada/domain/subscriptions/access';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { offerStrings } from './offer-strings';
import { planStrings } from './plan-strings';
import { useAccess } from './use-access';
import { useStatusDetail } from './use-status-detail';
import { useStoreOffers } from './use-store-offers';

function openSubscription(): void {
  router.navigate('/subscription');
}

function OfferCard({ onDismiss }: { onDismiss: () => Promise<void> }): ReactNode {
  const t = useStrings(offerStrings);
  const trialDays = useStoreOffers().data?.find(({ plan }) => plan === 'member_monthly')?.trialDays ?? 0;

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Sparkles} tone="streak" />
        <Column fill gap={0}>
          <Text variant="subheading">{t('cardTitle')}</Text>
          <Text variant="caption">{t('cardDetail')}</Text>
        </Column>
        <Column style={{ margin: -8 }}>
          <IconButton icon={X} color="muted" label={t('dismiss')} onPress={onDismiss} />
        </Column>
      </Row>
      <Column gap={0} style={{ marginTop: 4, marginBottom: -8 }}>
        <Button
          variant="secondary"
          label={trialDays > 0 ? t('cardTrial', { days: trialDays }) : t('seePlans')}
          onPress={openSubscription}
        />
        <Button
          variant="text"
          color="muted"
          label={t('haveInvitation')}
          onPress={() => router.navigate('/coach')}
        />
      </Column>
    </Card>
  );
}

function GraceNotice({ subscription }: { subscription: CurrentSubscription }): ReactNode {
  const t = useStrings(planStrings);
  return (
    <Notice
      message={useStatusDetail(subscription)}
      action={{ label: t('seeSubscription'), onPress: openSubscription }}
    />
  );
}

/** For Today: a dismissible offer to a member who has never subscribed, or a warning during a grace period. */
export function SubscriptionPrompt(): ReactNode {
  const { role, trialUsed } = useAccount();
  const { subscription, isCovered } = useAccess();
  const dismissal = useSession().keyValues.getEntry<boolean>('isOfferDismissed');
  const [isDismissed, setIsDismissed] = useState(dismissal.get() ?? false);

  function dismissOffer(): Promise<void> {
    setIsDismissed(true);
    return dismissal.set(true);
  }

  if (isCovered) return null;
  if (subscription?.status === 'grace') return <GraceNotice subscription={subscription} />;
  return role === 'member' && !trialUsed && !isDismissed ? <OfferCard onDismiss={dismissOffer} /> : null;
}
