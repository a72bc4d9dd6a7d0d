import { buildDelete } from '@triada/domain/sync/changes';
import type { RecordType } from '@triada/domain/sync/record-registry';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { IconButton } from '../ui/button';
import { useUndoableSave } from './use-undoable-save';

interface DeleteRecordButtonProps {
  type: RecordType;
  id: string;
  /** Names the record for screen readers. */
  name: string;
  onDeleted?: () => void;
}

export function DeleteRecordButton({ type, id, name, onDeleted }: DeleteRecordButtonProps): ReactNode {
  const t = useStrings(commonStrings);
  const saveWithUndo = useUndoableSave();

  async function deleteRecord(): Promise<void> {
    await saveWithUndo([buildDelete(type, id)], t('deleted'));
    onDeleted?.();
  }

  return <IconButton icon={Trash} color="muted" label={t('deleteItem', { name })} onPress={deleteRecord} />;
}
