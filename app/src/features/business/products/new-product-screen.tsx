import type { BusinessSettings } from '@triada/domain/business/records';
import { COUNTRY_CURRENCIES } from '@triada/domain/profile/country';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useDraftForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { showToast } from '../../../ui/toast-store';
import { SetupGate } from '../setup-screen';
import { convertToProduct, ProductFields, productFormSchema } from './product-form';
import { productStrings } from './strings';

const DEFAULT_DAYS_SUPPLY = 30;

interface NewProductFormProps {
  settings: BusinessSettings;
  onAddAnother: () => void;
}

function NewProductForm({ settings, onAddAnother }: NewProductFormProps): ReactNode {
  const t = useStrings(productStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const currency = COUNTRY_CURRENCIES[settings.country];
  const { form, draft } = useDraftForm(`product:${currency}`, productFormSchema, {
    name: '',
    currency,
    daysSupply: DEFAULT_DAYS_SUPPLY,
    includesIva: false,
  });

  function saveProduct(onSaved: () => void): Promise<void> {
    return form.handleSubmit(async (values) => {
      await store.saveChanges([buildCreate('product', randomUUID(), convertToProduct(values, settings))]);
      await draft.clear();
      showToast({ message: t('saved', { name: values.name }) });
      onSaved();
    })();
  }

  return (
    <Screen
      header={<Header title={t('addProduct')} />}
      footer={<Button label={tCommon('save')} onPress={() => saveProduct(navigateBack)} />}
    >
      <ProductFields form={form} settings={settings} />
      <Button variant="secondary" label={t('saveAndAddAnother')} onPress={() => saveProduct(onAddAnother)} />
    </Screen>
  );
}

export function NewProductScreen(): ReactNode {
  const t = useStrings(productStrings);
  const [formKey, setFormKey] = useState(0);
  return (
    <SetupGate title={t('addProduct')}>
      {(settings) => (
        <NewProductForm key={formKey} settings={settings} onAddAnother={() => setFormKey(formKey + 1)} />
      )}
    </SetupGate>
  );
}
