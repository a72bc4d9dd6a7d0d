import { buildMealItem } from '@triada/domain/meals/items';
import { convertCustomFood } from '@triada/domain/meals/loggable-food';
import type { MealItem } from '@triada/domain/meals/records';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useRecords } from '../../../sync/record-queries';
import { Chip } from '../../../ui/chip';

const MAX_CHIP_COUNT = 6;

/** A few of the user's own foods. The text box finds the rest. */
export function CustomFoodChips({ onAdd }: { onAdd: (items: MealItem[]) => void }): ReactNode {
  return useRecords('customFood', { limit: MAX_CHIP_COUNT })?.map((food) => (
    <Chip
      key={food.id}
      icon={Plus}
      label={food.name}
      onPress={() => onAdd([buildMealItem(convertCustomFood(food))])}
    />
  ));
}
