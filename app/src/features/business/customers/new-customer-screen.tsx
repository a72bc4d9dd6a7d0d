import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useDraftForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { EditGate } from '../fallback-screens';
import { useBusinessCountry } from '../queries';
import {
  ContactFields,
  convertToCard,
  convertToFormValues,
  createCustomerFormSchema,
  OpeningBalanceField,
} from './customer-form';
import { customerStrings } from './strings';

export function NewCustomerScreen(): ReactNode {
  const t = useStrings(customerStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const country = useBusinessCountry();
  const { form, draft } = useDraftForm(
    'customer',
    createCustomerFormSchema(country),
    convertToFormValues({ name: '' }),
  );

  const saveCustomer = form.handleSubmit(async (values) => {
    await store.saveChanges([buildCreate('customer', randomUUID(), convertToCard(values, country))]);
    await draft.clear();
    navigateBack();
  });

  return (
    <EditGate title={t('addCustomer')}>
      <Screen
        header={<Header title={t('addCustomer')} />}
        footer={<Button label={tCommon('save')} onPress={saveCustomer} />}
      >
        <Button
          variant="secondary"
          icon={ClipboardList}
          label={t('pasteList')}
          onPress={() => router.replace('/business/customers/import')}
        />
        <ContactFields control={form.control} />
        <OpeningBalanceField control={form.control} />
      </Screen>
    </EditGate>
  );
}
