import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface InviteHeadingProps {
  /** An avatar or an icon tile. */
  image: ReactNode;
  title: string;
  detail: string;
}

export function InviteHeading({ image, title, detail }: InviteHeadingProps): ReactNode {
  return (
    <Column gap={8} align="center" style={{ paddingVertical: 8 }}>
      {image}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {detail}
      </Text>
    </Column>
  );
}
