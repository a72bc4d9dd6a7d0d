import { readRestrictions } from '@triada/domain/meal-plans/routine/read-routine';
import type { StatedRestrictions } from '@triada/domain/meal-plans/routine/stated-restrictions';
import type { Profile } from '@triada/domain/profile/records';
import { isEqual } from 'es-toolkit/predicate';
import type { KeyValueStore, StoredValue } from '../../db/key-value-store';

/** Everything that the result depends on. Another build may have another reader or food table. */
export interface RestrictionsKey extends Pick<Profile, 'routineText' | 'locale'> {
  buildVersion: string;
}

function getCache(
  keyValues: KeyValueStore,
): StoredValue<{ key: RestrictionsKey; restrictions: StatedRestrictions }> {
  return keyValues.getEntry('statedRestrictions');
}

export function findCachedRestrictions(
  keyValues: KeyValueStore,
  key: RestrictionsKey,
): StatedRestrictions | undefined {
  const cached = getCache(keyValues).get();
  return isEqual(cached?.key, key) ? cached?.restrictions : undefined;
}

/** Reading a routine indexes the whole food table, so the result is cached across restarts. */
export function getStatedRestrictions(keyValues: KeyValueStore, key: RestrictionsKey): StatedRestrictions {
  const cachedRestrictions = findCachedRestrictions(keyValues, key);
  if (cachedRestrictions) return cachedRestrictions;

  const restrictions = readRestrictions(key);
  void getCache(keyValues).set({ key, restrictions });
  return restrictions;
}
