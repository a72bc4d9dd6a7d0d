import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { CARD_RADIUS, createStyles, type ColorName } from './theme';

interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** A row of headline figures. The tiles wrap when their text doesn't fit. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap={8} align="stretch">
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible style={styles.tile}>
          <Text variant="title" color={color}>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 4,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
}));
