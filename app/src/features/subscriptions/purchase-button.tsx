import { getPurchaseKind } from '@triada/domain/subscriptions/plan-change';
import { isAmbassadorPlan, type Plan } from '@triada/domain/subscriptions/plans';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import type { StoreOffer } from '../../ports/purchases';
import { useAccount } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { ConfirmPurchaseSheet } from './confirm-purchase-sheet';
import { planStrings } from './plan-strings';
import { purchaseStrings } from './purchase-strings';
import { STORE_LABELS } from './store-labels';
import { useAccess } from './use-access';
import type { PurchaseActions } from './use-purchase-actions';
import { useStoreOffers } from './use-store-offers';

interface OfferButtonProps {
  offer: StoreOffer;
  isChange: boolean;
  actions: PurchaseActions;
}

function OfferButton({ offer, isChange, actions }: OfferButtonProps): ReactNode {
  const t = useStrings(purchaseStrings);
  const tPlan = useStrings(planStrings);
  const { trialUsed, coachName } = useAccount();
  const { subscription } = useAccess();
  const [isConfirming, setIsConfirming] = useState(false);

  const isTrial = !trialUsed && offer.trialDays > 0;
  const needsConfirmation = isChange || (coachName !== null && isAmbassadorPlan(offer.plan));
  const startLabel = isTrial ? t('startTrial', { days: offer.trialDays }) : t('subscribe');
  const price = t(offer.currency === 'USD' ? 'monthlyPricePlusTax' : 'monthlyPrice', {
    price: offer.displayPrice,
  });

  function startPurchase(): Promise<void> {
    setIsConfirming(false);
    return actions.buyOffer(offer);
  }

  return (
    <>
      <Button
        label={isChange ? t('changePlan', { plan: tPlan(`plan.${offer.plan}`) }) : startLabel}
        isBusy={actions.isBusy}
        onPress={needsConfirmation ? () => setIsConfirming(true) : startPurchase}
      />
      <Text variant="caption" align="center">
        {t(isTrial ? 'trialSummary' : 'priceSummary', { price })}
      </Text>
      {isConfirming && (
        <ConfirmPurchaseSheet
          plan={offer.plan}
          current={isChange ? subscription : null}
          onConfirm={startPurchase}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The main action for `plan`, or the reason why it can't be bought now. */
export function PurchaseButton({ plan, actions }: { plan: Plan; actions: PurchaseActions }): ReactNode {
  const t = useStrings(purchaseStrings);
  const tCommon = useStrings(commonStrings);
  const { storeName } = usePorts().purchases;
  const purchaseKind = getPurchaseKind(useAccess().subscription, plan, storeName);
  const offersQuery = useStoreOffers();
  const offer = offersQuery.data?.find((candidate) => candidate.plan === plan);

  if (purchaseKind === 'current' && isAmbassadorPlan(plan))
    return <Button label={t('openBusiness')} onPress={() => router.dismissTo('/business')} />;
  if (purchaseKind === 'current' || purchaseKind === 'otherStore') return null;
  if (offer) return <OfferButton offer={offer} isChange={purchaseKind === 'change'} actions={actions} />;
  if (offersQuery.isFetching)
    return <Button label={t('loadingPrices')} isBusy onPress={() => offersQuery.refetch()} />;
  return (
    <Notice
      icon={CloudOff}
      message={t('pricesUnavailable', { store: STORE_LABELS[storeName] })}
      action={{ label: tCommon('retry'), onPress: () => offersQuery.refetch() }}
    />
  );
}
