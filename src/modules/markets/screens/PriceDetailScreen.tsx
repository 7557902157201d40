import { useTranslation } from "react-i18next";

import { useFavoriteIds, useToggleFavorite } from "../../../domain/markets/useFavorites";
import { usePrices, type MarketCategory, type PriceItem } from "../../../domain/markets/usePrices";
import { AppBar } from "../../../shared/components/AppBar";
import { Banner } from "../../../shared/components/Banner";
import { Footnote } from "../../../shared/components/Footnote";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { showToast } from "../../../shared/components/Toast";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii } from "../../../shared/styles/tokens";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";
import { playHaptic } from "../../../shared/utils/haptics";
import { PriceChartCard } from "../components/PriceChartCard";
import { PriceHeadline } from "../components/PriceHeadline";
import { PriceStatistics } from "../components/PriceStatistics";
import { usePriceLabels } from "../usePriceLabels";

function PriceAppBar({ item }: { item: PriceItem }) {
  const { t } = useTranslation();
  const isFavorite = useFavoriteIds().includes(item.id);
  const toggleFavorite = useToggleFavorite();

  function handleToggle() {
    playHaptic("selection");
    toggleFavorite.mutate(item.id, {
      onError: (error) => showToast("error", getErrorMessage(error, t)),
    });
  }

  return (
    <AppBar
      title={item.name}
      subtitle={`${t(`markets.categories.${item.category}`)} · ${item.source}`}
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
