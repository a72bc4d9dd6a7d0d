import { buildArchiveChange } from '@triada/domain/business/customers';
import { getSaleTotals } from '@triada/domain/business/sale-figures';
import { applyCurrentTerms, buildSaleLine, listSellableProducts } from '@triada/domain/business/sale-lines';
import { findSupply } from '@triada/domain/business/supplies';
import { COUNTRY_CURRENCIES } from '@triada/domain/profile/country';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../../forms/use-validated-form';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { getDeviceTime } from '../../../time/clock';
import { IconButton } from '../../../ui/button';
import { navigateBack } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast-store';
import { useCustomerDirectory, useProducts } from '../queries';
import { SetupGate } from '../setup-screen';
import { businessStrings } from '../strings';
import { SaleForm, type SaleFormSources } from './sale-form';
import { convertToSale, saleFormSchema } from './sale-form-values';
import { saleStrings } from './strings';

function NewSaleForm(sources: SaleFormSources): ReactNode {
  const { settings, products, directory } = sources;
  const t = useStrings(saleStrings);
  const tBusiness = useStrings(businessStrings);
  const { formatMoney } = useFormatters();
  const { store } = useSession();
  const { customerId = '', productId = '' } = useLocalSearchParams<{
    customerId?: string;
    productId?: string;
  }>();

  const currency = COUNTRY_CURRENCIES[settings.country];
  const product = products.find(({ id }) => id === productId);
  const supply = findSupply(directory.customersByCardId.get(customerId)?.supplies ?? [], productId);
  // Each entry point has its own draft, so that "sell again" never opens another customer's unfinished sale.
  const draftKey = ['sale', currency, customerId, productId, supply?.soldOn].join(':');
  const { form, draft } = useDraftForm(draftKey, saleFormSchema, {
    customerId,
    currency,
    lines: product ? [buildSaleLine(product, settings, supply?.lastLine)] : [],
    paymentKind: 'paid',
  });
  const draftLines = useWatch({ control: form.control, name: 'lines' });

  async function closeDraft(): Promise<void> {
    await draft.clear();
    navigateBack();
  }

  const saveSale = form.handleSubmit(async (values) => {
    const { date, instant } = getDeviceTime();
    const lines = applyCurrentTerms(values.lines, products, settings);
    const sale = { ...convertToSale(values, date), lines, recordedAt: instant };
    const customer = directory.customersByCardId.get(sale.customerId);
    await store.saveChanges([
      buildCreate('sale', randomUUID(), sale),
      ...(customer?.isArchived ? [buildArchiveChange(customer.id, false)] : []),
    ]);
    showToast({ message: t('saved', { amount: formatMoney(getSaleTotals(sale).profitCents) }) });
    await closeDraft();
  });

  return (
    <SaleForm
      {...sources}
      title={tBusiness('newSale')}
      headerAction={<IconButton icon={Trash} color="muted" label={t('discardDraft')} onPress={closeDraft} />}
      form={form}
      lines={applyCurrentTerms(draftLines, products, settings)}
      onSave={saveSale}
    />
  );
}

/** The optional `customerId` and `productId` search parameters fill in the form. */
export function NewSaleScreen(): ReactNode {
  const t = useStrings(businessStrings);
  const products = useProducts();
  const directory = useCustomerDirectory();
  if (!products || !directory) return null;

  return (
    <SetupGate title={t('newSale')}>
      {(settings) => (
        <NewSaleForm
          settings={settings}
          products={listSellableProducts(products, settings)}
          directory={directory}
        />
      )}
    </SetupGate>
  );
}
