import { RECORD_TYPES_BY_KIND } from '@triada/domain/health/measurements';
import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../sync/session-context';
import { useHealthSync } from './use-health-sync';

/** Lets a screen finish opening or closing before a pass reads the database. */
const SYNC_DELAY_MS = 1000;
const SYNCED_RECORD_TYPES = new Set<string>(Object.values(RECORD_TYPES_BY_KIND));

/** Runs health sync at start, on foregrounding, and after a weight or a workout changes. */
export function HealthEffects(): null {
  const { store } = useSession();
  const healthSync = useHealthSync();

  useEffect(() => {
    const requestSync = debounce(() => void healthSync.synchronize(), SYNC_DELAY_MS);
    const unsubscribeFromStore = store.subscribe(({ records }) => {
      if (records.some((record) => SYNCED_RECORD_TYPES.has(record.type))) requestSync();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestSync();
    });

    requestSync();
    return () => {
      requestSync.cancel();
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [store, healthSync]);

  return null;
}
