import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { Avatar } from '../../ui/avatar';
import { Card, ListCard } from '../../ui/card';
import { TabHeader } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { StreakStats } from '../habits/streak-stats';
import { HistoryLinks } from '../history/history-links';
import { CoachRow } from '../invites/coach-row';
import { useOptionalProfile } from '../profile/profile-context';
import { SubscriptionRow } from '../subscriptions/subscription-row';
import { SyncStatusRow } from '../sync-status/sync-indicators';
import { settingsStrings } from './strings';

export function MeScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  const account = useAccount();
  const profile = useOptionalProfile();
  const name = profile?.name ?? account.name;

  return (
    <Screen header={<TabHeader title={t('meTitle')} />}>
      <Card>
        <Row>
          <Avatar name={name} size={56} />
          <Column fill gap={0}>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption">{account.email}</Text>
            <Text variant="caption">{t(`role.${account.role}`)}</Text>
          </Column>
        </Row>
      </Card>
      {profile && <StreakStats />}
      {profile && <HistoryLinks />}
      <ListCard>
        {profile && (
          <ListRow
            leading={<Icon icon={UserRound} />}
            title={t('profile')}
            subtitle={t('profileDetail')}
            onPress={() => router.navigate('/profile')}
          />
        )}
        {profile && <SubscriptionRow />}
        {account.role !== 'moderator' && <CoachRow />}
        <ListRow
          leading={<Icon icon={Settings} />}
          title={t('settings')}
          subtitle={t(profile ? 'settingsDetail' : 'moderatorSettingsDetail')}
          onPress={() => router.navigate('/settings')}
        />
        {profile && <SyncStatusRow />}
      </ListCard>
    </Screen>
  );
}
