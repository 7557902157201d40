import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PullToRefresh } from "../../../shared/components/PullToRefresh";
import { QueryView } from "../../../shared/components/QueryView";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { spacing } from "../../../shared/styles/tokens";

interface PagedCardListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactElement;
  renderCard: (item: Item) => ReactElement;
}

/** A screen's list of cards, which loads its next page near the end. */
export function PagedCardList<Item extends { id: string }>({
  query,
  empty,
  renderCard,
}: PagedCardListProps<Item>) {
  if (!query.data?.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => empty}
        </QueryView>
      </ScrollContent>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      // A new first card must be visible, not inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<StaleDataBanner query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
      ListFooterComponentStyle={styles.card}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  card: { paddingTop: spacing.md },
});
