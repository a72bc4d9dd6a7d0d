import { parseNumber } from '@triada/domain/input/numbers';
import {
  buildMealItem,
  convertGramsToQuantity,
  isItemWithinLimits,
  listFoodUnits,
  resizeItem,
} from '@triada/domain/meals/items';
import type { LoggableFood } from '@triada/domain/meals/loggable-food';
import { MAX_ITEM_KCAL, type MealItem } from '@triada/domain/meals/records';
import { getMealUnitLabel, type MealUnit } from '@triada/domain/meals/units';
import { union } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useFormatters } from '../../../i18n/formatters';
import { useLocale, useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Input } from '../../../ui/input';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MacroSummary } from '../macro-summary';
import { mealStrings } from '../strings';
import { useItemText } from '../use-item-text';

const MAX_QUANTITY_LENGTH = 12;

interface PortionEditorProps {
  item: MealItem;
  /** Without the item's food, only its quantity can change. */
  food: LoggableFood | undefined;
  /** Called for each valid edit. */
  onChange: (item: MealItem) => void;
  onDone: () => void;
  /** Rendered above the Done button. */
  children: ReactNode;
}

export function PortionEditor({ item, food, onChange, onDone, children }: PortionEditorProps): ReactNode {
  const t = useStrings(mealStrings);
  const tCommon = useStrings(commonStrings);
  const locale = useLocale();
  const { formatNumber } = useFormatters();
  const { formatKcal, formatPortion } = useItemText();
  // Each keystroke scales this item instead of the previous result, so that rounding doesn't accumulate.
  const [baseItem, setBaseItem] = useState(item);
  const [initialUnit] = useState(item.unit);
  const [quantityText, setQuantityText] = useState(String(item.qty));
  const [isInvalid, setIsInvalid] = useState(false);
  const units = union(food ? listFoodUnits(food) : [], [initialUnit]);

  function parseItem(text: string): MealItem | undefined {
    const resizedItem = resizeItem(baseItem, parseNumber(text) ?? 0);
    return isItemWithinLimits(resizedItem) ? resizedItem : undefined;
  }

  function changeQuantity(text: string): void {
    const resizedItem = parseItem(text);
    setQuantityText(text);
    setIsInvalid(false);
    onChange(resizedItem ?? baseItem);
  }

  function changeUnit(unit: MealUnit): void {
    if (!food || unit === item.unit) return;
    const convertedItem = buildMealItem(food, { qty: convertGramsToQuantity(food, item.grams, unit), unit });
    setIsInvalid(!isItemWithinLimits(convertedItem));
    if (!isItemWithinLimits(convertedItem)) return;
    setBaseItem(convertedItem);
    setQuantityText(String(convertedItem.qty));
    onChange(convertedItem);
  }

  function confirmQuantity(): void {
    if (parseItem(quantityText)) onDone();
    else setIsInvalid(true);
  }

  return (
    <>
      <Field
        label={t('quantity')}
        error={isInvalid ? t('quantityError', { max: formatNumber(MAX_ITEM_KCAL) }) : undefined}
      >
        <Input
          label={t('quantity')}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={MAX_QUANTITY_LENGTH}
          trailing={<Text color="muted">{getMealUnitLabel(item.unit, item.qty, locale)}</Text>}
          isInvalid={isInvalid}
          value={quantityText}
          onChangeText={changeQuantity}
          onSubmitEditing={confirmQuantity}
        />
      </Field>
      {units.length > 1 && (
        <ChipGroup
          label={t('unit')}
          options={units.map((unit) => ({ value: unit, label: getMealUnitLabel(unit, 1, locale) }))}
          value={item.unit}
          onChange={changeUnit}
        />
      )}
      <Card>
        <Row wrap gap={4} justify="space-between">
          <Text variant="heading" aria-live="polite">
            {formatKcal(item.kcal)}
          </Text>
          <Text variant="caption">{formatPortion(item)}</Text>
        </Row>
        <MacroSummary nutrients={item} />
      </Card>
      {children}
      <Button label={tCommon('done')} onPress={confirmQuantity} />
    </>
  );
}
