import type { MealItem } from '@triada/domain/meals/records';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useLocale, useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { mealStrings } from '../strings';
import { useFoodCatalog } from '../use-food-catalog';
import { FoodReplacer } from './food-replacer';
import { PortionEditor } from './portion-editor';

export interface MealItemEditorProps {
  item: MealItem;
  onChange: (item: MealItem) => void;
  onRemove: () => void;
}

/** Edits an item's amount and unit, changes its food, or removes it. */
export function MealItemSheet({
  item,
  onChange,
  onRemove,
  onClose,
}: MealItemEditorProps & { onClose: () => void }): ReactNode {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const catalog = useFoodCatalog();
  const [isReplacing, setIsReplacing] = useState(false);

  function replaceItem(newItem: MealItem): void {
    onChange(newItem);
    onClose();
  }

  function removeItem(): void {
    onClose();
    onRemove();
  }

  return (
    <Sheet title={item.name[locale]} onClose={onClose}>
      {isReplacing ? (
        <FoodReplacer item={item} catalog={catalog} onSelect={replaceItem} />
      ) : (
        <PortionEditor item={item} food={catalog.findItemFood(item)} onChange={onChange} onDone={onClose}>
          <Row wrap gap={4} justify="space-between">
            <Button
              variant="text"
              icon={ArrowLeftRight}
              label={t('changeFood')}
              onPress={() => setIsReplacing(true)}
            />
            <Button variant="text" color="danger" icon={Trash} label={t('removeItem')} onPress={removeItem} />
          </Row>
        </PortionEditor>
      )}
    </Sheet>
  );
}
