import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { RemoteDataAge, RemoteFallback } from '../../ui/remote-content';
import { ListScreen, Screen } from '../../ui/screen';
import { LoadingState } from '../../ui/states';
import type { PagedQuery } from './use-paged-query';

interface PagedListScreenProps<Item> extends PagedQuery<Item> {
  footer?: ReactNode;
  emptyState: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** A list of cards from the server that loads more as it scrolls, and reloads when pulled down. */
export function PagedListScreen<Item extends { id: string | number }>(
  props: PagedListScreenProps<Item>,
): ReactNode {
  const { query, reloadFirstPage, footer, emptyState, renderItem } = props;
  const t = useStrings(commonStrings);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function refreshList(): void {
    setIsRefreshing(true);
    void reloadFirstPage().then(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (items.length === 0 && !query.hasNextPage) {
    return (
      <Screen footer={footer}>
        {query.data ? emptyState : <RemoteFallback query={query} />}
        <RemoteDataAge query={query} />
      </Screen>
    );
  }

  return (
    <ListScreen
      ref={listRef}
      footer={footer}
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        query.isRefetchError ? (
          <View style={styles.row}>
            <RemoteDataAge query={query} />
          </View>
        ) : null
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <LoadingState />
        ) : (
          <Column>
            {query.hasNextPage && query.isError && (
              <Button variant="secondary" label={t('retry')} onPress={loadNextPage} />
            )}
            {!query.isRefetchError && <RemoteDataAge query={query} />}
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 12 } });
