import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { CONTROL_RADIUS, createStyles, MIN_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';
import { MAX_TEXT_SCALE, TEXT_STYLES } from './typography';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isInvalid?: boolean;
  /** Centres a short value with little padding, for a table cell. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid,
  isCompact,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.frame,
        isCompact && styles.compactFrame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        {...props}
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        cursorColor={colors.ink}
        placeholderTextColor={colors.muted}
        style={[styles.input, isCompact && styles.compactInput, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

/** Wraps a trailing icon button, so that its icon aligns with the input's padding. */
export function InputAccessory({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().accessory}>{children}</View>;
}

interface PickerButtonProps {
  label: string;
  valueText: string;
  /** Whether `valueText` is a prompt rather than a chosen value. */
  isPlaceholder?: boolean;
  icon: IconSource;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  isPlaceholder,
  icon,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.frame, styles.pickerFrame]}
    >
      <Text variant="reading" color={isPlaceholder ? 'muted' : 'ink'} style={styles.value}>
        {valueText}
      </Text>
      <Icon icon={icon} color="muted" size={18} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  // No lineHeight, which misaligns a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: colors.ink,
    fontFamily: TEXT_STYLES.reading.fontFamily,
    fontSize: TEXT_STYLES.reading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compactFrame: { minHeight: 0, paddingHorizontal: 4, borderRadius: 12, backgroundColor: colors.background },
  compactInput: { minHeight: MIN_TARGET_SIZE, paddingVertical: 8, textAlign: 'center' },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
  accessory: { marginLeft: -8, marginRight: -12 },
  // Leaves room for a date with its year in half of a small phone's width.
  pickerFrame: { gap: 0, paddingRight: 12 },
  value: { flex: 1, paddingVertical: 8 },
}));
