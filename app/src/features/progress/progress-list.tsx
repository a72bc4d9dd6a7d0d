import { FlashList, type FlashListProps } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { SCREEN_PADDING } from '../../ui/theme';

type ProgressListProps<Item> = Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> & {
  /** Rendered above the items. */
  children: ReactNode;
};

/** The scrolling content of a Progress view. The screen's header stays mounted while the views change. */
export function ProgressList<Item>({ children, ...listProps }: ProgressListProps<Item>): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <FlashList
      {...listProps}
      maintainVisibleContentPosition={{ disabled: true }}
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
