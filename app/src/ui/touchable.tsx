import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAction, type Action } from './use-action';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed feedback, and `useAction` around the handler. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps): ReactNode {
  const { runAction } = useAction(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={runAction}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
