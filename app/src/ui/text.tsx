import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from './theme';
import { MAX_TEXT_SCALE, TEXT_STYLES } from './typography';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** Defaults to muted for a caption, and to ink otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  'aria-live'?: 'polite';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'muted' : 'ink');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[colorName], textAlign: align }, style]}
    />
  );
}
