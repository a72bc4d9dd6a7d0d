import { CIRCUMFERENCES, type BodyMetric } from '@triada/domain/progress/records';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { CardSegment } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProgressList } from './progress-list';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';
import { useMetricFormat } from './use-metric-format';

const METRICS: BodyMetric[] = ['weightKg', ...CIRCUMFERENCES];

function EntryRow({ entry, metric }: { entry: RecordOf<'bodyEntry'>; metric: BodyMetric }): ReactNode {
  const t = useStrings(progressStrings);
  const getDayLabel = useDayLabel();
  const { formatValue } = useMetricFormat();

  function formatReading(readingMetric: BodyMetric): string {
    const value = entry[readingMetric];
    return value === undefined ? '' : formatValue(readingMetric, value);
  }

  const otherMetric = METRICS.find((candidate) => candidate !== metric && entry[candidate] !== undefined);
  const details = compact([
    entry.source && t(`source.${entry.source}`),
    otherMetric && `${t(`metric.${otherMetric}`)} ${formatReading(otherMetric)}`,
    entry.photoId && t('photo'),
  ]);

  return (
    <ListRow
      title={getDayLabel(entry.date)}
      subtitle={details.join(' · ')}
      value={formatReading(metric)}
      onPress={() =>
        router.navigate(`/progress/${entry.id}?view=${metric === 'weightKg' ? 'weight' : 'measures'}`)
      }
    />
  );
}

interface EntryListProps {
  entries: BodyEntries;
  metric: BodyMetric;
  children: ReactNode;
}

/** Lists the entries that have a reading of `metric`, below `children`. */
export function EntryList({ entries, metric, children }: EntryListProps): ReactNode {
  const matchingEntries = useMemo(
    () => entries.filter((entry) => entry[metric] !== undefined),
    [entries, metric],
  );
  return (
    <ProgressList
      data={matchingEntries}
      initialNumToRender={5}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matchingEntries.length - 1}>
          <EntryRow entry={item} metric={metric} />
        </CardSegment>
      )}
    >
      {children}
    </ProgressList>
  );
}
