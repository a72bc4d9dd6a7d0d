import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useColors, type ColorName } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'ink' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: useColors()[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.line },
}));
