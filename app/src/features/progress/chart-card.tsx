import { convertFromMetric } from '@triada/domain/profile/units';
import type { BodyMetric } from '@triada/domain/progress/records';
import { buildSeries, downsampleSeries, type SeriesPoint } from '@triada/domain/progress/series';
import { getEpochDay } from '@triada/domain/time/calendar';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { useToday } from '../../time/clock';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { ChangeBadge } from './change-badge';
import { SeriesChart } from './series-chart';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';
import { useMetricFormat } from './use-metric-format';

/** A finger can't select between more points than this on a phone. */
const MAX_POINT_COUNT = 100;

const RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
type Range = (typeof RANGES)[number];

const RANGE_DAYS: Record<Range, number> = { month: 30, quarter: 91, halfYear: 183, year: 365, all: Infinity };

function Headline({
  metric,
  caption,
  value,
}: {
  metric: BodyMetric;
  caption: string;
  value: number;
}): ReactNode {
  const { formatNumber } = useFormatters();
  const unit = useMetricFormat().getUnit(metric);
  return (
    <Column accessible gap={0}>
      <Text variant="caption">{caption}</Text>
      <Text variant="title">
        {formatNumber(convertFromMetric(value, unit), 1)} <Text color="muted">{unit.symbol}</Text>
      </Text>
    </Column>
  );
}

function ChartContent({ points, metric }: { points: SeriesPoint[]; metric: BodyMetric }): ReactNode {
  const t = useStrings(progressStrings);
  const getDayLabel = useDayLabel();
  const { getUnit, formatValue } = useMetricFormat();
  // Tracked separately, because the library can report an index after the touch has ended.
  const [isCursorActive, setIsCursorActive] = useState(false);
  const [cursorIndex, setCursorIndex] = useState(-1);

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) {
    return (
      <Text color="muted" align="center" style={{ paddingVertical: 40 }}>
        {t('emptyRange')}
      </Text>
    );
  }

  const isWeight = metric === 'weightKg';
  const selectedPoint = isCursorActive ? points[cursorIndex] : undefined;
  const describePoint = (point: SeriesPoint): string =>
    `${formatValue(metric, point.value)} (${getDayLabel(point.date)})`;

  return (
    <>
      {selectedPoint ? (
        <Row wrap gap={4} justify="space-between">
          <Headline metric={metric} caption={getDayLabel(selectedPoint.date)} value={selectedPoint.value} />
          {isWeight && (
            <Badge tone="body" label={t('trendValue', { value: formatValue(metric, selectedPoint.trend) })} />
          )}
        </Row>
      ) : (
        <Row wrap gap={4} justify="space-between">
          <Headline metric={metric} caption={t(isWeight ? 'trend' : `metric.${metric}`)} value={last.trend} />
          {first !== last && (
            <ChangeBadge
              metric={metric}
              change={last.trend - first.trend}
              dayCount={last.epochDay - first.epochDay}
            />
          )}
        </Row>
      )}
      <SeriesChart
        points={points}
        unit={getUnit(metric)}
        label={t('chartLabel', {
          metric: t(`metric.${metric}`),
          from: describePoint(first),
          to: describePoint(last),
        })}
        selectedPoint={selectedPoint}
        onCursorIndexChange={setCursorIndex}
        onCursorActiveChange={setIsCursorActive}
      />
      {first === last && (
        <Text variant="caption" align="center">
          {t('singlePoint')}
        </Text>
      )}
    </>
  );
}

export function ChartCard({ entries, metric }: { entries: BodyEntries; metric: BodyMetric }): ReactNode {
  const t = useStrings(progressStrings);
  const [range, setRange] = useState<Range>('quarter');
  const firstEpochDay = getEpochDay(useToday()) - RANGE_DAYS[range];
  const series = useMemo(() => buildSeries(entries, metric), [entries, metric]);
  const points = useMemo(
    () =>
      downsampleSeries(
        series.filter((point) => point.epochDay >= firstEpochDay),
        MAX_POINT_COUNT,
      ),
    [series, firstEpochDay],
  );

  return (
    <Card>
      <ChartContent points={points} metric={metric} />
      <SegmentedControl
        label={t('range')}
        options={RANGES.map((value) => ({ value, label: t(`range.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}
