import { findNewRecord, listPersonalRecords } from '@triada/domain/workouts/personal-records';
import type { ExerciseSet } from '@triada/domain/workouts/records';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { exerciseStrings } from './exercise-strings';
import { useSetFormatter } from './use-set-formatter';
import { listSessionSets, useExerciseSessions } from './workout-queries';

const VISIBLE_SESSION_COUNT = 8;

interface NewRecordBadgeProps {
  exerciseId: string;
  sets: ExerciseSet[];
  /** The start of the saved workout that `sets` belong to. Undefined for a new workout. */
  startedAt: string | undefined;
}

/** Renders nothing unless `sets` break a personal record. */
export function NewRecordBadge({ exerciseId, sets, startedAt }: NewRecordBadgeProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const formatSet = useSetFormatter();
  const earlierSessions = useExerciseSessions(exerciseId, startedAt) ?? [];
  const record = findNewRecord(sets, listSessionSets(earlierSessions));
  if (!record) return null;

  return (
    <Row aria-live="polite">
      <Badge
        tone="streak"
        icon={Trophy}
        label={t(`newRecord.${record.kind}`, { set: formatSet(record.set) })}
      />
    </Row>
  );
}

/** An exercise's personal records and latest sessions. Renders nothing if it was never logged. */
export function ExerciseHistory({ exerciseId }: { exerciseId: string }): ReactNode {
  const t = useStrings(exerciseStrings);
  const formatSet = useSetFormatter();
  const getDayLabel = useDayLabel();
  const sessions = useExerciseSessions(exerciseId) ?? [];
  if (sessions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('personalRecords')} />
      <ListCard>
        {listPersonalRecords(listSessionSets(sessions)).map(({ kind, set }) => (
          <ListRow
            key={kind}
            leading={<Icon icon={Trophy} color="streak" />}
            title={t(`record.${kind}`)}
            value={formatSet(set)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('recentSessions')} />
      <ListCard>
        {sessions.slice(0, VISIBLE_SESSION_COUNT).map(({ date, sets }, index) => (
          <ListRow key={index} title={getDayLabel(date)} subtitle={sets.map(formatSet).join(' · ')} />
        ))}
      </ListCard>
    </>
  );
}
