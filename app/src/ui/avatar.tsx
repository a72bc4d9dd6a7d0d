import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';

const TONES = ['body', 'mind', 'money'] as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

/** Decorative initials. The name must appear as text beside it. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const tone = TONES[name.length % TONES.length] ?? 'body';
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors()[`${tone}Tint`],
  };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      <Text variant={size > 44 ? 'heading' : 'strong'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
