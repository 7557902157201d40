import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../styles/tokens";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { PullToRefresh } from "./PullToRefresh";
import { QueryView } from "./QueryView";
import { ScrollContent } from "./ScrollContent";
import { ListSkeleton } from "./Skeleton";
import { StaleDataBanner, type QueryState } from "./StaleDataBanner";

/** The part of an infinite query's result that `PagedList` reads. `data` holds all loaded pages. */
export interface PagedQuery<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  skeleton?: ReactNode;
  empty: ReactNode;
  /** The space below each item. The default suits cards. */
  itemGap?: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

function NextPageFooter({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    const action = { label: t("common.retry"), onPress: query.fetchNextPage };
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message={t("common.loadMoreFailed")}
        action={action}
      />
    );
  }
  return (
    <Button
      variant="text"
      label={t("common.loadMore")}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

/** A list that fills its screen, renders each state of `query` and loads more near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton = <ListSkeleton />,
  empty,
  itemGap = spacing.md,
  renderItem,
}: PagedListProps<Item>) {
  if (!query.data?.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      </ScrollContent>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={[index === 0 && styles.firstItem, { paddingBottom: itemGap }]}>
          {renderItem(item, index)}
        </View>
      )}
      // A new first item must be visible, not inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<StaleDataBanner query={query} />}
      ListFooterComponent={<NextPageFooter query={query} />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  firstItem: { paddingTop: spacing.sm },
  footer: { paddingVertical: spacing.md },
});
