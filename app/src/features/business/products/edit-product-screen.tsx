import { productSchema, type BusinessSettings, type Product } from '@triada/domain/business/records';
import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../../forms/discard-guard';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { RecordRoute } from '../../../sync/record-route';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Footnote } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { SetupGate } from '../setup-screen';
import { businessStrings } from '../strings';
import { convertToProduct, ProductFields, productFormSchema } from './product-form';
import { productStrings } from './strings';

function EditProductForm({ product, settings }: { product: Product; settings: BusinessSettings }): ReactNode {
  const t = useStrings(productStrings);
  const tBusiness = useStrings(businessStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const [initialValues] = useState(() => pickKnownFields(productSchema, product));
  const form = useValidatedForm(productFormSchema, { ...initialValues, includesIva: false });

  const saveProduct = form.handleSubmit(async (values) => {
    await store.saveChanges([
      buildEdit('product', product.id, initialValues, convertToProduct(values, settings)),
    ]);
    navigateBack();
  });

  const deleteButton = <DeleteRecordButton type="product" id={product.id} name={product.name} />;
  return (
    <Screen
      header={<Header title={t('editProduct')} trailing={deleteButton} />}
      footer={<Button label={tCommon('save')} onPress={saveProduct} />}
    >
      <ProductFields form={form} settings={settings} />
      <Footnote icon={Info} text={tBusiness('pastSalesStay')} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditProductScreen(): ReactNode {
  const t = useStrings(productStrings);
  return (
    <RecordRoute
      type="product"
      title={t('editProduct')}
      renderScreen={(product) => (
        <SetupGate title={t('editProduct')}>
          {(settings) => <EditProductForm product={product} settings={settings} />}
        </SetupGate>
      )}
    />
  );
}
