import type { ClientStatus } from '@triada/domain/invites/client-status';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { coachStrings } from './coach-strings';

interface SharedStatusListProps {
  title: string;
  status?: ClientStatus;
  /** Rendered directly below the list. */
  children?: ReactNode;
}

/** Lists the four things that a coach sees, with their current values if `status` is given. */
export function SharedStatusList({ title, status, children }: SharedStatusListProps): ReactNode {
  const t = useStrings(coachStrings);
  const rows = [
    { icon: UserRound, label: t('field.name'), value: status?.name },
    { icon: Sun, label: t('field.openedToday'), value: status && t(status.openedToday ? 'yes' : 'no') },
    { icon: Flame, label: t('field.streak'), value: status && t('days', { count: status.streak }) },
    {
      icon: CalendarClock,
      label: t('field.daysSinceLastOpen'),
      value: status && t('days', { count: status.daysSinceLastOpen }),
    },
  ];

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {rows.map(({ icon, label, value }) => (
          <ListRow key={label} leading={<Icon icon={icon} />} title={label} subtitle={value} />
        ))}
      </ListCard>
      {children}
      <Notice tone="money" icon={Lock} message={t('staysPrivate')} />
      <Text variant="caption">{t('coachKeepsCard')}</Text>
    </>
  );
}
