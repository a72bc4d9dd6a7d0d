import { isClientCardId, type Customer } from '@triada/domain/business/customers';
import { buildCreate, buildEdit } from '@triada/domain/sync/changes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../../forms/discard-guard';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { EditGate } from '../fallback-screens';
import { useBusinessCountry, useCustomerLedger } from '../queries';
import {
  ContactFields,
  convertToCard,
  convertToFormValues,
  createCustomerFormSchema,
  OpeningBalanceField,
} from './customer-form';
import { CustomerGate } from './customer-gate';
import { customerStrings } from './strings';

/** A card with sales or payments stays, so that they keep their name. */
function DeleteCustomerButton({ customer: { id, name } }: { customer: Customer }): ReactNode {
  const ledger = useCustomerLedger(id);
  if (!ledger || ledger.sales.length + ledger.payments.length > 0 || isClientCardId(id)) return null;
  return (
    <DeleteRecordButton
      type="customer"
      id={id}
      name={name}
      onDeleted={() => router.dismissTo('/business?view=clients')}
    />
  );
}

function EditCustomerForm({ customer }: { customer: Customer }): ReactNode {
  const t = useStrings(customerStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const country = useBusinessCountry();
  const { id, name, card } = customer;
  const [initialValues] = useState(() => convertToFormValues(card ?? { name }));
  const form = useValidatedForm(createCustomerFormSchema(country), initialValues);

  const saveCustomer = form.handleSubmit(async (values) => {
    const initialCard = convertToCard(initialValues, country, card);
    const editedCard = convertToCard(values, country, card);
    await store.saveChanges([
      card ? buildEdit('customer', id, initialCard, editedCard) : buildCreate('customer', id, editedCard),
    ]);
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('editCustomer')} trailing={<DeleteCustomerButton customer={customer} />} />}
      footer={<Button label={tCommon('save')} onPress={saveCustomer} />}
    >
      <ContactFields control={form.control} />
      <OpeningBalanceField control={form.control} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditCustomerScreen(): ReactNode {
  const title = useStrings(customerStrings)('editCustomer');
  return (
    <EditGate title={title}>
      <CustomerGate title={title}>{(customer) => <EditCustomerForm customer={customer} />}</CustomerGate>
    </EditGate>
  );
}
