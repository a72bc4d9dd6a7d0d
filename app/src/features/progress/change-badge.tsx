import type { BodyMetric } from '@triada/domain/progress/records';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { useProfile } from '../profile/profile-context';
import { progressStrings } from './strings';
import { useMetricFormat } from './use-metric-format';

const DAYS_PER_MONTH = 30.44;
const DAYS_PER_YEAR = 365.25;

interface ChangeBadgeProps {
  metric: BodyMetric;
  /** In metric units. */
  change: number;
  dayCount: number;
}

/** Green if the change is toward the user's goal. Any other change is neutral, never a warning. */
export function ChangeBadge({ metric, change, dayCount }: ChangeBadgeProps): ReactNode {
  const t = useStrings(progressStrings);
  const { goal } = useProfile();
  const { formatChange } = useMetricFormat();
  const isTowardGoal = (goal === 'lose' && change < 0) || (goal === 'gain' && change > 0);

  function formatDuration(): string {
    if (dayCount < 2 * DAYS_PER_MONTH) return t('days', { count: dayCount });
    if (dayCount < 3 * DAYS_PER_YEAR)
      return t('months', { monthCount: Math.round(dayCount / DAYS_PER_MONTH) });
    return t('years', { yearCount: Math.round(dayCount / DAYS_PER_YEAR) });
  }

  return (
    <Badge
      tone={isTowardGoal ? 'money' : 'neutral'}
      label={t('changeOver', { change: formatChange(metric, change), duration: formatDuration() })}
    />
  );
}
