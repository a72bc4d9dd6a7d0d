import { getUnusedTimeRule } from '@triada/domain/subscriptions/plan-change';
import { isAmbassadorPlan, isUpgrade, PLAN_SEAT_COUNTS, type Plan } from '@triada/domain/subscriptions/plans';
import { GRACE_DAYS, type Subscription } from '@triada/domain/subscriptions/subscription';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Network from 'lucide-react-native/icons/network';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { useAccount } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { purchaseStrings } from './purchase-strings';
import { STORE_LABELS } from './store-labels';
import { useInstantFormatter } from './use-instant-formatter';

interface ConfirmPurchaseSheetProps {
  plan: Plan;
  /** The subscription that `plan` replaces. */
  current: Subscription | null;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Says what a purchase does to unused time, to clients and to the coach link, before the store's sheet opens. */
export function ConfirmPurchaseSheet({
  plan,
  current,
  onConfirm,
  onClose,
}: ConfirmPurchaseSheetProps): ReactNode {
  const t = useStrings(purchaseStrings);
  const formatInstant = useInstantFormatter();
  const { coachName } = useAccount();
  const store = STORE_LABELS[usePorts().purchases.storeName];
  const downgradeMessage = isAmbassadorPlan(plan)
    ? t('fewerSeats', { seatCount: PLAN_SEAT_COUNTS[plan] })
    : t('losesBusiness', { days: GRACE_DAYS });

  return (
    <Sheet title={t('confirmTitle')} onClose={onClose}>
      {current && (
        <Notice
          tone="money"
          icon={CalendarClock}
          message={t(`unusedTime.${getUnusedTimeRule(current, plan)}`, {
            date: formatInstant(current.periodEnd),
          })}
        />
      )}
      {current && !isUpgrade(current.plan, plan) && <Notice icon={UsersRound} message={downgradeMessage} />}
      {coachName !== null && isAmbassadorPlan(plan) && (
        <Notice tone="mind" icon={Network} message={t('coachBecomesUpline', { name: coachName })} />
      )}
      <Button label={t('confirm', { store })} onPress={onConfirm} />
    </Sheet>
  );
}
