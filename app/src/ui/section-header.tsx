import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <Row wrap gap={4} justify="space-between" style={{ marginTop: 8 }}>
      <Text role="heading" variant="subheading" style={{ flexShrink: 1 }}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
