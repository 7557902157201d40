import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFavoriteIds, useToggleFavorite } from "../../../domain/markets/useFavorites";
import { usePrices, type MarketCategory, type PriceItem } from "../../../domain/markets/usePrices";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Footnote } from "../../../shared/components/Footnote";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii, spacing } from "../../../shared/styles/tokens";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { PriceChartCard } from "../components/PriceChartCard";
import { PriceHeadline } from "../components/PriceHeadline";
import { PriceStatistics } from "../components/PriceStatistics";
import { usePriceLabels } from "../usePriceLabels";

// The app bar would truncate a longer name or source, so both then head the content instead.
const MAX_APP_BAR_TEXT_LENGTH = 28;

function hasLongTitle({ name, source }: PriceItem): boolean {
  return Math.max(name.length, source.length) > MAX_APP_BAR_TEXT_LENGTH;
}

function PriceAppBar({ item }: { item: PriceItem }) {
  const { t } = useTranslation();
  const isFavorite = useFavoriteIds().includes(item.id);
  const toggleFavorite = useToggleFavorite();
  const categoryLabel = t(`markets.categories.${item.category}`);
  const titles = hasLongTitle(item)
    ? { title: categoryLabel }
    : { title: item.name, subtitle: `${categoryLabel} · ${item.source}` };

  function handleToggle() {
    playHaptic("selection");
    toggleFavorite.mutate(item.id, {
      onError: (error) => showToast("error", getErrorMessage(error, t)),
    });
  }

  return (
    <AppBar
      {...titles}
      action={{
        icon: isFavorite ? "star" : "star-outline",
        label: t(isFavorite ? "markets.favorite.remove" : "markets.favorite.add"),
        onPress: handleToggle,
      }}
    />
  );
}

function PriceDetails({ item }: { item: PriceItem }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { ageDays, isStale, updateTime } = usePriceLabels(item);
  return (
    <>
      {hasLongTitle(item) && (
        <View style={styles.titles}>
          <AppText role="heading" variant="title3">
            {item.name}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {item.source}
          </AppText>
        </View>
      )}
      {isStale && (
        <Banner
          tone="warning"
          icon="time"
          title={t("markets.stale.title", { dayCount: formatNumber(ageDays) })}
          message={t("markets.stale.message", { date: formatDate(item.quotedOn) })}
        />
      )}
      <PriceHeadline item={item} />
      <PriceChartCard item={item} isStale={isStale} />
      <PriceStatistics item={item} />
      <Footnote icon="time-outline">{t("common.lastUpdated", { time: updateTime })}</Footnote>
    </>
  );
}

export function PriceDetailScreen({ navigation, route }: ScreenProps<"PriceDetail">) {
  const { t } = useTranslation();
  const query = usePrices(route.params.category as MarketCategory);
  const item = query.data?.find(({ id }) => id === route.params.itemId);

  return (
    <Screen
      header={item ? <PriceAppBar item={item} /> : <AppBar title={t("markets.detail.title")} />}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton width="50%" height={44} />
            <Skeleton width="70%" height={24} />
            <Skeleton height={320} radius={radii.card} />
            <Skeleton height={196} radius={radii.card} />
          </>
        }
      >
        {() =>
          item ? (
            <PriceDetails item={item} />
          ) : (
            <StateView
              icon="stats-chart"
              title={t("markets.detail.withdrawnTitle")}
              action={{
                label: t("markets.detail.withdrawnAction"),
                onPress: () => navigation.popTo("Tabs", { screen: "Markets" }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: spacing.xs },
});
