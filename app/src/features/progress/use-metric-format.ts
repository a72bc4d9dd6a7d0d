import { convertFromMetric, type DisplayUnit } from '@triada/domain/profile/units';
import type { BodyMetric } from '@triada/domain/progress/records';
import { useFormatters } from '../../i18n/formatters';
import { useDisplayUnits } from '../profile/profile-context';

/** Takes metric values, and formats them in the user's units. */
interface MetricFormat {
  getUnit: (metric: BodyMetric) => DisplayUnit;
  formatValue: (metric: BodyMetric, value: number) => string;
  /** Includes the sign, unless the change rounds to zero. */
  formatChange: (metric: BodyMetric, change: number) => string;
}

export function useMetricFormat(): MetricFormat {
  const units = useDisplayUnits();
  const { formatNumber } = useFormatters();

  function getUnit(metric: BodyMetric): DisplayUnit {
    return metric === 'weightKg' ? units.weight : units.length;
  }

  function formatValue(metric: BodyMetric, value: number): string {
    const unit = getUnit(metric);
    return `${formatNumber(convertFromMetric(value, unit), 1)}\u00A0${unit.symbol}`;
  }

  function formatChange(metric: BodyMetric, change: number): string {
    const magnitude = Math.abs(change);
    if (convertFromMetric(magnitude, getUnit(metric)) === 0) return formatValue(metric, 0);
    return `${change < 0 ? '−' : '+'}${formatValue(metric, magnitude)}`;
  }

  return { getUnit, formatValue, formatChange };
}
