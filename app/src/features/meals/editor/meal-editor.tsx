import { MAX_ITEMS_PER_MEAL, sumKcal, type MealItem, type MealLog } from '@triada/domain/meals/records';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { getDeviceTime, useDeviceTime } from '../../../time/clock';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { mealStrings } from '../strings';
import type { MealFormValues } from './meal-form';
import { MealItemsCard } from './meal-items-card';
import { MealTextBox } from './meal-text-box';
import { MealTimeFields } from './meal-time-fields';
import { OwnFoodChips } from './own-food-chips';
import { TextFeedback } from './text-feedback';
import { useMealEditor, type EditableItem } from './use-meal-editor';
import { UsualFoods } from './usual-foods';

export type EditedMeal = Pick<MealLog, 'date' | 'time' | 'items'>;

interface MealEditorProps {
  form: UseFormReturn<MealFormValues>;
  header: ReactNode;
  /** An icon button inside the text box. */
  inputAccessory?: ReactNode;
  saveLabel?: string;
  /** Replaces the card of added items, and is rendered above the text box. */
  renderAddedItems?: (addedItems: EditableItem[], allItems: MealItem[]) => ReactNode;
  onSave: (meal: EditedMeal) => Promise<void>;
  /** Rendered above the text box. */
  children?: ReactNode;
}

/** The screen on which a meal is typed, searched for and corrected. */
export function MealEditor({
  form,
  header,
  inputAccessory,
  saveLabel,
  renderAddedItems,
  onSave,
  children,
}: MealEditorProps): ReactNode {
  const t = useStrings(mealStrings);
  const tCommon = useStrings(commonStrings);
  const { formatNumber } = useFormatters();
  const now = useDeviceTime();
  const [date = now.date, time = now.time] = useWatch({ control: form.control, name: ['date', 'time'] });
  const editor = useMealEditor(form);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const items = [...editor.textItems, ...editor.addedItems].map(({ item }) => item);

  function findError(itemCount: number): string | undefined {
    if (itemCount === 0) return t('emptyMealError');
    return itemCount > MAX_ITEMS_PER_MEAL ? t('tooManyItemsError', { max: MAX_ITEMS_PER_MEAL }) : undefined;
  }

  const saveMeal = form.handleSubmit((values) => {
    const deviceTime = getDeviceTime();
    setIsConfirming(false);
    return onSave({
      date: values.date ?? deviceTime.date,
      time: values.time ?? deviceTime.time,
      items: editor.readCurrentMeal().items,
    });
  });

  async function requestSave(): Promise<void> {
    setHasTriedSaving(true);
    const meal = editor.readCurrentMeal();
    if (findError(meal.items.length) !== undefined) return;
    if (meal.isComplete) await saveMeal();
    else setIsConfirming(true);
  }

  const defaultSaveLabel =
    items.length > 0 ? t('saveWithKcal', { kcal: formatNumber(sumKcal(items)) }) : tCommon('save');
  return (
    <Screen header={header} footer={<Button label={saveLabel ?? defaultSaveLabel} onPress={requestSave} />}>
      {children}
      {renderAddedItems?.(editor.addedItems, items)}
      <MealTextBox
        form={form}
        error={hasTriedSaving ? findError(items.length) : undefined}
        autoFocus={items.length === 0}
        accessory={inputAccessory}
      />
      <MealItemsCard
        title={t('understood')}
        items={editor.textItems}
        excludedEntries={editor.input.excluded}
        includedEntries={editor.input.included}
      />
      <TextFeedback editor={editor} />
      {!renderAddedItems && <MealItemsCard title={t('inThisMeal')} items={editor.addedItems} />}
      <UsualFoods date={date} time={time} currentItems={items} onAdd={editor.addItems} />
      <Divider />
      <OwnFoodChips onAdd={editor.addItems} />
      <MealTimeFields control={form.control} date={date} time={time} />

      {isConfirming && (
        <Sheet title={t('saveAnywayTitle')} onClose={() => setIsConfirming(false)}>
          {editor.input.unrecognized.map(({ start, end }) => (
            <Text key={start}>{t('unrecognized', { text: editor.text.slice(start, end) })}</Text>
          ))}
          <Button label={tCommon('keepEditing')} onPress={() => setIsConfirming(false)} />
          <Button variant="secondary" label={t('saveAnyway')} onPress={saveMeal} />
        </Sheet>
      )}
    </Screen>
  );
}
