import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CurrentAdvice, ForecastDay } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Divider } from "../../../shared/components/Divider";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { useDayFormatters, useWeatherFormatters } from "../useWeatherFormatters";
import { TemperatureBar, type TemperatureRange } from "./TemperatureBar";
import { WeatherIcon } from "./WeatherIcon";

const MIN_WIDTH_FOR_FULL_DAY_NAMES = 380;
// At the default font scale.
const COLUMN_WIDTHS = { weekday: 98, shortWeekday: 54, temperature: 32, temperatures: 112 };

interface ForecastRowProps {
  advice: CurrentAdvice;
  day: ForecastDay;
  scale: TemperatureRange;
}

function ForecastRow({ advice, day, scale }: ForecastRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useDayFormatters(advice.today);
  const { formatTemperature, formatDepth, formatCondition } = useWeatherFormatters();
  const { width, fontScale } = useWindowDimensions();
  const dayStyle = width / fontScale >= MIN_WIDTH_FOR_FULL_DAY_NAMES ? "weekday" : "shortWeekday";
  const temperatureColumn = { minWidth: COLUMN_WIDTHS.temperature * fontScale };
  const min = formatTemperature(day.minTempC);
  const max = formatTemperature(day.maxTempC);
  const summary = t("weather.forecast.daySummary", {
    day: formatDay(day.date),
    condition: formatCondition(day.condition),
    min,
    max,
    rain: formatDepth(day.rainMm),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.row}>
      <AppText weight="semibold" style={{ minWidth: COLUMN_WIDTHS[dayStyle] * fontScale }}>
        {formatDay(day.date, dayStyle)}
      </AppText>
      <View style={styles.condition}>
        <WeatherIcon condition={day.condition} size={32} />
        {day.rainMm !== 0 && (
          <AppText variant="label" weight="semibold" color="info">
            {formatDepth(day.rainMm, Number(day.rainMm) < 1 ? 1 : 0)}
          </AppText>
        )}
      </View>
      <View style={[styles.temperatures, { flexBasis: COLUMN_WIDTHS.temperatures * fontScale }]}>
        <AppText color="textSecondary" align="right" style={temperatureColumn}>
          {min}
        </AppText>
        <TemperatureBar
          scale={scale}
          minC={day.minTempC}
          maxC={day.maxTempC}
          currentC={day.date === advice.today ? advice.conditions.tempC : null}
        />
        <AppText weight="semibold" align="right" style={temperatureColumn}>
          {max}
        </AppText>
      </View>
    </View>
  );
}

export function DailyForecastCard({ advice }: { advice: CurrentAdvice }) {
  const { t } = useTranslation();
  const temperatures = advice.days
    .flatMap((day) => [day.minTempC, day.maxTempC])
    .filter((tempC) => tempC !== null);
  const scale = { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) };
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title3">
        {t("weather.forecast.dailyTitle")}
      </AppText>
      {advice.days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider />}
          <ForecastRow advice={advice} day={day} scale={scale} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
  },
  condition: { minWidth: 86, flexDirection: "row", alignItems: "center", gap: 2 },
  temperatures: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 6 },
});
