import { createTextSchema } from '@triada/domain/input/text';
import { buildCaloriesItem } from '@triada/domain/meals/items';
import { kcalSchema, MAX_FOOD_NAME_LENGTH, MAX_ITEM_KCAL, type MealItem } from '@triada/domain/meals/records';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { NumberField } from '../../../forms/number-field';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import type { IconSource } from '../../../ui/icon';
import { Sheet } from '../../../ui/sheet';
import { mealStrings } from '../strings';

const caloriesFormSchema = z.object({ kcal: kcalSchema, name: createTextSchema(0, MAX_FOOD_NAME_LENGTH) });

interface CaloriesFormProps {
  initialName?: string;
  onAdd: (item: MealItem) => void;
}

function CaloriesForm({ initialName = '', onAdd }: CaloriesFormProps): ReactNode {
  const t = useStrings(mealStrings);
  const { formatNumber } = useFormatters();
  const form = useValidatedForm(caloriesFormSchema, { name: initialName.slice(0, MAX_FOOD_NAME_LENGTH) });
  const addItem = form.handleSubmit(({ kcal, name }) => onAdd(buildCaloriesItem(kcal, name)));

  return (
    <>
      <NumberField
        autoFocus
        control={form.control}
        name="kcal"
        label={t('calories')}
        errorText={t('caloriesError', { max: formatNumber(MAX_ITEM_KCAL) })}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('optionalName')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <Button label={t('add')} onPress={addItem} />
    </>
  );
}

/** Opens a sheet that adds an item of which only the calories are known. */
export function CaloriesButton({
  label,
  icon,
  initialName,
  onAdd,
}: CaloriesFormProps & { label: string; icon?: IconSource }): ReactNode {
  const t = useStrings(mealStrings);
  const [isOpen, setIsOpen] = useState(false);

  function addItem(item: MealItem): void {
    setIsOpen(false);
    onAdd(item);
  }

  return (
    <>
      <Chip icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('caloriesOnly')} onClose={() => setIsOpen(false)}>
          <CaloriesForm initialName={initialName} onAdd={addItem} />
        </Sheet>
      )}
    </>
  );
}
