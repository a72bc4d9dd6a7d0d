import type { RecordOf } from '@triada/domain/sync/record-registry';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { KIND_STYLES } from './kind-styles';
import { moneyStrings } from './strings';
import { useAmountFormatter } from './use-currency';

export function MoneyEntryRow({ entry }: { entry: RecordOf<'moneyEntry'> }): ReactNode {
  const t = useStrings(moneyStrings);
  const formatAmount = useAmountFormatter();
  const dayLabel = useDayLabel()(entry.date);
  const kindName = t(`kind.${entry.kind}`);

  return (
    <ListRow
      leading={<IconTile {...KIND_STYLES[entry.kind]} size={36} />}
      title={entry.note || kindName}
      subtitle={entry.note ? `${dayLabel} · ${kindName}` : dayLabel}
      value={formatAmount(entry.amountCents, entry.currency)}
      onPress={() => router.navigate(`/money/${entry.id}`)}
    />
  );
}
