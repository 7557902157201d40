import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FeaturedNewsCard } from "./FeaturedNewsCard";
import { NewsListItem } from "./NewsListItem";
import { useNewsFeed, type NewsFilter } from "../../../domain/news/useNewsFeed";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { ListGroupCell } from "../../../shared/components/ListGroupCell";
import { PullToRefresh } from "../../../shared/components/PullToRefresh";
import { QueryView } from "../../../shared/components/QueryView";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { StateView } from "../../../shared/components/StateView";
import { radii, spacing } from "../../../shared/styles/tokens";
import { NEWS_KIND_STYLES } from "../newsKindStyles";

const FEATURED_CARD_HEIGHT = 280;

function OlderItemsFooter({ feed }: { feed: ReturnType<typeof useNewsFeed> }) {
  const { t } = useTranslation();
  if (!feed.hasOlderItems) return null;
  if (feed.hasOlderItemsError && !feed.isLoadingOlderItems) {
    const action = { label: t("common.retry"), onPress: feed.loadOlderItems };
    return (
      <Banner tone="warning" icon="cloud-offline" message={t("news.olderFailed")} action={action} />
    );
  }
  return (
    <Button
      variant="text"
      label={t("news.loadOlder")}
      isLoading={feed.isLoadingOlderItems}
      onPress={feed.loadOlderItems}
    />
  );
}

export function NewsFeed({ filter }: { filter: NewsFilter }) {
  const { t } = useTranslation();
  const feed = useNewsFeed(filter);
  const [featuredItem, ...otherItems] = feed.data ?? [];

  if (!featuredItem) {
    return (
      <ScrollContent paddingTop={spacing.xs} onRefresh={feed.refetch}>
        <QueryView
          query={feed}
          skeleton={
            <>
              <Skeleton height={FEATURED_CARD_HEIGHT} radius={radii.card} />
              <ListSkeleton rowCount={5} hasTrailingTile />
            </>
          }
        >
          {() => (
            <StateView
              {...NEWS_KIND_STYLES[filter === "all" ? "news" : filter]}
              title={t(`news.emptyTitles.${filter}`)}
              message={t("news.emptyMessage")}
              action={{ variant: "secondary", label: t("common.refresh"), onPress: feed.refetch }}
            />
          )}
        </QueryView>
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={otherItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={otherItems.length}>
          <NewsListItem item={item} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <>
          <StaleDataBanner query={feed} />
          <FeaturedNewsCard item={featuredItem} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<OlderItemsFooter feed={feed} />}
      ListFooterComponentStyle={styles.footer}
      // The default would scroll a newly published item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={feed.hasOlderItemsError ? undefined : feed.loadOlderItems}
      refreshControl={<PullToRefresh onRefresh={feed.refetch} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});
