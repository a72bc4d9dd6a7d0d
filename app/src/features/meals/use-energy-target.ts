import { computeEnergyTarget, type EnergyTarget } from '@triada/domain/meals/energy';
import { findLatestWeightKg } from '@triada/domain/meals/latest-weight';
import { useLocalQuery } from '../../sync/record-queries';
import { useFoodRestrictions } from '../meal-plans/use-food-restrictions';
import { useProfile } from '../profile/profile-context';

const RECENT_ENTRY_COUNT = 20;

/** Returns the weight as of `date`: null if none is recorded, and undefined while loading. */
export function useWeightKg(date: string): number | null | undefined {
  return useLocalQuery({
    key: ['energyTargetWeight', date],
    recordTypes: ['bodyEntry'],
    load: async ({ store }) =>
      findLatestWeightKg(await store.listRecords('bodyEntry', { to: date, limit: RECENT_ENTRY_COUNT })) ??
      findLatestWeightKg(await store.listRecords('bodyEntry')) ??
      null,
  });
}

/** Returns the target for the weight as of `date`: null if no weight is recorded, and undefined while loading. */
export function useEnergyTarget(date: string): EnergyTarget | null | undefined {
  const profile = useProfile();
  const diet = useFoodRestrictions()?.diet;
  const weightKg = useWeightKg(date);

  if (diet === undefined || weightKg === undefined) return undefined;
  if (weightKg === null) return null;
  return computeEnergyTarget({
    ...profile,
    weightKg,
    diet,
    currentYear: Number(date.slice(0, 4)),
  });
}
