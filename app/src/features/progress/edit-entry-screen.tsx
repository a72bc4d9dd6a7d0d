import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../forms/discard-guard';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { RecordRoute } from '../../sync/record-route';
import { useSession } from '../../sync/session-context';
import { Header } from '../../ui/header';
import { EntryForm } from './entry-form';
import { entryFormSchema, getEntryTime, type EntryFormValues } from './entry-form-values';
import { progressStrings } from './strings';

function EditEntryForm({ entry }: { entry: RecordOf<'bodyEntry'> }): ReactNode {
  const t = useStrings(progressStrings);
  const { store } = useSession();
  const [initialValues] = useState(() => pickKnownFields(entryFormSchema, entry));
  const form = useValidatedForm(entryFormSchema, { pose: 'front', ...initialValues });

  function updateEntry(values: EntryFormValues): Promise<void> {
    const editedValues =
      values.date === initialValues.date ? values : { ...values, ...getEntryTime(values.date) };
    return store.saveChanges([buildEdit('bodyEntry', entry.id, initialValues, editedValues)]);
  }

  const deleteButton = <DeleteRecordButton type="bodyEntry" id={entry.id} name={t('entryName')} />;
  return (
    <>
      <EntryForm
        form={form}
        isNewEntry={false}
        header={<Header title={t('editEntry')} trailing={deleteButton} />}
        onSave={updateEntry}
      />
      <DiscardGuard control={form.control} />
    </>
  );
}

export function EditEntryScreen(): ReactNode {
  const t = useStrings(progressStrings);
  return (
    <RecordRoute
      type="bodyEntry"
      title={t('editEntry')}
      renderScreen={(entry) => <EditEntryForm key={entry.id} entry={entry} />}
    />
  );
}
