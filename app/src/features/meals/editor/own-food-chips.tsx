import { buildMealItem } from '@triada/domain/meals/items';
import { convertCustomFood } from '@triada/domain/meals/loggable-food';
import type { MealItem } from '@triada/domain/meals/records';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { mealStrings } from '../strings';
import { CaloriesButton } from './calories-button';

const MAX_FOOD_CHIP_COUNT = 6;

/** Adds what the table lacks: calories alone, or one of the user's own foods. The text box finds all of those. */
export const OwnFoodChips = memo(function OwnFoodChips({
  onAdd,
}: {
  onAdd: (items: MealItem[]) => void;
}): ReactNode {
  const t = useStrings(mealStrings);
  const customFoods = useRecords('customFood', { limit: MAX_FOOD_CHIP_COUNT });

  return (
    <Row wrap gap={8}>
      <CaloriesButton icon={Flame} label={t('caloriesOnly')} onAdd={(item) => onAdd([item])} />
      <Chip icon={Bookmark} label={t('myFoods')} onPress={() => router.navigate('/meals/foods')} />
      {customFoods?.map((food) => (
        <Chip
          key={food.id}
          icon={Plus}
          label={food.name}
          onPress={() => onAdd([buildMealItem(convertCustomFood(food))])}
        />
      ))}
    </Row>
  );
});
