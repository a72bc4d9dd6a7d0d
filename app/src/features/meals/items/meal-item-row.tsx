import { isItemWithinLimits, resizeItem } from '@triada/domain/meals/items';
import { formatQuantity, getMinStepQuantity, stepQuantity } from '@triada/domain/meals/quantities';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../../../i18n/strings';
import { ListRow } from '../../../ui/list-row';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { useItemText } from '../use-item-text';
import { MealItemSheet, type MealItemEditorProps } from './meal-item-sheet';

interface MealItemRowProps extends MealItemEditorProps {
  /** A warning below the item's figures. */
  note?: string;
}

/** An editable item, for a `ListCard`. The stepper resizes it, and a tap opens the full editor. */
export function MealItemRow({ note, ...props }: MealItemRowProps): ReactNode {
  const { item, onChange } = props;
  const name = item.name[useLocale()];
  const { formatDetails } = useItemText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function stepItem(steppedQty: number): void {
    const resizedItem = resizeItem(item, stepQuantity(item, steppedQty > item.qty ? 'up' : 'down'));
    if (isItemWithinLimits(resizedItem)) onChange(resizedItem);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={formatDetails(item)}
        onPress={openSheet}
        trailing={
          <Stepper
            label={name}
            value={item.qty}
            valueText={formatQuantity(item)}
            limits={{ min: getMinStepQuantity(item.unit), max: Infinity }}
            onChange={stepItem}
          />
        }
      >
        {note !== undefined && (
          <Text variant="caption" color="streak">
            {note}
          </Text>
        )}
      </ListRow>
      {isSheetOpen && <MealItemSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
