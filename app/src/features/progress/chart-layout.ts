import type { DisplayUnit } from '@triada/domain/profile/units';
import { buildDateAxis, buildValueAxis, type DateAxis, type ValueAxis } from '@triada/domain/progress/axes';
import type { SeriesPoint } from '@triada/domain/progress/series';
import { addDays, getEpochDay } from '@triada/domain/time/calendar';

export const PLOT_HEIGHT = 160;
export const PLOT_GUTTER = 12;
export const VALUE_AXIS_WIDTH = 36;

const MIN_SPAN_DAYS = 6;
/** Keeps the first and last points clear of the plot's edges. */
const X_PADDING_FRACTION = 0.03;

/** The chart's scales, which the chart library and the axes share. X is in epoch days, and Y in display units. */
export interface ChartLayout {
  plotWidth: number;
  xDomain: [number, number];
  valueAxis: ValueAxis;
  dateAxis: DateAxis;
  trendData: { timestamp: number; value: number }[];
  getX: (epochDay: number) => number;
  getY: (displayValue: number) => number;
}

/** `points` must not be empty. The time axis runs from the first point to `today`. */
export function buildChartLayout(
  points: SeriesPoint[],
  unit: DisplayUnit,
  today: string,
  chartWidth: number,
): ChartLayout {
  const plotWidth = chartWidth - VALUE_AXIS_WIDTH;
  const todayEpochDay = getEpochDay(today);
  const epochDays = points.map((point) => point.epochDay);
  const lastDay = Math.max(todayEpochDay, ...epochDays);
  const firstDay = Math.min(lastDay - MIN_SPAN_DAYS, ...epochDays);
  const paddingDays = (lastDay - firstDay) * X_PADDING_FRACTION;
  const [minX, maxX] = [firstDay - paddingDays, lastDay + paddingDays];

  const metricValues = points.flatMap((point) => [point.value, point.trend]);
  const valueAxis = buildValueAxis(metricValues.map((value) => value / unit.metricFactor));
  const heightPerUnit = (PLOT_HEIGHT - 2 * PLOT_GUTTER) / (valueAxis.max - valueAxis.min);

  return {
    plotWidth,
    xDomain: [minX, maxX],
    valueAxis,
    dateAxis: buildDateAxis({
      from: addDays(today, firstDay - todayEpochDay),
      to: addDays(today, lastDay - todayEpochDay),
    }),
    trendData: points.map((point) => ({ timestamp: point.epochDay, value: point.trend / unit.metricFactor })),
    getX: (epochDay) => ((epochDay - minX) / (maxX - minX)) * plotWidth,
    getY: (displayValue) => PLOT_GUTTER + (valueAxis.max - displayValue) * heightPerUnit,
  };
}
