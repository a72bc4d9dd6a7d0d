import { PROFILE_ID } from '@triada/domain/profile/records';
import { buildPatch } from '@triada/domain/sync/changes';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { setLocale } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { useDeviceTime } from '../../time/clock';
import { useStatedRestrictionsPreload } from '../meal-plans/use-stated-restrictions';
import { useProfile } from './profile-context';

/** Applies the profile's language and routine to the app, and the device's time zone to the profile. */
export function ProfileEffects(): null {
  const profile = useProfile();
  const { store } = useSession();
  const deviceTimeZone = useDeviceTime((time) => time.timeZone);

  useLayoutEffect(() => setLocale(profile.locale), [profile.locale]);
  useStatedRestrictionsPreload();

  // Doesn't react to the profile's zone, or two devices in different zones would overwrite it forever.
  const saveTimeZone = useEffectEvent((timeZone: string) => {
    if (timeZone !== profile.timeZone)
      void store.saveChanges([buildPatch('profile', PROFILE_ID, { timeZone })]);
  });
  useEffect(() => saveTimeZone(deviceTimeZone), [deviceTimeZone]);

  return null;
}
