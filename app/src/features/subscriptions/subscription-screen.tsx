import type { Plan } from '@triada/domain/subscriptions/plans';
import { router, useLocalSearchParams } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { ListCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LegalLinks } from '../legal/legal-links';
import { audienceSchema, DEFAULT_PLANS, getAudience, type Audience } from './audience';
import { CoverageScreen } from './coverage-screen';
import { CurrentPlanCard } from './current-plan-card';
import { OfferHero } from './offer-hero';
import { offerStrings } from './offer-strings';
import { PlanPicker } from './plan-picker';
import { planStrings } from './plan-strings';
import { PurchaseButton } from './purchase-button';
import { STORE_LABELS } from './store-labels';
import { useAccess } from './use-access';
import { usePurchaseActions } from './use-purchase-actions';

const HERO_ICONS = { member: Sparkles, ambassador: BriefcaseBusiness };

function getDefaultPlan(
  requestedAudience: Audience | undefined,
  currentPlan: Plan = DEFAULT_PLANS.member,
): Plan {
  if (requestedAudience === undefined || requestedAudience === getAudience(currentPlan)) return currentPlan;
  return DEFAULT_PLANS[requestedAudience];
}

function PlansScreen({ requestedAudience }: { requestedAudience: Audience | undefined }): ReactNode {
  const t = useStrings(offerStrings);
  const tPlan = useStrings(planStrings);
  const store = STORE_LABELS[usePorts().purchases.storeName];
  const { subscription } = useAccess();
  const actions = usePurchaseActions();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const selectedPlan = chosenPlan ?? getDefaultPlan(requestedAudience, subscription?.plan);
  const audience = getAudience(selectedPlan);

  function selectPlan(plan: Plan): void {
    setChosenPlan(plan);
    actions.clearNotice();
  }

  return (
    <Screen
      header={<Header title={tPlan('title')} />}
      footer={
        <>
          {actions.notice && <Notice {...actions.notice} />}
          <PurchaseButton plan={selectedPlan} actions={actions} />
        </>
      }
    >
      {subscription ? (
        <CurrentPlanCard subscription={subscription} />
      ) : (
        <OfferHero title={t(`headline.${audience}`)} icon={HERO_ICONS[audience]} />
      )}
      <PlanPicker selectedPlan={selectedPlan} onSelect={selectPlan} />
      <ListCard>
        <ListRow
          leading={<Icon icon={Ticket} />}
          title={t('haveInvitation')}
          onPress={() => router.navigate('/coach')}
        />
        <ListRow
          leading={<Icon icon={RotateCcw} />}
          title={t('restore')}
          onPress={actions.restorePurchases}
        />
      </ListCard>
      <Text variant="caption">{t('terms', { store })}</Text>
      <LegalLinks />
    </Screen>
  );
}

export function SubscriptionScreen(): ReactNode {
  const requestedAudience = audienceSchema.safeParse(useLocalSearchParams().audience).data;
  const { isCovered } = useAccess();
  if (isCovered && requestedAudience !== 'ambassador') return <CoverageScreen />;
  return <PlansScreen requestedAudience={requestedAudience} />;
}
