import { REPORT_REASONS, type ReportReason } from '@triada/domain/community/post';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { communityStrings } from './strings';

export function ReasonList({ onSelect }: { onSelect: (reason: ReportReason) => unknown }): ReactNode {
  const t = useStrings(communityStrings);
  return (
    <ListCard>
      {REPORT_REASONS.map((reason) => (
        <ListRow key={reason} title={t(`reason.${reason}`)} onPress={() => onSelect(reason)} />
      ))}
    </ListCard>
  );
}
