import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { navigateBack } from './navigation';
import { Text } from './text';
import { SCREEN_PADDING } from './theme';
import type { Action } from './use-action';
import { useHardwareBack } from './use-hardware-back';

/** Titles are large already, and a header doesn't scroll, so its height is taken from the content. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen. Android's back button also calls a custom `onBack`. */
export function Header({ title, trailing, onBack }: HeaderProps & { onBack?: Action }): ReactNode {
  const t = useStrings(commonStrings);
  useHardwareBack(onBack);

  return (
    <Row gap={4} style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack ?? navigateBack} />
      <Row fill wrap gap={4} justify="space-between">
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </Row>
    </Row>
  );
}

interface TabHeaderProps extends HeaderProps {
  overline?: string;
  /** Stays below the title while the content scrolls, such as a `SegmentedControl`. */
  children?: ReactNode;
}

/** The header of a top-level screen. */
export function TabHeader({ title, overline, trailing, children }: TabHeaderProps): ReactNode {
  return (
    <Column style={styles.tabHeader}>
      <Row>
        <Column fill gap={0}>
          {overline !== undefined && <Text variant="caption">{overline}</Text>}
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingRight: SCREEN_PADDING, paddingTop: 12, paddingBottom: 4 },
  title: { flexShrink: 1 },
  tabHeader: { paddingHorizontal: SCREEN_PADDING, paddingTop: 16, paddingBottom: 4 },
});
