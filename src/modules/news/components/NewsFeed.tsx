import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { NewsSummary } from "../../../domain/news/useArticle";
import { useNewsFeed, type NewsFilter } from "../../../domain/news/useNewsFeed";
import { ListGroupCell } from "../../../shared/components/ListGroupCell";
import { PagedList } from "../../../shared/components/PagedList";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { radii, spacing } from "../../../shared/styles/tokens";
import { NEWS_KIND_STYLES } from "../newsKindStyles";
import { FeaturedNewsCard } from "./FeaturedNewsCard";
import { NewsListItem } from "./NewsListItem";

const FEATURED_CARD_HEIGHT = 280;

export function NewsFeed({ filter }: { filter: NewsFilter }) {
  const { t } = useTranslation();
  const feed = useNewsFeed(filter);
  const itemCount = feed.data?.length ?? 0;

  // The newest item is a card of its own, and the others are the rows of one group.
  function renderItem(item: NewsSummary, index: number) {
    return index === 0 ? (
      <View style={styles.featuredItem}>
        <FeaturedNewsCard item={item} />
      </View>
    ) : (
      <ListGroupCell index={index - 1} rowCount={itemCount - 1}>
        <NewsListItem item={item} />
      </ListGroupCell>
    );
  }

  return (
    <PagedList
      query={feed}
      skeleton={
        <>
          <Skeleton height={FEATURED_CARD_HEIGHT} radius={radii.card} />
          <ListSkeleton rowCount={5} hasTrailingTile />
        </>
      }
      empty={
        <StateView
          {...NEWS_KIND_STYLES[filter === "all" ? "news" : filter]}
          title={t(`news.emptyTitles.${filter}`)}
          message={t("news.emptyMessage")}
          action={{ variant: "secondary", label: t("common.refresh"), onPress: feed.refetch }}
        />
      }
      itemGap={0}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  featuredItem: { paddingBottom: spacing.md },
});
