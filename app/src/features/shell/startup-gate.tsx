import { memoize } from 'es-toolkit/function';
import { useEffect, useState, type ReactNode } from 'react';
import { DeviceStorageContext, openDeviceStorage } from '../../db/device-storage';
import type { KeyValueStore } from '../../db/key-value-store';
import { restoreDeviceLocale } from '../../i18n/device-locale';
import { usePorts, type Ports } from '../../ports/ports';
import { createAuth, type Auth } from '../accounts/auth';
import { AuthContext } from '../accounts/auth-context';
import { CrashScreen } from './error-screens';

interface DeviceState {
  deviceStorage: KeyValueStore;
  auth: Auth;
}

/**
 * Memoized, because Android remounts the root in the same runtime when it recreates the activity. A second
 * session would share the first one's SQLite connection, and the file could not be deleted at sign-out.
 */
const loadDeviceState = memoize(async (ports: Ports): Promise<DeviceState> => {
  const deviceStorage = await openDeviceStorage(ports.databases);
  restoreDeviceLocale(deviceStorage);
  return { deviceStorage, auth: await createAuth(ports, deviceStorage) };
});

/** Restores the language and the session from the device, with no network, and then renders `children`. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [state, setState] = useState<DeviceState | 'loading' | 'failed'>('loading');
  const isLoading = state === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    void loadDeviceState(ports).then(setState, (error: unknown) => {
      console.error('Loading the device state failed', error);
      loadDeviceState.cache.delete(ports);
      setState('failed');
    });
  }, [ports, isLoading]);

  if (isLoading) return null;
  if (state === 'failed') return <CrashScreen retry={() => setState('loading')} />;
  return (
    <DeviceStorageContext value={state.deviceStorage}>
      <AuthContext value={state.auth}>{children}</AuthContext>
    </DeviceStorageContext>
  );
}
