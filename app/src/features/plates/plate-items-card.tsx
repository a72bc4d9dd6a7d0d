import { sumKcal, type MealItem } from '@triada/domain/meals/records';
import { findFoodChoices, type PlateItem } from '@triada/domain/plates/plate-items';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale, useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card, Divider } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { EditableItem } from '../meals/editor/use-meal-editor';
import { MealItemRow } from '../meals/items/meal-item-row';
import { useItemText } from '../meals/use-item-text';
import { plateStrings } from './strings';

interface AlternativeChipsProps {
  item: MealItem;
  plateItems: readonly PlateItem[];
  onSelect: (item: MealItem) => void;
}

function AlternativeChips({ item, plateItems, onSelect }: AlternativeChipsProps): ReactNode {
  const t = useStrings(plateStrings);
  const locale = useLocale();
  const alternatives = findFoodChoices(plateItems, item).filter((choice) => choice.name.en !== item.name.en);
  if (alternatives.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('alternativesTo', { food: item.name[locale] })}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {alternatives.map((alternative) => (
        <Chip
          key={alternative.name.en}
          icon={ArrowLeftRight}
          label={alternative.name[locale]}
          onPress={() => onSelect(alternative)}
        />
      ))}
    </ScrollView>
  );
}

interface PlateItemsCardProps {
  plateItems: readonly PlateItem[];
  editableItems: readonly EditableItem[];
  /** Includes the items that were typed, which count towards the total. */
  allItems: readonly MealItem[];
}

export function PlateItemsCard({ plateItems, editableItems, allItems }: PlateItemsCardProps): ReactNode {
  const t = useStrings(plateStrings);
  const { formatKcal } = useItemText();

  return (
    <Card>
      <Row wrap gap={4} justify="space-between">
        <Column gap={0}>
          <Text variant="caption">{t('onYourPlate')}</Text>
          <Text variant="title" role="status" aria-live="polite">
            {formatKcal(sumKcal(allItems))}
          </Text>
        </Column>
        <Badge tone="streak" label={t('approximate')} />
      </Row>
      <Text variant="caption">{t('portionHint')}</Text>
      <View style={styles.rows}>
        {editableItems.map(({ key, item, onChange, onRemove }) => (
          <Fragment key={key}>
            <Divider />
            <MealItemRow item={item} onChange={onChange} onRemove={onRemove} />
            <AlternativeChips item={item} plateItems={plateItems} onSelect={onChange} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: 4, marginBottom: -8 },
  // Cancels the card's padding, so that the chips scroll to its edges.
  scrollView: { marginHorizontal: -16 },
  chips: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
});
