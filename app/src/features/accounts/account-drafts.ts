import { useMemo } from 'react';
import { useDeviceStorage } from '../../db/device-storage';
import type { KeyValueStore, StoredValue } from '../../db/key-value-store';

const PENDING_SIGN_UP_KEY = 'pendingSignUp';
const PASSWORD_RESET_EMAIL_KEY = 'passwordResetEmail';

/** A half-finished sign-up. The password is asked for last, so that it is never stored. */
export interface PendingSignUp {
  name: string;
  email: string;
  isCodeSent: boolean;
}

export function usePendingSignUp(): StoredValue<PendingSignUp> {
  const deviceStorage = useDeviceStorage();
  return useMemo(() => deviceStorage.getEntry<PendingSignUp>(PENDING_SIGN_UP_KEY), [deviceStorage]);
}

/** The address that an unredeemed password reset code was sent to. */
export function usePasswordResetEmail(): StoredValue<string> {
  const deviceStorage = useDeviceStorage();
  return useMemo(() => deviceStorage.getEntry<string>(PASSWORD_RESET_EMAIL_KEY), [deviceStorage]);
}

/** Clears both drafts, which would otherwise show a name and an address to the device's next user. */
export async function clearAccountDrafts(deviceStorage: KeyValueStore): Promise<void> {
  await deviceStorage.getEntry(PENDING_SIGN_UP_KEY).clear();
  await deviceStorage.getEntry(PASSWORD_RESET_EMAIL_KEY).clear();
}
