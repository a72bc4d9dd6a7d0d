import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import type { ChoiceProps, OptionValue } from './option';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';
import type { Action } from './use-action';

interface ChipProps {
  label: string;
  onPress: Action;
  icon?: IconSource;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, role = 'button', isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'ink';
  const visibleIcon = role === 'checkbox' && isSelected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {visibleIcon && <Icon icon={visibleIcon} color={color} size={16} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 64,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
