import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ListRenderItem } from "react-native";
import { space } from "@/constants/spacing";
import { Button } from "./Button";
import { keyboardScrollable } from "./keyboardAccess";
import { QueryBoundary } from "./QueryBoundary";
import { useRefreshControl } from "./useRefreshControl";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>, unknown>;
  /** Keep the function stable to spare renders. */
  renderItem: (item: Item) => ReactElement | null;
  empty: ReactNode;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** In place of refetching `query` alone. */
  onRefresh?: () => unknown;
  testID?: string;
}

const idOf = (item: { id: string }) => item.id;

/** Brings its own gutters and scrolling: put it in `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  onRefresh,
  testID,
}: PagedListProps<Item>) {
  const { t } = useTranslation("ui");
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const renderRow: ListRenderItem<Item> = useCallback(({ item }) => renderItem(item), [renderItem]);
  const loadMore = () => query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlatList
      {...keyboardScrollable}
      testID={testID}
      data={items}
      keyExtractor={idOf}
      renderItem={renderRow}
      windowSize={7}
      refreshControl={refreshControl}
      onEndReachedThreshold={1}
      // After a failure only the button asks again, so that a dead server is not called in a loop.
      onEndReached={() => query.hasNextPage && !query.isFetchNextPageError && loadMore()}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<QueryBoundary query={query}>{() => empty}</QueryBoundary>}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="quiet"
            label={t(query.isFetchNextPageError ? "retry" : "loadMore")}
            loading={query.isFetchingNextPage}
            needsConnection
            onPress={loadMore}
            style={styles.more}
          />
        ) : null
      }
    />
  );
}

const Gap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg },
  header: { gap: space.md, marginBottom: space.md },
  gap: { height: space.sm },
  more: { marginTop: space.sm },
});
