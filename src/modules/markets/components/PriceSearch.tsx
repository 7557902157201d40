import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sortFavoritesFirst, useFavoriteIds } from "../../../domain/markets/useFavorites";
import {
  useAllPrices,
  type MarketCategory,
  type PriceItem,
} from "../../../domain/markets/usePrices";
import { Banner } from "../../../shared/components/Banner";
import { SearchField } from "../../../shared/components/form/SearchField";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { spacing } from "../../../shared/styles/tokens";
import { matchesSearch } from "../../../shared/utils/search";
import { PriceList } from "./PriceList";

/** Searches the names, categories and sources of all nine categories. */
export function PriceSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const favoriteIds = useFavoriteIds();
  const { items, isPending, failedCategories, refetch } = useAllPrices();

  const categoryLabels: Record<MarketCategory, string> = t("markets.categories", {
    returnObjects: true,
  });
  const getCaption = (item: PriceItem) => `${categoryLabels[item.category]} · ${item.source}`;
  const matches = items.filter((item) =>
    matchesSearch(deferredSearchText, [item.name, getCaption(item)]),
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t("markets.search.placeholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PriceList
        items={sortFavoritesFirst(matches, favoriteIds)}
        favoriteIds={favoriteIds}
        getCaption={getCaption}
        onRefresh={refetch}
        header={
          <>
            {failedCategories.length > 0 && (
              <Banner
                tone="warning"
                icon="cloud-offline"
                message={t("markets.search.incomplete", {
                  categories: failedCategories
                    .map((category) => categoryLabels[category])
                    .join(", "),
                })}
                action={{ label: t("common.retry"), icon: "refresh", onPress: refetch }}
              />
            )}
            {matches.length === 0 && isPending && <ListSkeleton hasTrailingTile />}
            {matches.length === 0 && !isPending && (
              <StateView
                icon="search"
                title={t("markets.search.emptyTitle")}
                message={t("markets.search.emptyMessage")}
              />
            )}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
});
