import {
  buildJoin,
  isClientCardId,
  listJoinCandidates,
  type Customer,
} from '@triada/domain/business/customers';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useUndoableSave } from '../../../sync/use-undoable-save';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { EditGate } from '../fallback-screens';
import { CustomerGate } from './customer-gate';
import { CustomerPicker } from './customer-picker';
import { customerStrings } from './strings';

/** Joins a typed customer and a client, starting from either of them. */
export function JoinCustomerScreen(): ReactNode {
  const t = useStrings(customerStrings);
  const saveWithUndo = useUndoableSave();

  async function joinCustomers(first: Customer, second: Customer): Promise<void> {
    const [client, typedCustomer] = isClientCardId(first.id) ? [first, second] : [second, first];
    if (typedCustomer.card) await saveWithUndo(buildJoin(typedCustomer.card, client), t('joined'));
    navigateBack();
  }

  return (
    <EditGate title={t('joinTitle')}>
      <CustomerGate title={t('joinTitle')}>
        {(customer, { customers }) => (
          <CustomerPicker
            header={<Header title={t('joinTitle')} />}
            prompt={t('joinPrompt', { name: customer.name })}
            emptyTitle={t('joinEmpty')}
            customers={listJoinCandidates(customer, customers)}
            onSelect={(candidate) => joinCustomers(customer, candidate)}
          />
        )}
      </CustomerGate>
    </EditGate>
  );
}
