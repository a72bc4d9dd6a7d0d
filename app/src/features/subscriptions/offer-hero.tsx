import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';

export function OfferHero({ title, icon }: { title: string; icon: IconSource }): ReactNode {
  return (
    <Row gap={16} style={{ paddingVertical: 4 }}>
      <Column fill>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <Ring size={80}>
        <Icon icon={icon} color="streak" size={30} />
      </Ring>
    </Row>
  );
}
