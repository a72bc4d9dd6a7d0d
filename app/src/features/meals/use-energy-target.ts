import { addStatedMaternalFlags } from '@triada/domain/meal-plans/routine/read-routine';
import { computeEnergyTarget, type EnergyTarget } from '@triada/domain/meals/energy';
import { DIET_ID } from '@triada/domain/profile/records';
import { orderBy } from 'es-toolkit/array';
import { useLocalQuery, useRecord } from '../../sync/record-queries';
import type { RecordFilter, RecordStore } from '../../sync/record-store';
import { useProfile } from '../profile/profile-context';

const RECENT_ENTRY_COUNT = 20;

async function findLatestWeightKg(store: RecordStore, filter: RecordFilter): Promise<number | null> {
  const entries = orderBy(await store.listRecords('bodyEntry', filter), ['date', 'measuredAt'], ['desc']);
  return entries.find((entry) => entry.weightKg !== undefined)?.weightKg ?? null;
}

/** Returns the weight as of `date`: null if none is recorded, and undefined while loading. */
export function useWeightKg(date: string): number | null | undefined {
  return useLocalQuery({
    key: ['energyTargetWeight', date],
    recordTypes: ['bodyEntry'],
    load: async ({ store }) =>
      (await findLatestWeightKg(store, { to: date, limit: RECENT_ENTRY_COUNT })) ??
      findLatestWeightKg(store, {}),
  });
}

/** Returns the target for the weight as of `date`: null if no weight is recorded, and undefined while loading. */
export function useEnergyTarget(date: string): EnergyTarget | null | undefined {
  const profile = useProfile();
  const diet = useRecord('diet', DIET_ID);
  const weightKg = useWeightKg(date);

  if (diet === undefined || weightKg === undefined) return undefined;
  if (weightKg === null) return null;
  return computeEnergyTarget({
    ...profile,
    weightKg,
    diet: addStatedMaternalFlags(diet ?? {}, profile.routineText),
    currentYear: Number(date.slice(0, 4)),
  });
}
