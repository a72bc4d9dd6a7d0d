import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { CONTROL_RADIUS, createStyles, MIN_TARGET_SIZE, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useAction, type Action } from './use-action';

interface ButtonProps {
  label: string;
  onPress: Action;
  /** A screen has at most one primary button. */
  variant?: 'primary' | 'secondary' | 'text';
  color?: ColorName;
  icon?: IconSource;
  disabled?: boolean;
  /** Shows progress for work that `onPress` doesn't return as a promise. */
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'primary', color, icon, disabled, isBusy = false } = props;
  const action = useAction(props.onPress);
  const isPending = action.isPending || isBusy;
  const styles = useStyles();
  const colors = useColors();
  const contentColor = color ?? (variant === 'primary' ? 'background' : 'ink');

  return (
    <Touchable
      onPress={action.runAction}
      disabled={disabled}
      aria-busy={isPending}
      style={[styles.button, styles[variant]]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isPending && <Icon icon={icon} color={contentColor} size={18} />}
      <Text
        variant={variant === 'primary' ? 'subheading' : 'strong'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'color' | 'disabled'> {
  icon: IconSource;
  variant?: 'plain' | 'outlined';
}

export function IconButton({ label, icon, color, variant = 'plain', ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.iconButton, variant === 'outlined' && styles.outlined]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => {
  const outlined = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingVertical: 8,
      borderRadius: CONTROL_RADIUS,
    },
    primary: { minHeight: 52, paddingHorizontal: 20, backgroundColor: colors.ink },
    secondary: { ...outlined, minHeight: 52, paddingHorizontal: 16 },
    text: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
    label: { flexShrink: 1, textAlign: 'center' },
    iconButton: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MIN_TARGET_SIZE / 2,
    },
    outlined,
  };
});
