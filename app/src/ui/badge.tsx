import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors, type Tone } from './theme';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconSource }): ReactNode {
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, maxWidth: '100%', paddingHorizontal: 12, paddingVertical: 4, borderRadius: 16 },
  label: { flexShrink: 1 },
});
