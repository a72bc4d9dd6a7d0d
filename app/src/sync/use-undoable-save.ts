import type { Change } from '@triada/domain/sync/protocol';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { showToast } from '../ui/toast-store';
import { useSession } from './session-context';

/** Returns a function that applies `changes`, typically deletions, and shows `message` with an Undo action. */
export function useUndoableSave(): (changes: Change[], message: string) => Promise<void> {
  const { store } = useSession();
  const t = useStrings(commonStrings);

  return async (changes, message) => {
    const saveId = await store.saveUndoableChanges(changes);
    showToast({
      message,
      action: { label: t('undo'), onPress: () => store.discardSave(saveId) },
      onExpire: () => void store.releaseSave(saveId),
    });
  };
}
