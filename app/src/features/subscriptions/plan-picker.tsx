import { getPurchaseKind } from '@triada/domain/subscriptions/plan-change';
import type { Plan } from '@triada/domain/subscriptions/plans';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { useAccount } from '../../sync/session-context';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { audienceSchema, DEFAULT_PLANS, getAudience, listPlans } from './audience';
import { BenefitList } from './benefit-list';
import { offerStrings } from './offer-strings';
import { PlanOption } from './plan-option';
import { purchaseStrings } from './purchase-strings';
import { TrialTimeline } from './trial-timeline';
import { useAccess } from './use-access';
import { useStoreOffers } from './use-store-offers';

interface PlanPickerProps {
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

/** The plans with their prices, what the selected one includes, and its trial if the user is eligible. */
export function PlanPicker({ selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const t = useStrings(offerStrings);
  const tPurchase = useStrings(purchaseStrings);
  const { role, trialUsed } = useAccount();
  const { subscription, isCovered } = useAccess();
  const { storeName } = usePorts().purchases;
  const { data: offers = [] } = useStoreOffers();
  const audience = getAudience(selectedPlan);
  const selectedOffer = offers.find((offer) => offer.plan === selectedPlan);

  return (
    <>
      {!isCovered && (
        <SegmentedControl
          label={t('audience')}
          options={audienceSchema.options.map((value) => ({ value, label: t(`audience.${value}`) }))}
          value={audience}
          onChange={(value) => onSelect(value === audience ? selectedPlan : DEFAULT_PLANS[value])}
        />
      )}
      {audience === 'ambassador' && <Text variant="caption">{t('seatsHint')}</Text>}
      <Column role="radiogroup" aria-label={t('plans')} gap={8}>
        {listPlans(audience).map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            offer={offers.find((offer) => offer.plan === plan)}
            isSelected={plan === selectedPlan}
            isCurrent={getPurchaseKind(subscription, plan, storeName) === 'current'}
            onSelect={() => onSelect(plan)}
          />
        ))}
      </Column>
      {audience === 'ambassador' && role === 'member' && (
        <Text variant="caption">{tPurchase('referrerBecomesUpline')}</Text>
      )}
      <SectionHeader title={t(`included.${audience}`)} />
      <BenefitList audience={audience} />
      {audience === 'member' && <Text variant="caption">{t('alwaysFree')}</Text>}
      {selectedOffer && selectedOffer.trialDays > 0 && !trialUsed && <TrialTimeline offer={selectedOffer} />}
    </>
  );
}
