import { useState } from 'react';
import { describeError } from '../../api/describe-error';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import type { StoreOffer } from '../../ports/purchases';
import { useSession } from '../../sync/session-context';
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

export interface PurchaseActions {
  /** The result of the latest action. */
  notice: { message: string; tone: Tone } | null;
  isBusy: boolean;
  buyOffer: (offer: StoreOffer) => Promise<void>;
  restorePurchases: () => Promise<void>;
  clearNotice: () => void;
}

export function usePurchaseActions(): PurchaseActions {
  const t = useStrings(purchaseStrings);
  const dependencies = { session: useSession(), purchases: usePorts().purchases };
  const [notice, setNotice] = useState<PurchaseActions['notice']>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: () => Promise<PurchaseOutcome>): Promise<void> {
    if (isBusy) return;
    setNotice(null);
    setIsBusy(true);
    try {
      const outcome = await action();
      const store = STORE_LABELS[dependencies.purchases.storeName];
      setNotice({ message: t(`outcome.${outcome}`, { store }), tone: OUTCOME_TONES[outcome] });
    } catch (error) {
      setNotice({
        message: describeError(error, { store_not_configured: t('storeNotConfigured') }),
        tone: 'danger',
      });
    } finally {
      setIsBusy(false);
    }
  }

  return {
    notice,
    isBusy,
    buyOffer: (offer) => runAction(() => buyPlan(dependencies, offer)),
    restorePurchases: () => runAction(() => restorePlan(dependencies)),
    clearNotice: () => setNotice(null),
  };
}
