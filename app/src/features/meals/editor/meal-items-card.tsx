import type { MealEntry } from '@triada/domain/meals/parser/parse-meal';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card, Divider } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { MealItemRow } from '../items/meal-item-row';
import { mealStrings } from '../strings';
import type { EditableItem } from './use-meal-editor';

interface MealItemsCardProps {
  title: string;
  items: readonly EditableItem[];
  excludedEntries?: readonly MealEntry[];
}

export function MealItemsCard({ title, items, excludedEntries = [] }: MealItemsCardProps): ReactNode {
  const t = useStrings(mealStrings);
  if (items.length === 0 && excludedEntries.length === 0) return null;

  return (
    <Card>
      <Text variant="caption">{title}</Text>
      <View style={styles.rows}>
        {items.map(({ key, entry, ...editorProps }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <MealItemRow
              {...editorProps}
              note={entry?.doubt && t(`doubt.${entry.doubt}`, { text: entry.foodText })}
            />
          </Fragment>
        ))}
      </View>
      {excludedEntries.length > 0 && (
        <Text variant="caption">
          {t('excluded', { foods: excludedEntries.map((entry) => entry.foodText).join(', ') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -4 } });
