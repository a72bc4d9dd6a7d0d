import { foldText } from '@triada/domain/input/fold-text';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { Button } from '../../../ui/button';
import { CardSegment } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { mealStrings } from '../strings';
import { useItemText } from '../use-item-text';

export function CustomFoodsScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const { formatKcal } = useItemText();
  const records = useRecords('customFood');
  const foods = sortBy(records ?? [], [(food) => foldText(food.name)]);

  return (
    <ListScreen
      header={<Header title={t('myFoods')} />}
      footer={<Button label={t('createFood')} onPress={() => router.navigate('/meals/foods/new')} />}
      data={foods}
      keyExtractor={(food) => food.id}
      ListEmptyComponent={
        records && (
          <EmptyState
            icon={Bookmark}
            tone="body"
            title={t('noCustomFoods')}
            message={t('noCustomFoodsDetail')}
          />
        )
      }
      renderItem={({ item: food, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === foods.length - 1}>
          <ListRow
            leading={<IconTile icon={Bookmark} tone="body" size={40} />}
            title={food.name}
            subtitle={formatKcal(food.kcal)}
            onPress={() => router.navigate(`/meals/foods/${food.id}`)}
          />
        </CardSegment>
      )}
    />
  );
}
