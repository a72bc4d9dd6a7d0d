import type { LogEntry } from '@triada/domain/moderation/endpoints';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useInstantLabel } from '../community/use-instant-label';
import { moderationStrings } from './strings';

export function LogEntryCard({ entry }: { entry: LogEntry }): ReactNode {
  const t = useStrings(moderationStrings);
  const createdAtLabel = useInstantLabel(entry.createdAt);
  const isSanction = entry.action === 'hide' || entry.action === 'ban';

  return (
    <Card>
      <Row wrap gap={8} justify="space-between">
        <Text variant="strong" style={{ flexShrink: 1 }}>
          {entry.authorName}
        </Text>
        <Badge tone={isSanction ? 'danger' : 'money'} label={t(`action.${entry.action}`)} />
      </Row>
      {entry.postText ? <Text numberOfLines={2}>{entry.postText}</Text> : null}
      <Text variant="caption">{`${entry.moderatorName ?? t('formerModerator')} · ${createdAtLabel}`}</Text>
    </Card>
  );
}
