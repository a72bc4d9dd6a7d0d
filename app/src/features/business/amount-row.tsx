import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function AmountRow({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <Row accessible align="flex-start">
      <Column fill>
        <Text>{label}</Text>
      </Column>
      <Text>{amount}</Text>
    </Row>
  );
}
