import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { getDeviceTime, useDeviceTime } from '../time/clock';
import { recordOpen } from './app-opens';
import { createQueryClient, refreshLocalQueries } from './query-client';
import type { Session } from './session';
import { SessionContext } from './session-context';
import { startSyncScheduler } from './sync-scheduler';

/** Provides `session` to screens, and syncs after each write, on foregrounding and on reconnection. */
export function SessionProvider({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const queryClient = useMemo(() => createQueryClient(session.database), [session]);

  useEffect(() => {
    void recordOpen(session.keyValues, getDeviceTime());
    const scheduler = startSyncScheduler(session.synchronize);

    function reportOpen(): void {
      void recordOpen(session.keyValues, getDeviceTime());
      scheduler.requestSync();
    }

    const unsubscribeFromStore = session.store.subscribe((event) => {
      if (event.origin === 'local') scheduler.requestSync();
      void refreshLocalQueries(queryClient, event);
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') reportOpen();
    });
    // An app that stays in the foreground past midnight is open on the new date too.
    const unsubscribeFromClock = useDeviceTime.subscribe(({ date }, previousTime) => {
      if (date !== previousTime.date && AppState.currentState === 'active') reportOpen();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected = true }) => {
      onlineManager.setOnline(isConnected);
      if (isConnected) scheduler.requestSync();
    });

    return () => {
      scheduler.stop();
      unsubscribeFromStore();
      unsubscribeFromClock();
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [session, queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
