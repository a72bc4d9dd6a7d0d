import { useMemo } from 'react';
import { useDeviceStorage } from '../../db/device-storage';
import type { StoredValue } from '../../db/key-value-store';

/** A half-finished sign-up. The password is asked for last, so that it is never stored. */
export interface PendingSignUp {
  name: string;
  email: string;
  isCodeSent: boolean;
}

export function usePendingSignUp(): StoredValue<PendingSignUp> {
  const deviceStorage = useDeviceStorage();
  return useMemo(() => deviceStorage.getEntry<PendingSignUp>('pendingSignUp'), [deviceStorage]);
}
