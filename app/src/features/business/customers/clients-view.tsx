import type { Alert } from '@triada/domain/business/alerts';
import { searchCustomers, type Customer } from '@triada/domain/business/customers';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button, IconButton } from '../../../ui/button';
import { CardSegment } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { RemoteDataAge } from '../../../ui/remote-content';
import { ListScreen } from '../../../ui/screen';
import { SearchInput } from '../../../ui/search-input';
import { StatTiles } from '../../../ui/stat-tiles';
import { EmptyState, LoadingState } from '../../../ui/states';
import { SCREEN_PADDING } from '../../../ui/theme';
import { InviteCard } from '../../invites/invite-card';
import { useClients } from '../../invites/use-clients';
import { NoSeatNotice } from '../../invites/no-seat-notice';
import { BusinessNotice } from '../business-notice';
import { ListHeader } from '../list-header';
import { openNewSale } from '../navigation';
import { useAlerts, useBusinessSettings, useCanEditBusiness, useCustomerDirectory } from '../queries';
import { businessStrings } from '../strings';
import { CLIENT_FILTERS, filterCustomers, indexAlerts, type ClientFilter } from './client-filters';
import { CustomerRow } from './customer-row';
import { customerStrings } from './strings';
import { useCustomerMessages } from './use-customer-messages';

interface ClientListProps {
  customers: Customer[];
  alertsByCustomerId: Map<string, Alert>;
}

function ClientStats({ customers, alertsByCustomerId }: ClientListProps): ReactNode {
  const t = useStrings(customerStrings);
  const countMatches = (filter: ClientFilter): number =>
    filterCustomers(customers, filter, alertsByCustomerId).length;
  const stats = [
    {
      name: 'openedToday',
      color: 'money',
      count: customers.filter(({ client }) => client?.openedToday).length,
    },
    { name: 'inactive', color: 'body', count: countMatches('inactive') },
    { name: 'repurchases', color: 'streak', count: countMatches('repurchase') },
  ] as const;
  return (
    <StatTiles
      stats={stats.map(({ name, color, count }) => ({
        color,
        value: String(count),
        label: t(`stat.${name}`, { count }),
      }))}
    />
  );
}

function FilterChips({ filter }: { filter: ClientFilter }): ReactNode {
  const t = useStrings(customerStrings);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_PADDING }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
    >
      <ChipGroup
        label={t('filter')}
        options={CLIENT_FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
        value={filter}
        onChange={(value) => router.setParams({ filter: value })}
      />
    </ScrollView>
  );
}

function ClientsFooter({ hasCustomers }: { hasCustomers: boolean }): ReactNode {
  const t = useStrings(customerStrings);
  const tBusiness = useStrings(businessStrings);
  return (
    <Row gap={8}>
      <Column fill>
        {hasCustomers ? (
          <Button label={tBusiness('newSale')} onPress={() => openNewSale()} />
        ) : (
          <Button label={t('pasteList')} onPress={() => router.navigate('/business/customers/import')} />
        )}
      </Column>
      <IconButton
        variant="outlined"
        icon={UserPlus}
        label={t('addCustomer')}
        onPress={() => router.navigate('/business/customers/new')}
      />
    </Row>
  );
}

function EmptyClients({ hasCustomers }: { hasCustomers: boolean }): ReactNode {
  const t = useStrings(customerStrings);
  if (hasCustomers)
    return <EmptyState icon={SearchX} title={t('noMatches')} message={t('noMatchesMessage')} />;

  return <EmptyState icon={Users} tone="mind" title={t('emptyTitle')} message={t('emptyMessage')} />;
}

/** A failed refresh shows above the list, and a successful one below it. */
function StatusAge({ position }: { position: 'above' | 'below' }): ReactNode {
  const clientsQuery = useClients();
  return position === (clientsQuery.isError ? 'above' : 'below') && <RemoteDataAge query={clientsQuery} />;
}

/** The `filter` search parameter selects one of `CLIENT_FILTERS`. */
const ClientList = memo(function ClientList({ customers, alertsByCustomerId }: ClientListProps): ReactNode {
  const t = useStrings(customerStrings);
  const params = useLocalSearchParams<{ filter?: string }>();
  const [query, setQuery] = useState('');
  const canEdit = useCanEditBusiness();
  const { sendMessage, confirmationSheet } = useCustomerMessages();

  const filter = CLIENT_FILTERS.find((name) => name === params.filter) ?? 'all';
  const isUnfilteredSearch = filter === 'all' && query.trim() !== '';
  const matches = searchCustomers(
    isUnfilteredSearch ? customers : filterCustomers(customers, filter, alertsByCustomerId),
    query,
  );
  const hasClients = customers.some(({ client }) => client);
  const inviteCard = canEdit && <InviteCard />;

  return (
    <>
      <ListScreen
        footer={canEdit && <ClientsFooter hasCustomers={customers.length > 0} />}
        data={matches}
        keyExtractor={(customer) => customer.id}
        ListHeaderComponent={
          <ListHeader>
            <BusinessNotice />
            <NoSeatNotice />
            {hasClients && <StatusAge position="above" />}
            {customers.length === 0 && inviteCard}
            {customers.length > 0 && (
              <>
                {hasClients && <ClientStats customers={customers} alertsByCustomerId={alertsByCustomerId} />}
                <SearchInput label={t('search')} value={query} onChangeText={setQuery} />
                <FilterChips filter={filter} />
              </>
            )}
          </ListHeader>
        }
        ListEmptyComponent={<EmptyClients hasCustomers={customers.length > 0} />}
        ListFooterComponent={
          <Column style={{ paddingTop: 12 }}>
            {customers.length > 0 && !hasClients && inviteCard}
            {hasClients && <StatusAge position="below" />}
          </Column>
        }
        renderItem={({ item: customer, index }) => {
          const alert = alertsByCustomerId.get(customer.id);
          const messageCustomer = (): Promise<void> => sendMessage(customer, alert ?? { kind: 'greeting' });
          return (
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <CustomerRow
                customer={customer}
                alert={alert}
                onMessage={canEdit ? messageCustomer : undefined}
              />
            </CardSegment>
          );
        }}
      />
      {confirmationSheet}
    </>
  );
});

export function ClientsView(): ReactNode {
  const directory = useCustomerDirectory();
  const alerts = useAlerts(directory);
  const alertsByCustomerId = useMemo(() => alerts && indexAlerts(alerts), [alerts]);
  // Every row formats its amount for the business's currency.
  const areSettingsLoaded = useBusinessSettings() !== undefined;
  if (!directory || !alertsByCustomerId || !areSettingsLoaded) return <LoadingState />;
  return <ClientList customers={directory.customers} alertsByCustomerId={alertsByCustomerId} />;
}
