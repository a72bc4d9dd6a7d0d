import type { BusinessSettings, Product, SaleLine } from '@triada/domain/business/records';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import type { Action } from '../../../ui/use-action';
import { CardSheet, needsConfirmation } from '../customers/card-sheet';
import { CustomerPicker } from '../customers/customer-picker';
import type { CustomerDirectory } from '../queries';
import { PaymentFields } from './payment-fields';
import { CheckoutFields, CustomerAndDateFields } from './sale-fields';
import type { SaleFormValues } from './sale-form-values';
import { SaleLinesField } from './sale-lines-field';
import { saleStrings } from './strings';

export interface SaleFormSources {
  settings: BusinessSettings;
  /** The products that can be added to the sale. */
  products: Product[];
  directory: CustomerDirectory;
}

interface CustomerStepProps {
  title: string;
  directory: CustomerDirectory;
  onSelect: (customerId: string) => void;
  onBack: () => void;
}

function CustomerStep({ title, directory, onSelect, onBack }: CustomerStepProps): ReactNode {
  const t = useStrings(saleStrings);
  const [newCustomerName, setNewCustomerName] = useState<string>();

  return (
    <>
      <CustomerPicker
        header={<Header title={title} onBack={onBack} />}
        prompt={t('pickCustomer')}
        emptyTitle={t('noCustomers')}
        customers={directory.customers}
        onSelect={({ id }) => onSelect(id)}
        onAddCustomer={setNewCustomerName}
      />
      {newCustomerName !== undefined && (
        <CardSheet
          initialName={newCustomerName}
          onSaved={({ id }) => onSelect(id)}
          onClose={() => setNewCustomerName(undefined)}
        />
      )}
    </>
  );
}

interface SaleFormProps extends SaleFormSources {
  title: string;
  headerAction?: ReactNode;
  form: UseFormReturn<SaleFormValues>;
  /** The form's current lines, on the terms that they will be saved with. */
  lines: SaleLine[];
  /** The part of an edited sale that later payments have already settled. */
  paidLaterCents?: number;
  onSave: Action;
}

/** Asks for the customer first if the form has none. */
export function SaleForm({
  title,
  headerAction,
  form,
  lines,
  paidLaterCents = 0,
  onSave,
  directory,
  ...sources
}: SaleFormProps): ReactNode {
  const t = useStrings(saleStrings);
  const customer = directory.customersByCardId.get(useWatch({ control: form.control, name: 'customerId' }));
  const [isChangingCustomer, setIsChangingCustomer] = useState(false);

  function selectCustomer(customerId: string): void {
    form.setValue('customerId', customerId, { shouldDirty: true });
    setIsChangingCustomer(false);
  }

  if (!customer || isChangingCustomer) {
    const onBack = customer ? () => setIsChangingCustomer(false) : navigateBack;
    return <CustomerStep title={title} directory={directory} onSelect={selectCustomer} onBack={onBack} />;
  }

  return (
    <Screen
      header={<Header title={title} trailing={headerAction} />}
      footer={
        <>
          {lines.length > 0 && <PaymentFields form={form} />}
          <Button label={t('saveSale')} onPress={onSave} />
        </>
      }
    >
      <CustomerAndDateFields
        form={form}
        customer={customer}
        onChangeCustomer={() => setIsChangingCustomer(true)}
      />
      <SaleLinesField form={form} lines={lines} customer={customer} {...sources} />
      {lines.length > 0 && <CheckoutFields form={form} lines={lines} paidLaterCents={paidLaterCents} />}
      {needsConfirmation(customer) && (
        <CardSheet
          clientCardId={customer.id}
          initialName={customer.name}
          onClose={() => selectCustomer('')}
        />
      )}
    </Screen>
  );
}
