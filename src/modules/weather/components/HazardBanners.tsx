import { clsx } from "clsx";
import { useTranslation } from "react-i18next";

import type { CurrentAdvice } from "../../../domain/weather/advisory";
import { Banner } from "../../../shared/components/Banner";
import { useDayFormatters, useWeatherFormatters } from "../useWeatherFormatters";

export function HazardBanners({ advice }: { advice: CurrentAdvice }) {
  const { t } = useTranslation();
  const { formatPeriod } = useDayFormatters(advice.today);
  const { formatTemperature, formatWind } = useWeatherFormatters();
  const { storm, frost } = advice;
  return (
    <>
      {storm && (
        <Banner
          tone="danger"
          icon="thunderstorm"
          title={t("weather.storm.title")}
          message={clsx(
            t(storm.hasThunder ? "weather.storm.thunder" : "weather.storm.wind", {
              period: formatPeriod(storm.startsAt, storm.endsAt),
            }),
            storm.peakWindMs &&
              t("weather.storm.peakWind", { speed: formatWind(storm.peakWindMs) }),
          )}
        />
      )}
      {frost && (
        <Banner
          tone="info"
          icon="snow"
          title={t(`weather.frost.${frost.severity}`)}
          message={t("weather.frost.message", {
            period: formatPeriod(frost.startsAt, frost.endsAt),
            temperature: formatTemperature(frost.minTempC, 1),
          })}
        />
      )}
    </>
  );
}
