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

function usePreviousEntry(module: LessonModule, programmeDay: number): LessonEntry | undefined {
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
  return entries?.[0];
}

/** What the user last wrote for the same lesson, in an earlier round of the programme. */
export function PreviousEntry({
  module,
  programmeDay,
}: {
  module: LessonModule;
  programmeDay: number;
}): ReactNode {
  const t = useStrings(journalStrings);
  const getDayLabel = useDayLabel();
  const entry = usePreviousEntry(module, programmeDay);
  if (!entry) return null;

  return (
    <Card tone="neutral">
      <Text variant="caption">{t('lastTime', { date: getDayLabel(entry.date) })}</Text>
      <Text selectable>{entry.text}</Text>
    </Card>
  );
}
