import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE } from './theme';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  /** Defaults to `value` as digits. */
  valueText?: string;
  limits: { min: number; max: number };
  step?: number;
  onChange: (value: number) => void;
  /** Replaces the decrease button at `limits.min`. */
  removeAction?: { label: string; onPress: () => void };
}

export function Stepper({
  label,
  value,
  valueText,
  limits,
  step = 1,
  onChange,
  removeAction,
}: StepperProps): ReactNode {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stepper}>
      {removeAction && value <= limits.min ? (
        <IconButton icon={Trash} color="muted" {...removeAction} />
      ) : (
        <IconButton
          icon={Minus}
          label={t('decrease', { name: label })}
          disabled={value <= limits.min}
          onPress={() => onChange(Math.max(value - step, limits.min))}
        />
      )}
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {valueText ?? value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase', { name: label })}
        disabled={value >= limits.max}
        onPress={() => onChange(Math.min(value + step, limits.max))}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { borderRadius: MIN_TARGET_SIZE / 2, backgroundColor: colors.background },
  value: { minWidth: 20 },
}));
