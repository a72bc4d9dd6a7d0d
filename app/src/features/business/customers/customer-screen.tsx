import type { Customer } from '@triada/domain/business/customers';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button, IconButton } from '../../../ui/button';
import { CardSegment, ListCard } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { navigateBack } from '../../../ui/navigation';
import { ListScreen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { RemoveClientButton } from '../../invites/remove-client-button';
import { ListHeader } from '../list-header';
import { openNewSale } from '../navigation';
import { useCanEditBusiness, useCustomerLedger } from '../queries';
import { businessStrings } from '../strings';
import { ArchiveCard } from './archive-card';
import { CustomerGate } from './customer-gate';
import { BalanceCard, ContactCard, JoinCard, SupplyRow } from './customer-sections';
import { LedgerRow, listLedgerEntries } from './ledger-row';
import { customerStrings } from './strings';
import { useCustomerMessages } from './use-customer-messages';

function CustomerOverview({ customer }: { customer: Customer }): ReactNode {
  const t = useStrings(customerStrings);
  const { sendMessage, confirmationSheet } = useCustomerMessages();
  return (
    <ListHeader>
      <ContactCard customer={customer} onMessage={() => sendMessage(customer, { kind: 'greeting' })} />
      {customer.balances.map((balance) => (
        <BalanceCard
          key={balance.currency}
          customerId={customer.id}
          balance={balance}
          onRemind={() => sendMessage(customer, { kind: 'balance', balance })}
        />
      ))}
      {customer.supplies.length > 0 && <SectionHeader title={t('supplies')} />}
      <ListCard>
        {customer.supplies.map((supply) => (
          <SupplyRow key={supply.lastLine.productId} customerId={customer.id} supply={supply} />
        ))}
      </ListCard>
      <SectionHeader title={t('history')} />
      {confirmationSheet}
    </ListHeader>
  );
}

function CustomerPage({ customer, customers }: { customer: Customer; customers: Customer[] }): ReactNode {
  const t = useStrings(customerStrings);
  const tBusiness = useStrings(businessStrings);
  const ledger = useCustomerLedger(customer.id);
  const entries = ledger ? listLedgerEntries(ledger) : [];
  const isDeleted = !customer.card && !customer.client;
  const canEdit = useCanEditBusiness() && !isDeleted;

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('editCustomer')}
      onPress={() => router.navigate(`/business/customers/${customer.id}/edit`)}
    />
  );
  return (
    <ListScreen
      header={<Header title={t('customer')} trailing={canEdit && editButton} />}
      footer={
        canEdit && (
          <Button label={tBusiness('newSale')} onPress={() => openNewSale({ customerId: customer.id })} />
        )
      }
      data={entries}
      keyExtractor={(entry) => `${entry.kind}:${entry.id}`}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={<CustomerOverview customer={customer} />}
      ListEmptyComponent={ledger && <Text color="muted">{t('noHistory')}</Text>}
      ListFooterComponent={
        ledger && (
          <Column style={{ paddingTop: 12 }}>
            {canEdit && <JoinCard customer={customer} customers={customers} />}
            {canEdit && <ArchiveCard customer={customer} />}
            {customer.client && <RemoveClientButton client={customer.client} onRemoved={navigateBack} />}
          </Column>
        )
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <LedgerRow entry={item} customer={customer} />
        </CardSegment>
      )}
    />
  );
}

export function CustomerScreen(): ReactNode {
  const t = useStrings(customerStrings);
  return (
    <CustomerGate title={t('customer')}>
      {(customer, { customers }) => <CustomerPage customer={customer} customers={customers} />}
    </CustomerGate>
  );
}
