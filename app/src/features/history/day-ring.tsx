import { HABIT_MODULES, type DayMarks } from '@triada/domain/habits/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/text';
import { createStyles, useColors } from '../../ui/theme';
import { MODULE_STYLES } from '../habits/module-styles';

/** The arcs of Today's ring, on a radius of 18. They are static, because a calendar draws a month of them. */
const ARC_PATHS = {
  physical: 'M 3.1 -17.7 A 18 18 0 0 1 16.9 6.2',
  mental: 'M 13.8 11.6 A 18 18 0 0 1 -13.8 11.6',
  financial: 'M -16.9 6.2 A 18 18 0 0 1 -3.1 -17.7',
};

export const MAX_DAY_FONT_SCALE = 1.3;

interface DayRingProps {
  marks: DayMarks | undefined;
  label: string;
  isSelected?: boolean;
}

export function DayRing({ marks, label, isSelected = false }: DayRingProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden viewBox="-20 -20 40 40" style={StyleSheet.absoluteFill}>
        {HABIT_MODULES.map((module) => (
          <Path
            key={module}
            d={ARC_PATHS[module]}
            fill="none"
            stroke={marks?.[module] ? colors[MODULE_STYLES[module].tone] : colors.line}
            strokeWidth={marks?.[module] ? 3.5 : 2}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {isSelected && <View style={styles.selection} />}
      <Text variant="label" color={isSelected ? 'surface' : 'ink'} maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ring: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center' },
  selection: { position: 'absolute', width: 26, height: 26, borderRadius: 13, backgroundColor: colors.ink },
}));
