import { getEpochDay } from '../time/calendar';
import type { BodyEntry, BodyMetric } from './records';

/** A reading's influence on the weight trend falls to 1/e after this many days. */
const TREND_TIME_CONSTANT_DAYS = 7;

/** One day's reading of a metric, in metric units. */
export interface SeriesPoint {
  date: string;
  epochDay: number;
  value: number;
  /** The smoothed weight. Equal to `value` for a circumference, which is measured too rarely to smooth. */
  trend: number;
}

/** An exponential moving average in time, so that a reading after a long gap counts for more. */
function computeTrend(previous: SeriesPoint, epochDay: number, value: number): number {
  const retainedFraction = Math.exp((previous.epochDay - epochDay) / TREND_TIME_CONSTANT_DAYS);
  return value + (previous.trend - value) * retainedFraction;
}

/** Returns each day's last reading of `metric`, oldest first. `entries` must be sorted newest first. */
export function buildSeries(entries: readonly BodyEntry[], metric: BodyMetric): SeriesPoint[] {
  const valuesByDate = new Map<string, number>();
  for (const { date, [metric]: value } of entries) {
    if (value !== undefined && !valuesByDate.has(date)) valuesByDate.set(date, value);
  }

  const points: SeriesPoint[] = [];
  for (const [date, value] of [...valuesByDate].reverse()) {
    const epochDay = getEpochDay(date);
    const previous = points.at(-1);
    const trend = previous && metric === 'weightKg' ? computeTrend(previous, epochDay, value) : value;
    points.push({ date, epochDay, value, trend });
  }
  return points;
}

/** Keeps at most `maxPointCount` points, spread evenly in time, including the first and the last. */
export function downsampleSeries(points: SeriesPoint[], maxPointCount: number): SeriesPoint[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length <= maxPointCount) return points;

  const daysPerBucket = Math.ceil((last.epochDay - first.epochDay) / (maxPointCount - 1));
  const lastPointByBucket = new Map(
    points.map((point) => [Math.ceil((point.epochDay - first.epochDay) / daysPerBucket), point]),
  );
  return [...lastPointByBucket.values()];
}
