import { useTranslation } from "react-i18next";

import { useHome } from "../../../domain/home/useHome";
import { useHasAccess } from "../../../domain/session/sessionStore";
import { requestSync } from "../../../domain/sync/syncScheduler";
import { Banner } from "../../../shared/components/Banner";
import { HeroHeader } from "../../../shared/components/HeroHeader";
import { Screen } from "../../../shared/components/Screen";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";
import { DrawdownAttemptBanner } from "../../loans/components/DrawdownAttemptNotice";
import { SyncBanner } from "../../sync/components/SyncBanner";
import { WeatherAttribution } from "../../weather/components/WeatherSourceFooter";
import { GreetingBar } from "./GreetingBar";
import { LatestNews } from "./LatestNews";
import { LimitCard } from "./LimitCard";
import { ModuleGrid } from "./ModuleGrid";
import { SummarySkeleton } from "./SummarySkeleton";
import { TodayCard } from "./TodayCard";
import { WeatherCard } from "./WeatherCard";

const CARD_OVERLAP = 76;

export function FarmerHome() {
  const { t } = useTranslation();
  const query = useHome();
  const isOnline = useIsOnline();
  const showsBanking = useHasAccess("signedIn");
  const home = query.data;

  function refreshHome() {
    requestSync();
    return query.refetch();
  }

  return (
    <Screen
      onRefresh={refreshHome}
      hero={
        <HeroHeader overlap={CARD_OVERLAP}>
          <GreetingBar />
        </HeroHeader>
      }
    >
      {showsBanking && <StaleDataBanner query={query} />}
      {showsBanking && query.isLoadingError && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t("common.states.errorTitle")}
          message={getErrorMessage(query.error, t)}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      )}
      {showsBanking && home?.cardLoan && <LimitCard cardLoan={home.cardLoan} />}
      {query.isPending && <SummarySkeleton />}
      {showsBanking && <DrawdownAttemptBanner />}
      <SyncBanner />
      {home && <WeatherCard weather={home.weather} />}
      {home && (
        <TodayCard
          items={home.todayItems.filter((item) => showsBanking || item.kind !== "instalment")}
          isCurrent={isOnline && !query.isError && home.weather !== null}
        />
      )}
      <ModuleGrid />
      {query.isPending && <ListSkeleton />}
      {home && <LatestNews items={home.news} />}
      {home?.weather && <WeatherAttribution />}
    </Screen>
  );
}
