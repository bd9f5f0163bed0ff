import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "./Layout";
import { ListGroupItem } from "./ListGroup";
import { ErrorState, type QueryState, StaleDataNotice } from "./QueryStates";
import { ListSkeleton } from "./Skeleton";
import { spacing } from "./theme";
import { useRefreshControl } from "./useRefreshControl";

interface ListQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQueryState<Item>;
  /** Returns the content of one row; the list draws the rounded group around it. */
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same key form one group. */
  getGroupKey?: (item: Item) => string;
  /** Receives the first item of each group. */
  renderGroupHeader?: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement | null;
  skeleton?: ReactElement;
}

interface ListEntry<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

const buildEntries = <Item,>(
  items: readonly Item[],
  getGroupKey: (item: Item) => string = () => "",
): ListEntry<Item>[] => {
  const groupKeys = items.map(getGroupKey);
  return items.map((item, index) => ({
    item,
    isFirst: groupKeys[index] !== groupKeys[index - 1],
    isLast: groupKeys[index] !== groupKeys[index + 1],
  }));
};

/** A virtualized list of grouped rows with its loading, empty, error and offline states. */
export const QueryList = <Item extends { id: string }>({
  query,
  renderItem,
  getGroupKey,
  renderGroupHeader,
  header,
  footer,
  emptyState,
  skeleton = <ListSkeleton />,
}: QueryListProps<Item>): ReactElement => {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const entries = useMemo(
    () => buildEntries(query.data ?? [], getGroupKey),
    [query.data, getGroupKey],
  );
  const stateWithoutData = query.error ? <ErrorState query={query} /> : skeleton;

  const handleEndReached = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  };

  return (
    <FlashList
      data={entries}
      keyExtractor={({ item }) => item.id}
      getItemType={({ isFirst }) => (isFirst ? "firstInGroup" : "row")}
      renderItem={({ item: { item, isFirst, isLast } }) => (
        <View style={isLast && { paddingBottom: spacing.sm }}>
          {isFirst && renderGroupHeader?.(item)}
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </ListGroupItem>
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingBottom: spacing.sm }}>
          <StaleDataNotice query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : stateWithoutData}
      ListFooterComponent={
        <Column gap="md">
          {query.isFetchingNextPage && <ListSkeleton rowCount={1} />}
          {footer}
        </Column>
      }
      // FlashList would otherwise keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
};
