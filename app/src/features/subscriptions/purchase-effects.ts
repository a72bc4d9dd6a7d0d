import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../../ports/ports';
import { useSession } from '../../sync/session-context';
import { startSyncScheduler } from '../../sync/sync-scheduler';
import { deliverUnfinishedTransactions } from './purchase-flow';

/** Delivers unfinished transactions at start, on foregrounding and when the store reports one. */
export function PurchaseEffects(): null {
  const session = useSession();
  const { purchases } = usePorts();

  useEffect(() => {
    const scheduler = startSyncScheduler(() => deliverUnfinishedTransactions({ session, purchases }));
    const unsubscribeFromStore = purchases.subscribeToTransactions(scheduler.requestSync);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') scheduler.requestSync();
    });

    return () => {
      scheduler.stop();
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [session, purchases]);

  return null;
}
