import { getPaidLaterCents } from '@triada/domain/business/balances';
import type { Sale } from '@triada/domain/business/records';
import { listSellableProducts } from '@triada/domain/business/sale-lines';
import { buildEdit } from '@triada/domain/sync/changes';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../../forms/discard-guard';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { useStrings } from '../../../i18n/strings';
import { RecordRoute } from '../../../sync/record-route';
import { useSession } from '../../../sync/session-context';
import { navigateBack } from '../../../ui/navigation';
import { useCustomerDirectory, useProducts } from '../queries';
import { SetupGate } from '../setup-screen';
import { SaleForm, type SaleFormSources } from './sale-form';
import { convertToFormValues, convertToSale, saleFormSchema } from './sale-form-values';
import { saleStrings } from './strings';

function EditSaleForm({ sale, ...sources }: SaleFormSources & { sale: Sale }): ReactNode {
  const t = useStrings(saleStrings);
  const { store } = useSession();
  const [initialValues] = useState(() => convertToFormValues(sale));
  const form = useValidatedForm(saleFormSchema, initialValues);
  const [lines, customerId] = useWatch({ control: form.control, name: ['lines', 'customerId'] });

  // Payments stay with their customer if the sale moves to another.
  const { customersByCardId } = sources.directory;
  const customer = customersByCardId.get(sale.customerId);
  const isSameCustomer = customer !== undefined && customer === customersByCardId.get(customerId);
  const paidLaterCents = isSameCustomer ? getPaidLaterCents(customer.balances, sale) : 0;

  const saveSale = form.handleSubmit(async (values) => {
    const initialSale = convertToSale(initialValues, sale.date);
    const editedSale = convertToSale(values, sale.date, paidLaterCents);
    await store.saveChanges([buildEdit('sale', sale.id, initialSale, editedSale)]);
    navigateBack();
  });

  return (
    <>
      <SaleForm
        {...sources}
        title={t('editSale')}
        form={form}
        lines={lines}
        paidLaterCents={paidLaterCents}
        onSave={saveSale}
      />
      <DiscardGuard control={form.control} />
    </>
  );
}

function EditSaleLoader({ sale }: { sale: Sale }): ReactNode {
  const t = useStrings(saleStrings);
  const products = useProducts()?.filter((product) => product.currency === sale.currency);
  const directory = useCustomerDirectory();
  if (!products || !directory) return null;

  return (
    <SetupGate title={t('editSale')}>
      {(settings) => (
        <EditSaleForm
          sale={sale}
          settings={settings}
          products={listSellableProducts(products, settings)}
          directory={directory}
        />
      )}
    </SetupGate>
  );
}

export function EditSaleScreen(): ReactNode {
  const t = useStrings(saleStrings);
  return (
    <RecordRoute type="sale" title={t('editSale')} renderScreen={(sale) => <EditSaleLoader sale={sale} />} />
  );
}
