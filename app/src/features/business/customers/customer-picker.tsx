import { searchCustomers, type Customer } from '@triada/domain/business/customers';
import { formatPhone } from '@triada/domain/business/phone';
import { sortBy } from 'es-toolkit/array';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { CardSegment } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/screen';
import { SearchInput } from '../../../ui/search-input';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { ListHeader } from '../list-header';
import { customerStrings } from './strings';

interface CustomerPickerProps {
  header: ReactNode;
  prompt: string;
  /** Shown if `customers` is empty. */
  emptyTitle: string;
  customers: Customer[];
  onSelect: (customer: Customer) => unknown;
  /** Receives the search text, as the name of the new customer. */
  onAddCustomer?: (name: string) => void;
}

/** A whole screen that selects one of `customers`. */
export function CustomerPicker({
  header,
  prompt,
  emptyTitle,
  customers,
  onSelect,
  onAddCustomer,
}: CustomerPickerProps): ReactNode {
  const t = useStrings(customerStrings);
  const [query, setQuery] = useState('');
  const candidates = query.trim() === '' ? customers.filter(({ isArchived }) => !isArchived) : customers;
  const matches = sortBy(searchCustomers(candidates, query), ['searchText']);

  return (
    <ListScreen
      header={header}
      footer={
        onAddCustomer && (
          <Button
            variant="secondary"
            icon={UserPlus}
            label={t('addCustomer')}
            onPress={() => onAddCustomer(query.trim())}
          />
        )
      }
      data={matches}
      keyExtractor={(customer) => customer.id}
      ListHeaderComponent={
        <ListHeader>
          <Text variant="subheading">{prompt}</Text>
          <SearchInput label={t('search')} value={query} onChangeText={setQuery} />
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState icon={Users} title={customers.length > 0 ? t('noMatches') : emptyTitle} />
      }
      renderItem={({ item: customer, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <ListRow
            leading={<Avatar name={customer.name} size={40} />}
            title={customer.name}
            subtitle={customer.card?.phone && formatPhone(customer.card.phone)}
            onPress={() => onSelect(customer)}
          />
        </CardSegment>
      )}
    />
  );
}
