import { PROGRAMME_LENGTH_DAYS } from '@triada/domain/programme/daily-lesson';
import type { ReactNode } from 'react';
import { selectJsonRows } from '../../../db/local-database';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { useLocalQuery } from '../../../sync/record-queries';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import type { LessonModule } from '../use-daily-lesson';
import { ENTRY_TYPES, type LessonEntry } from './entry-types';
import { journalStrings } from './strings';

/** What the user last wrote for the same lesson in an earlier round: null if nothing, and undefined while loading. */
export function usePreviousEntry(module: LessonModule, programmeDay: number): LessonEntry | null | undefined {
  const { recordType } = ENTRY_TYPES[module];
  const entries = useLocalQuery({
    key: ['previousEntry', recordType, programmeDay],
    recordTypes: [recordType],
    load: ({ database }) =>
      selectJsonRows<LessonEntry>(
        database,
        `select data as json from records
        where type = ?1 and data ->> 'programmeDay' < ?2 and (?2 - (data ->> 'programmeDay')) % ?3 = 0
        order by date desc limit 1`,
        [recordType, programmeDay, PROGRAMME_LENGTH_DAYS],
      ),
  });
  return entries && (entries[0] ?? null);
}

export function PreviousEntryCard({ entry }: { entry: LessonEntry }): ReactNode {
  const t = useStrings(journalStrings);
  const getDayLabel = useDayLabel();
  return (
    <Card tone="neutral">
      <Text variant="caption">{t('lastTime', { date: getDayLabel(entry.date) })}</Text>
      <Text selectable>{entry.text}</Text>
    </Card>
  );
}
