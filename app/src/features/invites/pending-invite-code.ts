import { useMemo } from 'react';
import { useDeviceStorage } from '../../db/device-storage';
import type { StoredValue } from '../../db/key-value-store';

/** A code that arrived while nobody was signed in. The next account to sign in is asked about it. */
export function usePendingInviteCode(): StoredValue<string> {
  const deviceStorage = useDeviceStorage();
  return useMemo(() => deviceStorage.getEntry<string>('pendingInviteCode'), [deviceStorage]);
}
