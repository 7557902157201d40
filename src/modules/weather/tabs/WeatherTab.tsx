import { useTranslation } from "react-i18next";

import type { Field } from "../../../domain/fields/useFields";
import { Footnote } from "../../../shared/components/Footnote";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { AdvisoryView } from "../components/AdvisoryView";
import { CurrentConditions } from "../components/CurrentConditions";
import { DailyForecastCard } from "../components/DailyForecastCard";
import { HazardBanners } from "../components/HazardBanners";
import { HourlyForecastCard } from "../components/HourlyForecastCard";
import { RadarMap } from "../components/RadarMap";

export function WeatherTab({ field }: { field: Field }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <AdvisoryView
      field={field}
      hero={isOnline && <RadarMap field={field} />}
      skeletonHeights={[280]}
    >
      {(advice) => (
        <>
          <CurrentConditions advice={advice} />
          <HazardBanners advice={advice} />
          <DailyForecastCard advice={advice} />
          <HourlyForecastCard hours={advice.hours} />
          {!isOnline && <Footnote icon="rainy-outline">{t("weather.radar.offline")}</Footnote>}
        </>
      )}
    </AdvisoryView>
  );
}
