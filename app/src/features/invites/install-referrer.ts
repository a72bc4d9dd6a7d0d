import { inviteCodeSchema } from '@triada/domain/invites/invite-code';
import { getInstallReferrerAsync } from 'expo-application';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../../db/key-value-store';

/**
 * Returns the code that the landing page passed through Google Play. It does so once per installation, so that
 * the next person to sign up on the same phone doesn't inherit it.
 */
export async function takeInstallReferrerCode(deviceStorage: KeyValueStore): Promise<string | undefined> {
  const hasReadReferrer = deviceStorage.getEntry<boolean>('hasReadInstallReferrer');
  if (Platform.OS !== 'android' || hasReadReferrer.get()) return undefined;

  // The call rejects where the Play Store is missing or busy. Sign-up asks for the code in any case.
  const referrer = await getInstallReferrerAsync().catch(() => undefined);
  if (referrer === undefined) return undefined;

  await hasReadReferrer.set(true);
  return inviteCodeSchema.safeParse(referrer).data;
}
