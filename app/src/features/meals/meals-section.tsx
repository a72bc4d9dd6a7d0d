import { sumKcal } from '@triada/domain/meals/records';
import { getMealAtTime } from '@triada/domain/meals/usual-foods';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { PlatePhoto } from '../plates/plate-photo';
import { mealStrings } from './strings';
import { useItemText } from './use-item-text';

const MEAL_ICONS = { breakfast: Coffee, lunch: Utensils, dinner: Moon, snack: Apple };

function MealRow({ meal }: { meal: RecordOf<'mealLog'> }): ReactNode {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const { formatTime } = useFormatters();
  const { formatKcal } = useItemText();
  const mealOfDay = getMealAtTime(meal.time);

  return (
    <ListRow
      leading={
        meal.photoId === undefined ? (
          <IconTile icon={MEAL_ICONS[mealOfDay]} tone="body" />
        ) : (
          <PlatePhoto variant="thumbnail" photoId={meal.photoId} />
        )
      }
      title={meal.items.map((item) => item.name[locale]).join(', ')}
      subtitle={[formatTime(meal.time), t(`meal.${mealOfDay}`), formatKcal(sumKcal(meal.items))].join(' · ')}
      onPress={() => router.navigate(`/meals/${meal.id}`)}
    />
  );
}

export function MealsSection({ date, trailing }: { date: string; trailing?: ReactNode }): ReactNode {
  const t = useStrings(mealStrings);
  const meals = useRecords('mealLog', { dates: [date] });
  if (!meals) return null;

  return (
    <>
      <SectionHeader title={t('meals')} trailing={trailing} />
      <ListCard>
        {meals.length === 0 && (
          <ListRow
            leading={<IconTile icon={Utensils} tone="neutral" />}
            title={t('noMeals')}
            subtitle={t('noMealsDetail')}
          />
        )}
        {sortBy(meals, ['time']).map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
      </ListCard>
    </>
  );
}
