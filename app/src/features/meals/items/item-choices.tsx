import type { MealItem } from '@triada/domain/meals/records';
import type { ReactNode } from 'react';
import { useLocale } from '../../../i18n/strings';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Touchable } from '../../../ui/touchable';
import { useItemText } from '../use-item-text';

interface ItemChoicesProps {
  items: readonly MealItem[];
  onSelect: (item: MealItem) => void;
}

/** Search results. Rows are keyed by position, so that a keystroke updates them instead of remounting them. */
export function ItemChoices({ items, onSelect }: ItemChoicesProps): ReactNode {
  const locale = useLocale();
  const { formatKcal, formatPortion } = useItemText();
  return (
    <ListCard>
      {items.map((item, index) => (
        <Touchable key={index} onPress={() => onSelect(item)}>
          <ListRow title={item.name[locale]} subtitle={formatPortion(item)} value={formatKcal(item.kcal)} />
        </Touchable>
      ))}
    </ListCard>
  );
}
