import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

const DEFAULT_GAP = 12;

export function Column({ gap = DEFAULT_GAP, align, justify, fill, style, ...props }: LayoutProps): ReactNode {
  const spacing = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[spacing, fill && styles.fill, style]} />;
}

export function Row({
  gap = DEFAULT_GAP,
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  const spacing = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[styles.row, spacing, fill && styles.fill, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
