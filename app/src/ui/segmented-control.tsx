import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps, OptionValue } from './option';
import { Text } from './text';
import { CONTROL_RADIUS, createStyles, MIN_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

export function SegmentedControl<Value extends OptionValue>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  // More than two labels fit on a small phone only if each segment takes its label's width.
  const hasEqualWidths = props.options.length === 2;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          onPress={() => props.onChange(value)}
          style={[
            styles.segment,
            hasEqualWidths && styles.equalWidth,
            value === props.value && styles.selected,
          ]}
        >
          <Text
            variant={value === props.value ? 'strong' : 'body'}
            color={value === props.value ? 'ink' : 'muted'}
            align="center"
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE + 4,
    paddingHorizontal: 4,
    borderWidth: 3,
    borderRadius: CONTROL_RADIUS,
    borderColor: colors.line,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.surface },
}));
