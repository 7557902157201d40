import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sortFavoritesFirst, useFavoriteIds } from "../../../domain/markets/useFavorites";
import type { usePrices } from "../../../domain/markets/usePrices";
import { AppText } from "../../../shared/components/AppText";
import { Footnote } from "../../../shared/components/Footnote";
import { QueryView } from "../../../shared/components/QueryView";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { StateView } from "../../../shared/components/StateView";
import { radii, spacing } from "../../../shared/styles/tokens";
import { FeaturedPriceCard } from "./FeaturedPriceCard";
import { PriceList } from "./PriceList";

const FEATURED_CARD_HEIGHT = 126;
const COLUMN_LABEL_PROPS = {
  variant: "label",
  color: "textSecondary",
  maxFontSizeMultiplier: 1.3,
} as const;

export function CategoryPrices({ query }: { query: ReturnType<typeof usePrices> }) {
  const { t } = useTranslation();
  const favoriteIds = useFavoriteIds();
  const [featuredItem, ...otherItems] = sortFavoritesFirst(query.data ?? [], favoriteIds);

  if (!featuredItem) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={
            <>
              <Skeleton height={FEATURED_CARD_HEIGHT} radius={radii.balanceCard} />
              <ListSkeleton rowCount={6} hasTrailingTile />
            </>
          }
        >
          {() => (
            <StateView
              icon="stats-chart"
              title={t("markets.emptyTitle")}
              message={t("markets.emptyMessage")}
              action={{ variant: "secondary", label: t("common.refresh"), onPress: query.refetch }}
            />
          )}
        </QueryView>
      </ScrollContent>
    );
  }

  const { source } = featuredItem;
  const hasOneSource = otherItems.every((item) => item.source === source);
  return (
    <PriceList
      items={otherItems}
      favoriteIds={favoriteIds}
      getCaption={hasOneSource ? undefined : (item) => item.source}
      onRefresh={query.refetch}
      header={
        <>
          <StaleDataBanner query={query} />
          <FeaturedPriceCard
            item={featuredItem}
            isFavorite={favoriteIds.includes(featuredItem.id)}
          />
          {otherItems.length > 0 && (
            <View aria-hidden style={styles.columnLabels}>
              <AppText {...COLUMN_LABEL_PROPS}>{t("markets.itemColumn")}</AppText>
              <AppText {...COLUMN_LABEL_PROPS} align="right" style={styles.priceLabel}>
                {t("markets.priceColumn")}
              </AppText>
            </View>
          )}
        </>
      }
      footer={
        hasOneSource ? (
          <Footnote icon="information-circle-outline">{t("markets.source", { source })}</Footnote>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  columnLabels: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.xs },
  priceLabel: { flex: 1 },
});
