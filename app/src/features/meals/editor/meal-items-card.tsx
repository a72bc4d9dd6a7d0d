import type { ExcludedEntry, MealEntry } from '@triada/domain/meals/parser/parse-meal';
import { partition } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { Fragment, memo, type ReactNode } from 'react';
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
  excludedEntries?: readonly ExcludedEntry[];
  includedEntries?: readonly MealEntry[];
}

const CALLBACK_NAMES = ['onChange', 'onRemove'] as const;

/** Typing usually changes only the last item, so the other rows skip their render. */
const EditableItemRow = memo(
  function EditableItemRow({ editableItem }: { editableItem: EditableItem }): ReactNode {
    const t = useStrings(mealStrings);
    const { item, entry, onChange, onRemove } = editableItem;
    const note = entry?.doubt && t(`doubt.${entry.doubt}`, { text: entry.foodText });
    return <MealItemRow item={item} note={note} onChange={onChange} onRemove={onRemove} />;
  },
  (previous, next) =>
    isEqual(omit(previous.editableItem, CALLBACK_NAMES), omit(next.editableItem, CALLBACK_NAMES)),
);

function joinFoodTexts(entries: readonly MealEntry[]): string {
  return entries.map((entry) => entry.foodText).join(', ');
}

export function MealItemsCard({
  title,
  items,
  excludedEntries = [],
  includedEntries = [],
}: MealItemsCardProps): ReactNode {
  const t = useStrings(mealStrings);
  if (items.length === 0 && excludedEntries.length === 0) return null;
  const [unappliedEntries, appliedEntries] = partition(
    excludedEntries,
    (entry) => entry.isUnapplied === true,
  );

  return (
    <Card>
      <Text variant="caption">{title}</Text>
      <View style={styles.rows}>
        {items.map((editableItem, index) => (
          <Fragment key={editableItem.key}>
            {index > 0 && <Divider />}
            <EditableItemRow editableItem={editableItem} />
          </Fragment>
        ))}
      </View>
      {includedEntries.length > 0 && (
        <Text variant="caption">{t('included', { foods: joinFoodTexts(includedEntries) })}</Text>
      )}
      {unappliedEntries.length > 0 && (
        <Text variant="caption">{t('unapplied', { foods: joinFoodTexts(unappliedEntries) })}</Text>
      )}
      {appliedEntries.length > 0 && (
        <Text variant="caption">{t('excluded', { foods: joinFoodTexts(appliedEntries) })}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -4 } });
