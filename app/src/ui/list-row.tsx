import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import type { Action } from './use-action';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it may be a control. Replaces the chevron. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill gap={0} align="flex-start">
        <Text style={styles.text}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" style={styles.text}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {value !== undefined && <Text color="muted">{value}</Text>}
      {onPress && !trailing && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );

  return (
    <Row gap={4}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 8,
  },
  text: { maxWidth: '100%' },
});
