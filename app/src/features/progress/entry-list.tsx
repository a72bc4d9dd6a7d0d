import { CIRCUMFERENCES, type BodyMetric } from '@triada/domain/progress/records';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { Button } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProgressList } from './progress-list';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';
import { useMetricFormat } from './use-metric-format';

const METRICS: BodyMetric[] = ['weightKg', ...CIRCUMFERENCES];
const RECENT_ENTRY_COUNT = 5;

interface EntryRowProps {
  entry: RecordOf<'bodyEntry'>;
  metric: BodyMetric;
}

const EntryRow = memo(function EntryRow({ entry, metric }: EntryRowProps): ReactNode {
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
});

interface EntryListProps {
  entries: BodyEntries;
  metric: BodyMetric;
  children: ReactNode;
}

/** Lists the latest entries that have a reading of `metric`, below `children`. */
export function EntryList({ entries, metric, children }: EntryListProps): ReactNode {
  const t = useStrings(progressStrings);
  const { formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const matchingEntries = useMemo(
    () => entries.filter((entry) => entry[metric] !== undefined),
    [entries, metric],
  );
  const listedEntries = isExpanded ? matchingEntries : matchingEntries.slice(0, RECENT_ENTRY_COUNT);
  const expandButton = listedEntries.length < matchingEntries.length && (
    <Button
      variant="secondary"
      label={t('showAll', { total: formatNumber(matchingEntries.length) })}
      onPress={() => setIsExpanded(true)}
    />
  );

  return (
    <ProgressList
      data={listedEntries}
      initialNumToRender={RECENT_ENTRY_COUNT}
      footer={expandButton}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === listedEntries.length - 1}>
          <EntryRow entry={item} metric={metric} />
        </CardSegment>
      )}
    >
      {children}
    </ProgressList>
  );
}
