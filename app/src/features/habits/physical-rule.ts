import { listPhysicalDoneDates } from '@triada/domain/habits/completion';
import { buildMark } from '@triada/domain/habits/marks';
import type { VisibleRecord } from '../../sync/overlay';
import { listChangedData, type RecordRule } from '../../sync/record-rule';
import type { RecordStore } from '../../sync/record-store';

/** How many of the newest logs of each type are checked at start. */
const STARTUP_LOG_COUNT = 30;

async function listLogDates(
  store: RecordStore,
  changedRecords: VisibleRecord[] | null,
): Promise<Set<string>> {
  const dates = new Set<string>();
  for (const type of ['mealLog', 'workout'] as const) {
    const logs = changedRecords
      ? listChangedData(changedRecords, type)
      : await store.listRecords(type, { limit: STARTUP_LOG_COUNT });
    for (const log of logs) dates.add(log.date);
  }
  return dates;
}

/** Marks the physical module on each date whose logs, from any device, finish it. */
export const markPhysicalDays: RecordRule = async (store, changedRecords) => {
  const unmarkedDates = await listLogDates(store, changedRecords);
  if (unmarkedDates.size === 0) return;

  for (const marks of await store.listRecords('dayMarks', { dates: [...unmarkedDates] })) {
    if (marks.physical !== undefined) unmarkedDates.delete(marks.date);
  }
  if (unmarkedDates.size === 0) return;

  const filter = { dates: [...unmarkedDates] };
  const doneDates = listPhysicalDoneDates({
    meals: await store.listRecords('mealLog', filter),
    workouts: await store.listRecords('workout', filter),
  });
  const instant = new Date().toISOString();
  await store.saveChanges(doneDates.map((date) => buildMark('physical', { date, instant })));
};
