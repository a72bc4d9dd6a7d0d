import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useDraftForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { getDeviceTime } from '../../../time/clock';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { MoneyEntryFields, moneyFormSchema } from './money-entry-fields';
import { moneyStrings } from './strings';
import { useHomeCurrency } from './use-currency';

export function NewMoneyEntryScreen(): ReactNode {
  const t = useStrings(moneyStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const currency = useHomeCurrency();
  const { form, draft } = useDraftForm('moneyEntry', moneyFormSchema, { kind: 'expense', note: '' });

  const saveEntry = form.handleSubmit(async ({ date = getDeviceTime().date, ...values }) => {
    await store.saveChanges([buildCreate('moneyEntry', randomUUID(), { ...values, currency, date })]);
    await draft.clear();
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('addEntry')} />}
      footer={<Button label={tCommon('save')} onPress={saveEntry} />}
    >
      <MoneyEntryFields control={form.control} currency={currency} />
    </Screen>
  );
}
