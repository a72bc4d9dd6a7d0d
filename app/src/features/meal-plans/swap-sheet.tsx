import type { PlanRules } from '@triada/domain/meal-plans/plan-rules';
import type { Weekday } from '@triada/domain/meal-plans/plan-shape';
import { MEAL_PLAN_ID, type PlannedMeal } from '@triada/domain/meal-plans/records';
import { listEquivalents, replaceDayItem } from '@triada/domain/meal-plans/swaps';
import type { MealItem } from '@triada/domain/meals/records';
import { buildPatch } from '@triada/domain/sync/changes';
import { useState, type ReactNode } from 'react';
import { useLocale, useStrings } from '../../i18n/strings';
import { useUndoableSave } from '../../sync/use-undoable-save';
import { ListCard } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useItemText } from '../meals/use-item-text';
import { useProfile } from '../profile/profile-context';
import { mealPlanStrings } from './strings';

interface SwapSheetProps {
  weekday: Weekday;
  day: readonly PlannedMeal[];
  meal: PlannedMeal;
  rules: PlanRules;
  onClose: () => void;
}

function EquivalentList({
  item,
  weekday,
  onClose,
  ...context
}: SwapSheetProps & { item: MealItem }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const locale = useLocale();
  const { formatKcal, formatPortion } = useItemText();
  const saveUndoably = useUndoableSave();
  const equivalents = listEquivalents(item, { ...context, country: useProfile().country });
  if (equivalents.length === 0) return <Notice message={t('noEquivalents')} />;

  async function swapItem(replacement: MealItem): Promise<void> {
    const change = buildPatch('mealPlan', MEAL_PLAN_ID, {
      [weekday]: replaceDayItem(context.day, item, replacement),
    });
    onClose();
    await saveUndoably([change], t('swapped', { food: replacement.name[locale] }));
  }

  return (
    <>
      <Text variant="caption">
        {t('swapFor', { portion: formatPortion(item), kcal: formatKcal(item.kcal) })}
      </Text>
      <ListCard>
        {equivalents.map((equivalent) => (
          <ListRow
            key={equivalent.foodId}
            title={equivalent.name[locale]}
            subtitle={formatPortion(equivalent)}
            value={formatKcal(equivalent.kcal)}
            onPress={() => swapItem(equivalent)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SwapSheet(props: SwapSheetProps): ReactNode {
  const { meal, rules, onClose } = props;
  const t = useStrings(mealPlanStrings);
  const locale = useLocale();
  const [itemIndex, setItemIndex] = useState(() =>
    Math.max(
      meal.items.findIndex((item) => !rules.allowsItem(item)),
      0,
    ),
  );
  const item = meal.items[itemIndex];

  return (
    <Sheet title={t('swapTitle')} onClose={onClose}>
      <ChipGroup
        label={t('foodToSwap')}
        options={meal.items.map(({ name }, value) => ({ value, label: name[locale] }))}
        value={itemIndex}
        onChange={setItemIndex}
      />
      {item && <EquivalentList {...props} item={item} />}
    </Sheet>
  );
}
