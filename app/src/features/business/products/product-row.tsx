import type { Product } from '@triada/domain/business/records';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useAmountFormat } from '../use-amount-format';
import { productStrings } from './strings';

export function ProductRow({ product, onPress }: { product: Product; onPress: () => void }): ReactNode {
  const t = useStrings(productStrings);
  const formatAmount = useAmountFormat();
  const price = formatAmount(product.listPriceCents, product.currency);
  return (
    <ListRow
      leading={<IconTile icon={Package} tone="money" size={40} />}
      title={product.name}
      subtitle={t('summary', { price, count: product.daysSupply })}
      onPress={onPress}
    />
  );
}
