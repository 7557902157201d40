import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "../../../domain/cache/queryClient";
import type { Field } from "../../../domain/fields/useFields";
import {
  selectCurrentAdvice,
  type Advisory,
  type CurrentAdvice,
} from "../../../domain/weather/advisory";
import { useAdvisory } from "../../../domain/weather/useAdvisory";
import { Banner } from "../../../shared/components/Banner";
import { LoadErrorView } from "../../../shared/components/LoadErrorView";
import { QueryView } from "../../../shared/components/QueryView";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { AdvisoryContent } from "../../fields/components/AdvisoryContent";
import { UnsyncedFieldView } from "../../fields/components/UnsyncedFieldView";
import { CardSkeleton, ExpiredWeatherView, PendingWeatherView } from "./AdvisoryStates";
import { WeatherSourceFooter } from "./WeatherSourceFooter";

interface AdvisoryViewProps {
  field: Field;
  hero?: ReactNode;
  /** The content height of each of the tab's cards. */
  skeletonHeights: number[];
  children: (advice: CurrentAdvice) => ReactNode;
}

/** The frame of a tab that depends on the forecast. `children` receive only current advice. */
export function AdvisoryView({ field, hero, skeletonHeights, children }: AdvisoryViewProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { data, error, isFetching, refetch } = useAdvisory(field);
  const now = useCurrentTime();
  const hasReachedServer = useIsOnline() && !error && !isFetching;

  function renderContent(): ReactNode {
    if (data === null && field.syncStatus !== "synced") {
      return <UnsyncedFieldView field={field} />;
    }
    const updatedAt = data?.weatherUpdatedAt;
    if (data !== undefined && !updatedAt) {
      return error ? <LoadErrorView error={error} onRetry={refetch} /> : <PendingWeatherView />;
    }
    const dataUpdatedAt = updatedAt ? Date.parse(updatedAt) : 0;
    return (
      <QueryView
        query={{ data, dataUpdatedAt, error, refetch }}
        skeleton={skeletonHeights.map((height, index) => (
          <CardSkeleton key={index} height={height} />
        ))}
      >
        {(advisory) => renderAdvice(advisory, formatTimestamp(dataUpdatedAt))}
      </QueryView>
    );
  }

  function renderAdvice(advisory: Advisory, updateTime: string): ReactNode {
    const advice = selectCurrentAdvice(advisory, now);
    if (!advice) {
      return (
        <ExpiredWeatherView updateTime={updateTime} isLoading={isFetching} onRetry={refetch} />
      );
    }
    return (
      <>
        {advice.isDelayed && hasReachedServer && (
          <Banner
            tone="warning"
            icon="time"
            title={t("weather.states.delayedTitle")}
            message={t("weather.states.delayedMessage", { time: updateTime })}
          />
        )}
        {children(advice)}
        <WeatherSourceFooter updateTime={updateTime} />
      </>
    );
  }

  return (
    <AdvisoryContent hero={hero} onRefresh={() => invalidateTopics(["weather"])}>
      {renderContent()}
    </AdvisoryContent>
  );
}
