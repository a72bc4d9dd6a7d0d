import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Icon, IconTile, type IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Action } from '../../ui/use-action';

export interface ActionRowProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  detail: string;
  buttonLabel: string;
  onPress: Action;
}

export function ActionRow({ icon, tone, title, detail, buttonLabel, onPress }: ActionRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={{ paddingVertical: 4 }}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column fill gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{detail}</Text>
          <Row gap={4} style={{ marginTop: 4 }}>
            <Text variant="strong" color="money" style={{ flexShrink: 1 }}>
              {buttonLabel}
            </Text>
            <Icon icon={ArrowRight} color="money" size={16} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
