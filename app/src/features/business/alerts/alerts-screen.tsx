import type { Alert } from '@triada/domain/business/alerts';
import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { Notice } from '../../../ui/notice';
import { ListScreen } from '../../../ui/screen';
import { EmptyState, LoadingState } from '../../../ui/states';
import { useNotificationPermission } from '../../notifications/use-notification-permission';
import { useCustomerMessages } from '../customers/use-customer-messages';
import { ListHeader } from '../list-header';
import { useAlerts, useCanEditBusiness, useCustomerDirectory } from '../queries';
import { AlertCard } from './alert-card';
import { getAlertChannel } from './alert-notifications';
import { alertStrings } from './strings';

function PermissionNotice(): ReactNode {
  const t = useStrings(alertStrings);
  const { permission, requestPermission } = useNotificationPermission();
  const canEdit = useCanEditBusiness();
  if (permission !== 'requestable' || !canEdit) return null;

  const action = { label: t('allowNotifications'), onPress: () => requestPermission(getAlertChannel()) };
  return (
    <ListHeader>
      <Notice tone="mind" icon={Bell} message={t('permissionPrompt')} action={action} />
    </ListHeader>
  );
}

const AlertList = memo(function AlertList({ alerts }: { alerts: Alert[] | undefined }): ReactNode {
  const t = useStrings(alertStrings);
  const { sendMessage, confirmationSheet } = useCustomerMessages();
  const emptyState = (
    <EmptyState icon={Bell} tone="money" title={t('emptyTitle')} message={t('emptyMessage')} />
  );

  return (
    <>
      <ListScreen
        header={<Header title={t('title')} />}
        data={alerts}
        keyExtractor={(alert) => alert.id}
        getItemType={(alert) => alert.kind}
        ListHeaderComponent={PermissionNotice}
        ListEmptyComponent={alerts ? emptyState : <LoadingState />}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: 12 }}>
            <AlertCard alert={item} onMessage={() => sendMessage(item.customer, item)} />
          </View>
        )}
      />
      {confirmationSheet}
    </>
  );
});

export function AlertsScreen(): ReactNode {
  return <AlertList alerts={useAlerts(useCustomerDirectory())} />;
}
