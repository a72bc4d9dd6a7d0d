import { sortNewestFirst } from '@triada/domain/progress/entries';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useLocalQuery } from '../../sync/record-queries';

export type BodyEntries = RecordOf<'bodyEntry'>[];

/** Every body entry, newest first. */
export function useBodyEntries(): BodyEntries | undefined {
  return useLocalQuery({
    key: ['bodyEntries'],
    recordTypes: ['bodyEntry'],
    load: async ({ store }) => sortNewestFirst(await store.listRecords('bodyEntry')),
  });
}
