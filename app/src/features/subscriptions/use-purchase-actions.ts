import type { Subscription } from '@triada/domain/subscriptions/subscription';
import { isEqual } from 'es-toolkit/predicate';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../../api/describe-error';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import type { StoreOffer } from '../../ports/purchases';
import { useAccount, useSession } from '../../sync/session-context';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { buyPlan, restorePlan, type PurchaseOutcome } from './purchase-flow';
import { purchaseStrings } from './purchase-strings';
import { STORE_LABELS } from './store-labels';

const OUTCOME_TONES: Record<PurchaseOutcome, Tone> = {
  purchased: 'money',
  scheduled: 'money',
  restored: 'money',
  nothingToRestore: 'neutral',
  dismissed: 'neutral',
  pending: 'streak',
  unconfirmed: 'streak',
  otherAccount: 'streak',
  failed: 'danger',
  refused: 'danger',
};

interface ActionNotice {
  message: string;
  tone: Tone;
  icon?: IconSource;
}

export interface PurchaseActions {
  /** The result of the latest action, until the subscription changes again. */
  notice: ActionNotice | null;
  isBusy: boolean;
  buyOffer: (offer: StoreOffer) => Promise<void>;
  restorePurchases: () => Promise<void>;
  clearNotice: () => void;
}

export function usePurchaseActions(): PurchaseActions {
  const t = useStrings(purchaseStrings);
  const session = useSession();
  const { purchases } = usePorts();
  const { subscriptions } = useAccount();
  const [result, setResult] = useState<{ notice: ActionNotice; subscriptions: Subscription[] } | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function describeOutcome(outcome: PurchaseOutcome): ActionNotice {
    const store = STORE_LABELS[purchases.storeName];
    const tone = OUTCOME_TONES[outcome];
    return {
      message: t(`outcome.${outcome}`, { store }),
      tone,
      icon: tone === 'money' ? CircleCheck : undefined,
    };
  }

  function describeFailure(error: unknown): ActionNotice {
    return {
      message: describeError(error, { store_not_configured: t('storeNotConfigured') }),
      tone: 'danger',
    };
  }

  async function runAction(action: () => Promise<PurchaseOutcome>): Promise<void> {
    if (isBusy) return;
    setResult(null);
    setIsBusy(true);
    const notice = await action().then(describeOutcome, describeFailure);
    setResult({ notice, subscriptions: session.state.getState().account.subscriptions });
    setIsBusy(false);
    AccessibilityInfo.announceForAccessibility(notice.message);
  }

  return {
    notice: result && isEqual(result.subscriptions, subscriptions) ? result.notice : null,
    isBusy,
    buyOffer: (offer) => runAction(() => buyPlan({ session, purchases }, offer)),
    restorePurchases: () => runAction(() => restorePlan({ session, purchases })),
    clearNotice: () => setResult(null),
  };
}
