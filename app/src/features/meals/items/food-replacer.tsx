import { isItemWithinLimits, replaceItemFood } from '@triada/domain/meals/items';
import { searchFoods, searchSimilarFoods } from '@triada/domain/meals/parser/search';
import { MAX_FOOD_NAME_LENGTH, type MealItem } from '@triada/domain/meals/records';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useLocale, useStrings } from '../../../i18n/strings';
import { Field } from '../../../ui/field';
import { Icon } from '../../../ui/icon';
import { Input } from '../../../ui/input';
import { mealStrings } from '../strings';
import type { FoodCatalog } from '../use-food-catalog';
import { ItemChoices } from './item-choices';

const MAX_RESULT_COUNT = 8;

interface FoodReplacerProps {
  item: MealItem;
  catalog: FoodCatalog;
  onSelect: (item: MealItem) => void;
}

/** Offers foods like that of `item`, or any that the user searches for, at the same portion. */
export function FoodReplacer({ item, catalog, onSelect }: FoodReplacerProps): ReactNode {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim().length > 1;
  const foods = hasQuery
    ? searchFoods(query, locale, catalog.getIndex())
    : searchSimilarFoods(
        { name: item.name[locale], group: catalog.findItemFood(item)?.group },
        locale,
        catalog.getIndex(),
      );
  const choices = foods
    .filter((food) => food.id !== item.foodId)
    .slice(0, MAX_RESULT_COUNT)
    .map((food) => replaceItemFood(item, food))
    .filter(isItemWithinLimits);

  return (
    <>
      <Field label={t('changeFood')} hint={hasQuery && choices.length === 0 ? t('noMatches') : undefined}>
        <Input
          label={t('searchFoods')}
          placeholder={t('searchFoods')}
          leading={<Icon icon={Search} color="muted" size={20} />}
          maxLength={MAX_FOOD_NAME_LENGTH}
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      </Field>
      <ItemChoices items={choices} onSelect={onSelect} />
    </>
  );
}
