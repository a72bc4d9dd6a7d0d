import { buildWeightMerges, buildWorkoutMerges } from '@triada/domain/health/duplicates';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { addDays } from '@triada/domain/time/calendar';
import { uniq } from 'es-toolkit/array';
import type { VisibleRecord } from '../../sync/overlay';
import { listChangedData, type RecordRule } from '../../sync/record-rule';
import type { RecordStore } from '../../sync/record-store';

/** How many of the newest records of each type are checked at start. */
const STARTUP_RECORD_COUNT = 30;

async function listCandidates<Type extends 'bodyEntry' | 'workout'>(
  store: RecordStore,
  type: Type,
  changedRecords: VisibleRecord[] | null,
): Promise<RecordOf<Type>[]> {
  if (!changedRecords) return store.listRecords(type, { limit: STARTUP_RECORD_COUNT });

  // Two records of one session can fall on either side of midnight.
  const dates = listChangedData<'bodyEntry' | 'workout'>(changedRecords, type).flatMap(({ date }) => [
    addDays(date, -1),
    date,
    addDays(date, 1),
  ]);
  return dates.length === 0 ? [] : store.listRecords(type, { dates: uniq(dates) });
}

/** Merges imports that repeat another record, whichever of the two came first and from whichever device. */
export const mergeDuplicateImports: RecordRule = async (store, changedRecords) => {
  await store.saveChanges([
    ...buildWorkoutMerges(await listCandidates(store, 'workout', changedRecords)),
    ...buildWeightMerges(await listCandidates(store, 'bodyEntry', changedRecords)),
  ]);
};
