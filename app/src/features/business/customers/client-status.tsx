import type { Customer } from '@triada/domain/business/customers';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { customerStrings } from './strings';

export function useLastOpenLabel({ client, isArchived }: Customer): string {
  const t = useStrings(customerStrings);
  if (!client) return t(isArchived ? 'archived' : 'noApp');
  return client.openedToday ? t('openedToday') : t('lastOpened', { count: client.daysSinceLastOpen });
}

export function StreakCount({ streak }: { streak: number }): ReactNode {
  const t = useStrings(customerStrings);
  const color = streak > 0 ? 'streak' : 'muted';
  return (
    <Row accessible role="img" aria-label={t('streak', { count: streak })} gap={2}>
      <Icon icon={Flame} color={color} size={16} />
      <Text variant="strong" color={color}>
        {streak}
      </Text>
    </Row>
  );
}
