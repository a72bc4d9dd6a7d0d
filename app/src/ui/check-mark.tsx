import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { useColors, type ColorName } from './theme';

const SIZE = 28;

interface CheckMarkProps {
  isChecked: boolean;
  color?: ColorName;
  shape?: 'circle' | 'square';
}

/** An indicator only. The control around it carries the role and the state. */
export function CheckMark({ isChecked, color = 'ink', shape = 'circle' }: CheckMarkProps): ReactNode {
  const colors = useColors();
  return (
    <Column
      align="center"
      justify="center"
      style={[
        { width: SIZE, height: SIZE, borderRadius: shape === 'circle' ? SIZE / 2 : 8 },
        isChecked ? { backgroundColor: colors[color] } : { borderWidth: 2, borderColor: colors.muted },
      ]}
    >
      {isChecked && <Icon icon={Check} color="surface" size={16} />}
    </Column>
  );
}
