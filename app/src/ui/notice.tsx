import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName, Tone } from './theme';
import type { Action } from './use-action';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: Action };
}

export function Notice({ message, tone = 'streak', icon = Info, action }: NoticeProps): ReactNode {
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  return (
    <Card tone={tone} onPress={action?.onPress}>
      <Row align="flex-start">
        <Icon icon={icon} color={tone} size={20} />
        <Column fill gap={4}>
          <Text role={isError ? 'alert' : undefined} aria-live={isError ? undefined : 'polite'}>
            {message}
          </Text>
          {action && (
            <Text variant="strong" color={tone}>
              {action.label}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

/** A line of small print with an icon. */
export function Footnote({
  text,
  icon,
  color = 'muted',
}: {
  text: string;
  icon: IconSource;
  color?: ColorName;
}): ReactNode {
  return (
    <Row gap={4} align="flex-start" justify="center" style={{ flexShrink: 1 }}>
      <Column style={{ marginTop: 2 }}>
        <Icon icon={icon} color={color} size={14} />
      </Column>
      <Text variant="caption" color={color} style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}
