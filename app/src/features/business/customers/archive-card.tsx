import { buildArchiveChange, type Customer } from '@triada/domain/business/customers';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { ListCard } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { showToast } from '../../../ui/toast-store';
import { customerStrings } from './strings';

/** Archives or restores a customer. Renders nothing for a linked client, who holds a seat. */
export function ArchiveCard({
  customer: { id, name, client, isArchived },
}: {
  customer: Customer;
}): ReactNode {
  const t = useStrings(customerStrings);
  const { store } = useSession();
  if (client) return null;
  const action = isArchived ? 'restore' : 'archive';

  async function toggleArchived(): Promise<void> {
    await store.saveChanges([buildArchiveChange(id, !isArchived)]);
    showToast({ message: t(`${action}.done`, { name }) });
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={isArchived ? ArchiveRestore : Archive} tone="neutral" size={40} />}
        title={t(`${action}.title`)}
        subtitle={t(`${action}.detail`)}
        onPress={toggleArchived}
      />
    </ListCard>
  );
}
