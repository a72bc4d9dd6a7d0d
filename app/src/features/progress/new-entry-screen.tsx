import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useDraftForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Header } from '../../ui/header';
import { EntryForm } from './entry-form';
import { entryFormSchema, getEntryTime, type EntryFormValues } from './entry-form-values';
import { progressStrings } from './strings';
import { usePoseParameter } from './use-pose-photos';

export function NewEntryScreen(): ReactNode {
  const t = useStrings(progressStrings);
  const { store } = useSession();
  const { form, draft } = useDraftForm('bodyEntry', entryFormSchema, { pose: usePoseParameter() ?? 'front' });

  async function createEntry(values: EntryFormValues): Promise<void> {
    await store.saveChanges([
      buildCreate('bodyEntry', randomUUID(), { ...values, ...getEntryTime(values.date) }),
    ]);
    await draft.clear();
  }

  return <EntryForm isNewEntry form={form} header={<Header title={t('newEntry')} />} onSave={createEntry} />;
}
