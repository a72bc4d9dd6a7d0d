import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { ListCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BenefitList } from './benefit-list';
import { CurrentPlanCard } from './current-plan-card';
import { OfferHero } from './offer-hero';
import { offerStrings } from './offer-strings';
import { planStrings } from './plan-strings';
import { STORE_LABELS } from './store-labels';
import { useAccess } from './use-access';
import { useInstantFormatter } from './use-instant-formatter';

/** What a covered client sees instead of the offer. */
export function CoverageScreen(): ReactNode {
  const t = useStrings(planStrings);
  const tOffer = useStrings(offerStrings);
  const formatInstant = useInstantFormatter();
  const { coachName, coverage } = useAccount();
  const { subscription } = useAccess();

  return (
    <Screen header={<Header title={t('title')} />}>
      <OfferHero title={t('coveredTitle')} icon={HeartHandshake} />
      {coachName !== null && <Text color="muted">{t('coveredDetail', { name: coachName })}</Text>}
      {coverage?.endsAt ? (
        <Notice message={t('coveredUntil', { date: formatInstant(coverage.endsAt) })} />
      ) : null}
      <BenefitList audience="member" />
      {subscription?.isRenewing && (
        <Notice message={t('stillBilled', { store: STORE_LABELS[subscription.store] })} />
      )}
      {subscription && subscription.status !== 'expired' && <CurrentPlanCard subscription={subscription} />}
      <ListCard>
        <ListRow
          leading={<Icon icon={BriefcaseBusiness} />}
          title={tOffer('becomeAmbassador')}
          subtitle={tOffer('becomeAmbassadorDetail')}
          onPress={() => router.push('/subscription?audience=ambassador')}
        />
      </ListCard>
    </Screen>
  );
}
