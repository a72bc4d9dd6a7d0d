import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import type { Action } from './use-action';

/** Above this text scale, a value beside the title would leave the title too little width. */
const MAX_FONT_SCALE_FOR_INLINE_VALUE = 1.4;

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
  const isValueInline = PixelRatio.getFontScale() <= MAX_FONT_SCALE_FOR_INLINE_VALUE;
  const valueText = value !== undefined && <Text color="muted">{value}</Text>;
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
        {!isValueInline && valueText}
        {children}
      </Column>
      {isValueInline && valueText}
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
