import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/layout';
import { alertStrings } from './strings';

/** The repurchase badge, for use below a row's subtitle. A negative `daysLeft` is overdue. */
export function RunOutBadge({ daysLeft }: { daysLeft: number }): ReactNode {
  const t = useStrings(alertStrings);
  const isOverdue = daysLeft < 0;
  const label =
    daysLeft === 0 ? t('runsOutToday') : t(isOverdue ? 'ranOut' : 'runsOut', { count: Math.abs(daysLeft) });
  return (
    <Row style={{ marginTop: 4, maxWidth: '100%' }}>
      <Badge tone={isOverdue ? 'body' : 'streak'} label={label} />
    </Row>
  );
}
