import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { SCREEN_PADDING } from '../../ui/theme';
import { useHasScrolled } from '../../ui/use-has-scrolled';

const RENDERED_VIEWPORT_COUNT = 5;

type ProgressListProps<Item> = Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'data' | 'renderItem' | 'keyExtractor'
> & {
  /** Rendered above the items. */
  children: ReactNode;
  /** Rendered below the items. */
  footer?: ReactNode;
};

/** The scrolling content of a Progress view. The screen's header stays mounted while the views change. */
export function ProgressList<Item>({ children, footer, ...listProps }: ProgressListProps<Item>): ReactNode {
  const t = useStrings(commonStrings);
  const { hasScrolled, onScroll } = useHasScrolled();
  // FlashList measures and renders a whole viewport of items before its first paint, which delays the chart.
  return (
    <FlatList
      {...listProps}
      windowSize={hasScrolled ? RENDERED_VIEWPORT_COUNT : 1}
      onScroll={onScroll}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column style={styles.header}>{children}</Column>}
      ListFooterComponent={
        <Column>
          {footer}
          <Footnote icon={Lock} text={t('private')} />
        </Column>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { paddingTop: 8, paddingBottom: 12 },
  footer: { paddingTop: 12, paddingBottom: SCREEN_PADDING },
});
