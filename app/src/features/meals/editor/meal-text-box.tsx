import { MAX_MEAL_TEXT_LENGTH } from '@triada/domain/meals/parser/parse-meal';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { Icon } from '../../../ui/icon';
import { Input } from '../../../ui/input';
import { mealStrings } from '../strings';

interface MealTextBoxProps {
  text: string;
  error: string | undefined;
  autoFocus: boolean;
  /** An icon button that is shown while the box is empty. */
  accessory: ReactNode;
  onChangeText: (text: string) => void;
}

export function MealTextBox({
  text,
  error,
  autoFocus,
  accessory,
  onChangeText,
}: MealTextBoxProps): ReactNode {
  const t = useStrings(mealStrings);
  const limitError =
    text.length >= MAX_MEAL_TEXT_LENGTH ? t('textLimit', { max: MAX_MEAL_TEXT_LENGTH }) : undefined;
  const clearButton = (
    <IconButton icon={X} color="muted" label={t('clearText')} onPress={() => onChangeText('')} />
  );

  return (
    <Field hint={text === '' ? t('foodHint') : undefined} error={error ?? limitError}>
      <Input
        label={t('food')}
        placeholder={t('foodPlaceholder')}
        leading={<Icon icon={Search} size={20} />}
        trailing={<View style={styles.trailing}>{text === '' ? accessory : clearButton}</View>}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="done"
        maxLength={MAX_MEAL_TEXT_LENGTH}
        isInvalid={error !== undefined}
        value={text}
        onChangeText={onChangeText}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ trailing: { marginLeft: -8, marginRight: -12 } });
