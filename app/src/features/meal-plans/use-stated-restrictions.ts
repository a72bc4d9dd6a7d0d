import type { StatedRestrictions } from '@triada/domain/meal-plans/routine/stated-restrictions';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { useCallback, useMemo } from 'react';
import { useSession } from '../../sync/session-context';
import { useFoodIndexWarmup } from '../meals/use-food-index-warmup';
import { useProfile } from '../profile/profile-context';
import { findCachedRestrictions, getStatedRestrictions, type RestrictionsKey } from './stated-restrictions';

const BUILD_VERSION = [nativeApplicationVersion, nativeBuildVersion].join('+');

function useRestrictionsKey(): RestrictionsKey {
  const { routineText, locale } = useProfile();
  return useMemo(() => ({ routineText, locale, buildVersion: BUILD_VERSION }), [routineText, locale]);
}

/** Returns the restrictions that the profile's routine states. */
export function useStatedRestrictions(): StatedRestrictions {
  const { keyValues } = useSession();
  const key = useRestrictionsKey();
  return useMemo(() => getStatedRestrictions(keyValues, key), [keyValues, key]);
}

/** Reads a new routine in the background, so that no screen waits for it. */
export function useStatedRestrictionsPreload(): void {
  const { keyValues } = useSession();
  const key = useRestrictionsKey();
  const fillCache = useCallback(() => void getStatedRestrictions(keyValues, key), [keyValues, key]);
  useFoodIndexWarmup(key.routineText !== '' && !findCachedRestrictions(keyValues, key), fillCache);
}
