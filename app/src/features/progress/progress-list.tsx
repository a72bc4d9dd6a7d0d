import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { SCREEN_PADDING } from '../../ui/theme';

const RENDERED_VIEWPORT_COUNT = 5;

type ProgressListProps<Item> = Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'data' | 'renderItem' | 'keyExtractor'
> & {
  /** Rendered above the items. */
  children: ReactNode;
};

/** The scrolling content of a Progress view. The screen's header stays mounted while the views change. */
export function ProgressList<Item>({ children, ...listProps }: ProgressListProps<Item>): ReactNode {
  const t = useStrings(commonStrings);
  // FlashList measures and renders a whole viewport of items before its first paint, which delays the chart.
  return (
    <FlatList
      {...listProps}
      windowSize={RENDERED_VIEWPORT_COUNT}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column style={styles.header}>{children}</Column>}
      ListFooterComponent={<Footnote icon={Lock} text={t('private')} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { paddingTop: 8, paddingBottom: 12 },
  footer: { paddingTop: 12, paddingBottom: SCREEN_PADDING },
});
