import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../forms/discard-guard';
import { useValidatedForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { useRecord } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { EntryForm } from './entry-form';
import { entryFormSchema, getEntryTime, type EntryFormValues } from './entry-form-values';
import { progressStrings } from './strings';

function EditEntryForm({
  entry,
  onDeleted,
}: {
  entry: RecordOf<'bodyEntry'>;
  onDeleted: () => void;
}): ReactNode {
  const t = useStrings(progressStrings);
  const { store } = useSession();
  const [initialValues] = useState(() => pickKnownFields(entryFormSchema, entry));
  const form = useValidatedForm(entryFormSchema, { pose: 'front', ...initialValues });

  function updateEntry(values: EntryFormValues): Promise<void> {
    const editedValues =
      values.date === initialValues.date ? values : { ...values, ...getEntryTime(values.date) };
    return store.saveChanges([buildEdit('bodyEntry', entry.id, initialValues, editedValues)]);
  }

  const deleteButton = (
    <DeleteRecordButton type="bodyEntry" id={entry.id} name={t('entryName')} onDeleted={onDeleted} />
  );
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
  const tCommon = useStrings(commonStrings);
  const { bodyEntryId } = useLocalSearchParams<{ bodyEntryId: string }>();
  const entry = useRecord('bodyEntry', bodyEntryId);
  const [isDeleted, setIsDeleted] = useState(false);

  // Runs after the form has unmounted, so that its DiscardGuard doesn't ask about a deleted entry.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  if (entry && !isDeleted)
    return <EditEntryForm key={entry.id} entry={entry} onDeleted={() => setIsDeleted(true)} />;
  return (
    <Screen header={<Header title={t('editEntry')} />}>
      {entry === null && !isDeleted && <EmptyState icon={SearchX} title={tCommon('error.not_found')} />}
    </Screen>
  );
}
