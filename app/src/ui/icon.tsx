import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Column } from './layout';
import { useColors, type ColorName, type Tone } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'ink', size = 22 }: IconProps): ReactNode {
  return <Glyph aria-hidden color={useColors()[color]} size={size} style={{ flexShrink: 0 }} />;
});

export function IconTile({
  icon,
  tone,
  size = 44,
}: {
  icon: IconSource;
  tone: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </Column>
  );
}
