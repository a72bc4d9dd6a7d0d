import type { MealItem } from '@triada/domain/meals/records';
import { listStapleItems } from '@triada/domain/meals/staple-foods';
import {
  findPreviousDayMeal,
  getItemFoodKey,
  getMealAtTime,
  listUsualItems,
} from '@triada/domain/meals/usual-foods';
import { addDays, type LocalDateTime } from '@triada/domain/time/calendar';
import { differenceBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, useMemo, type ReactNode } from 'react';
import { useLocale, useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { useToday } from '../../../time/clock';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/section-header';
import { useFoodRestrictions } from '../../meal-plans/use-food-restrictions';
import { useProfile } from '../../profile/profile-context';
import { mealStrings } from '../strings';

const HISTORY_DAY_COUNT = 30;
const MAX_CHIP_COUNT = 6;

interface UsualFoodsProps extends LocalDateTime {
  /** Foods that are in the meal already are not offered. */
  currentItems: MealItem[];
  onAdd: (items: MealItem[]) => void;
}

/** What the user eats around this time of day or, without such a history, what is common in the country. */
export const UsualFoods = memo(function UsualFoods({
  date,
  time,
  currentItems,
  onAdd,
}: UsualFoodsProps): ReactNode {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const today = useToday();
  const { country } = useProfile();
  const restrictions = useFoodRestrictions();
  const meals = useRecords('mealLog', { from: addDays(date, -HISTORY_DAY_COUNT), to: date });
  const history = useMemo(
    () =>
      meals && {
        usualItems: listUsualItems(meals, { date, time }),
        previousMeal: findPreviousDayMeal(meals, { date, time }),
      },
    [meals, date, time],
  );
  if (!history || !restrictions) return null;

  const mealOfDay = getMealAtTime(time);
  const hasHistory = history.usualItems.length > 0;
  const omitCurrentItems = (items: MealItem[]): MealItem[] =>
    differenceBy(items, currentItems, getItemFoodKey);
  const items = omitCurrentItems(
    hasHistory ? history.usualItems : listStapleItems(country, mealOfDay, restrictions.allowsFood),
  );
  const previousItems = omitCurrentItems(history.previousMeal?.items ?? []);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={t(hasHistory ? `usual.${mealOfDay}` : 'popular')} />
      <Row wrap gap={8}>
        {previousItems.length > 0 && (
          <Chip
            icon={Repeat}
            label={t(date === today ? 'sameAsYesterday' : 'sameAsDayBefore')}
            onPress={() => onAdd(previousItems)}
          />
        )}
        {items.slice(0, MAX_CHIP_COUNT).map((item) => (
          <Chip
            key={getItemFoodKey(item)}
            icon={Plus}
            label={item.name[locale]}
            onPress={() => onAdd([item])}
          />
        ))}
      </Row>
    </>
  );
}, isEqual);
