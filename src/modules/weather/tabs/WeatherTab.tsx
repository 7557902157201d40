import type { Field } from "../../../domain/fields/useFields";
import { AdvisoryView } from "../components/AdvisoryView";
import { CurrentConditions } from "../components/CurrentConditions";
import { DailyForecastCard } from "../components/DailyForecastCard";
import { HazardBanners } from "../components/HazardBanners";
import { HourlyForecastCard } from "../components/HourlyForecastCard";
import { RadarMap } from "../components/RadarMap";

export function WeatherTab({ field }: { field: Field }) {
  return (
    <AdvisoryView field={field} hero={<RadarMap field={field} />} skeletonHeights={[280]}>
      {(advice) => (
        <>
          <CurrentConditions advice={advice} />
          <HazardBanners advice={advice} />
          <DailyForecastCard advice={advice} />
          <HourlyForecastCard hours={advice.hours} />
        </>
      )}
    </AdvisoryView>
  );
}
