import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from './card';
import { CheckMark } from './check-mark';
import { ListRow } from './list-row';
import type { ChoiceProps, OptionValue } from './option';
import { Touchable } from './touchable';
import type { Action } from './use-action';

interface CheckRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: Action;
}

export function CheckRow({ role, label, description, isChecked, onPress }: CheckRowProps): ReactNode {
  const checkMark = (
    <View style={styles.checkMark}>
      <CheckMark isChecked={isChecked} shape={role === 'radio' ? 'circle' : 'square'} />
    </View>
  );
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <ListRow title={label} subtitle={description} leading={checkMark} />
    </Touchable>
  );
}

export function RadioList<Value extends OptionValue>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ListCard>
      {options.map((option) => (
        <CheckRow
          key={option.value}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}

// Centred in a row of the minimum height, and beside the label in a taller one.
const styles = StyleSheet.create({ checkMark: { alignSelf: 'flex-start', marginTop: 6 } });
