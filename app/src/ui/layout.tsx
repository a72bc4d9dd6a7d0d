import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap = 12, align, justify, fill, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
