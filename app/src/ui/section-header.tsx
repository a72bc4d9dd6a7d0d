import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <Row wrap gap={4} justify="space-between" style={styles.header}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

// The title has the height of a trailing button, so that the spacing is the same with and without one.
const styles = StyleSheet.create({
  header: { marginTop: -2, marginBottom: -10 },
  title: { flexShrink: 1, paddingVertical: 10 },
});
