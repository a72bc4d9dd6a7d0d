import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from './theme';
import { TEXT_STYLES } from './typography';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** Defaults to muted for a caption, and to ink otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'muted' : 'ink');
  return (
    <NativeText
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[colorName], textAlign: align }, style]}
    />
  );
}
