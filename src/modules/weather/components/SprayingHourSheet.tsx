import { useTranslation } from "react-i18next";

import { getHourEnd, type AdvisoryHour } from "../../../domain/weather/advisory";
import { getSprayingResult, type SprayingReason } from "../../../domain/weather/sprayingPeriods";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Icon } from "../../../shared/components/Icon";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { ModalSheet } from "../../../shared/components/ModalSheet";
import type { CalendarDate } from "../../../shared/utils/dates";
import { SUITABILITY_APPEARANCE } from "../appearance";
import { useDayFormatters, useWeatherFormatters } from "../useWeatherFormatters";

interface Criterion {
  name: "wind" | "temperature" | "humidity" | "rain";
  isKnown: boolean;
  value: string;
  violations: SprayingReason[];
}

interface SprayingHourSheetProps {
  hour: AdvisoryHour;
  today: CalendarDate;
  onClose: () => void;
}

/** Compares one hour with each spraying limit. */
export function SprayingHourSheet({ hour, today, onClose }: SprayingHourSheetProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useDayFormatters(today);
  const { formatTemperature, formatWind, formatHumidity } = useWeatherFormatters();
  const { status, reasons, isRainExpected } = hour.spraying;
  const results = status === "unsuitable" ? reasons : [getSprayingResult(hour)];
  const criteria: Criterion[] = [
    {
      name: "wind",
      isKnown: hour.windMs !== null,
      value: formatWind(hour.windMs, 2),
      violations: ["high_wind", "low_wind"],
    },
    {
      name: "temperature",
      isKnown: hour.tempC !== null,
      value: formatTemperature(hour.tempC, 1),
      violations: ["high_temperature", "low_temperature"],
    },
    {
      name: "humidity",
      isKnown: hour.humidity !== null,
      value: formatHumidity(hour.humidity),
      violations: ["low_humidity"],
    },
    {
      name: "rain",
      isKnown: isRainExpected !== null,
      value: t(isRainExpected ? "weather.spraying.rainExpected" : "weather.spraying.noRain"),
      violations: ["rain"],
    },
  ];

  function getCriterionStatus({ isKnown, violations }: Criterion): typeof status {
    if (!isKnown) return "no_data";
    return violations.some((reason) => reasons.includes(reason)) ? "unsuitable" : "suitable";
  }

  return (
    <ModalSheet title={formatPeriod(hour.at, getHourEnd(hour))} onClose={onClose}>
      <Banner
        {...SUITABILITY_APPEARANCE[status]}
        title={t(`weather.suitability.${status}`)}
        message={results.map((result) => t(`weather.spraying.explanations.${result}`)).join(" ")}
      />
      <ListGroup>
        {criteria.map((criterion) => {
          const { icon, tone } = SUITABILITY_APPEARANCE[getCriterionStatus(criterion)];
          return (
            <ListItem
              key={criterion.name}
              leading={<Icon name={icon} color={tone} />}
              title={t(`weather.spraying.criteria.${criterion.name}.name`)}
              subtitle={t(`weather.spraying.criteria.${criterion.name}.limit`)}
              trailing={
                <AppText weight="semibold" color={tone}>
                  {criterion.isKnown ? criterion.value : t("weather.noData")}
                </AppText>
              }
            />
          );
        })}
      </ListGroup>
    </ModalSheet>
  );
}
