import { MAX_MEAL_TEXT_LENGTH } from '@triada/domain/meals/parser/parse-meal';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { Icon } from '../../../ui/icon';
import { Input, InputAccessory } from '../../../ui/input';
import { mealStrings } from '../strings';
import type { MealFormValues } from './meal-form';

interface MealTextBoxProps {
  form: UseFormReturn<MealFormValues>;
  error: string | undefined;
  autoFocus: boolean;
  /** An icon button that is shown while the box is empty. */
  accessory: ReactNode;
}

export function MealTextBox({ form, error, autoFocus, accessory }: MealTextBoxProps): ReactNode {
  const t = useStrings(mealStrings);
  const { value: text, onChange } = useController({ control: form.control, name: 'text' }).field;

  function changeText(newText: string): void {
    onChange(newText);
    if (newText === '') form.setValue('overrides', [], { shouldDirty: true });
  }

  const limitError =
    text.length >= MAX_MEAL_TEXT_LENGTH ? t('textLimit', { max: MAX_MEAL_TEXT_LENGTH }) : undefined;
  const clearButton = (
    <IconButton icon={X} color="muted" label={t('clearText')} onPress={() => changeText('')} />
  );

  return (
    <Field hint={text === '' ? t('foodHint') : undefined} error={error ?? limitError}>
      <Input
        label={t('food')}
        placeholder={t('foodPlaceholder')}
        leading={<Icon icon={Search} size={20} />}
        trailing={<InputAccessory>{text === '' ? accessory : clearButton}</InputAccessory>}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="done"
        maxLength={MAX_MEAL_TEXT_LENGTH}
        isInvalid={error !== undefined}
        value={text}
        onChangeText={changeText}
      />
    </Field>
  );
}
