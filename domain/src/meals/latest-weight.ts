import { orderBy } from 'es-toolkit/array';
import type { BodyEntry } from '../progress/records';

/** Returns the weight from which the energy target is computed. */
export function findLatestWeightKg(entries: readonly BodyEntry[]): number | undefined {
  const sortedEntries = orderBy(entries, ['date', 'measuredAt'], ['desc']);
  return sortedEntries.find((entry) => entry.weightKg !== undefined)?.weightKg;
}
