import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card, Divider } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { MealItemRow } from '../items/meal-item-row';
import { mealStrings } from '../strings';
import type { MealEditorState } from './use-meal-editor';

export function MealItemsCard({ editor: { input, editableItems } }: { editor: MealEditorState }): ReactNode {
  const t = useStrings(mealStrings);
  if (editableItems.length === 0 && input.excluded.length === 0) return null;

  return (
    <Card>
      <Text variant="caption">
        {t(input.recognized.length === editableItems.length ? 'understood' : 'inThisMeal')}
      </Text>
      <View style={styles.rows}>
        {editableItems.map(({ key, entry, ...editorProps }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <MealItemRow
              {...editorProps}
              note={entry?.doubt && t(`doubt.${entry.doubt}`, { text: entry.foodText })}
            />
          </Fragment>
        ))}
      </View>
      {input.excluded.length > 0 && (
        <Text variant="caption">
          {t('excluded', { foods: input.excluded.map((entry) => entry.foodText).join(', ') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -4 } });
