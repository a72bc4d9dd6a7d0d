import type { RecordOf } from '@triada/domain/sync/record-registry';
import type { DateRange } from '@triada/domain/time/calendar';
import { useLocalQuery } from '../../sync/record-queries';

export interface Logs {
  meals: RecordOf<'mealLog'>[];
  workouts: RecordOf<'workout'>[];
  journalEntries: RecordOf<'journalEntry'>[];
  actionNotes: RecordOf<'actionNote'>[];
  moneyEntries: RecordOf<'moneyEntry'>[];
}

/** Loads the logs of all three modules as one query, so that they appear together. */
export function useLogs(range: DateRange): Logs | undefined {
  return useLocalQuery({
    key: ['logs', range],
    recordTypes: ['mealLog', 'workout', 'journalEntry', 'actionNote', 'moneyEntry'],
    load: async ({ store }) => ({
      meals: await store.listRecords('mealLog', range),
      workouts: await store.listRecords('workout', range),
      journalEntries: await store.listRecords('journalEntry', range),
      actionNotes: await store.listRecords('actionNote', range),
      moneyEntries: await store.listRecords('moneyEntry', range),
    }),
  });
}
