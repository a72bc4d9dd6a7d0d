import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { ListScreen } from '../../../ui/screen';
import { EmptyState, LoadingState } from '../../../ui/states';
import { useCustomerMessages } from '../customers/use-customer-messages';
import { useAlerts, useCustomerDirectory } from '../queries';
import { AlertCard } from './alert-card';
import { alertStrings } from './strings';

export function AlertsScreen(): ReactNode {
  const t = useStrings(alertStrings);
  const alerts = useAlerts(useCustomerDirectory());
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
}
