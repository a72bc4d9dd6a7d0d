import { COUNTRY_CURRENCIES } from '@triada/domain/profile/country';
import { MAX_MONEY_NOTE_LENGTH, moneyEntrySchema } from '@triada/domain/programme/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { MoneyField } from '../../forms/number-field';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { useProfile } from '../profile/profile-context';
import { programmeStrings } from './strings';

const moneyFormSchema = moneyEntrySchema.pick({ kind: true, amountCents: true, note: true });

export function NewMoneyEntryScreen(): ReactNode {
  const t = useStrings(programmeStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const currency = COUNTRY_CURRENCIES[useProfile().country];
  const { form, draft } = useDraftForm('moneyEntry', moneyFormSchema, { kind: 'expense', note: '' });

  const saveEntry = form.handleSubmit(async (values) => {
    await store.saveChanges([
      buildCreate('moneyEntry', randomUUID(), { ...values, currency, date: getDeviceTime().date }),
    ]);
    await draft.clear();
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('addMoneyEntry')} />}
      footer={<Button label={tCommon('save')} onPress={saveEntry} />}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        variant="segments"
        label={t('kind')}
        options={moneyFormSchema.shape.kind.options.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
      <MoneyField control={form.control} name="amountCents" label={t('amount')} />
      <TextField control={form.control} name="note" label={t('note')} maxLength={MAX_MONEY_NOTE_LENGTH} />
    </Screen>
  );
}
