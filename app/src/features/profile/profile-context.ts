import type { Profile } from '@triada/domain/profile/records';
import { DISPLAY_UNITS, type DisplayUnits } from '@triada/domain/profile/units';
import { createContext, use } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns null for a moderator, who skips onboarding. */
export function useOptionalProfile(): Profile | null {
  return use(ProfileContext);
}

export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile) throw new Error('useProfile was called on a route that does not require a profile');
  return profile;
}

export function useDisplayUnits(): DisplayUnits {
  return DISPLAY_UNITS[useProfile().units];
}
