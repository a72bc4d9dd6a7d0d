import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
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
import { Screen } from '../../../ui/screen';
import { MoneyEntryFields, moneyFormSchema } from './money-entry-fields';
import { moneyStrings } from './strings';

function MoneyEntryForm({ entry }: { entry: RecordOf<'moneyEntry'> }): ReactNode {
  const t = useStrings(moneyStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const [initialValues] = useState(() => pickKnownFields(moneyFormSchema, entry));
  const form = useValidatedForm(moneyFormSchema, initialValues);

  const saveEntry = form.handleSubmit(async (values) => {
    await store.saveChanges([buildEdit('moneyEntry', entry.id, initialValues, values)]);
    navigateBack();
  });

  const deleteButton = <DeleteRecordButton type="moneyEntry" id={entry.id} name={t(`kind.${entry.kind}`)} />;
  return (
    <Screen
      header={<Header title={t(`edit.${entry.kind}`)} trailing={deleteButton} />}
      footer={<Button label={tCommon('save')} onPress={saveEntry} />}
    >
      <MoneyEntryFields control={form.control} currency={entry.currency} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditMoneyEntryScreen(): ReactNode {
  const t = useStrings(moneyStrings);
  return (
    <RecordRoute
      type="moneyEntry"
      title={t('entries')}
      renderScreen={(entry) => <MoneyEntryForm entry={entry} />}
    />
  );
}
