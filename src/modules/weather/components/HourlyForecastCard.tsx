import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AdvisoryHour } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { useWeatherFormatters } from "../useWeatherFormatters";
import { HourlyStrip } from "./HourlyStrip";
import { WeatherIcon } from "./WeatherIcon";

const HOUR_COUNT = 24;

export function HourlyForecastCard({ hours }: { hours: AdvisoryHour[] }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatTemperature, formatDepth, formatWind, formatCondition } = useWeatherFormatters();

  function renderHour(hour: AdvisoryHour) {
    const time = formatTime(hour.at);
    const temperature = formatTemperature(hour.tempC);
    const wind = formatWind(hour.windMs);
    const rain = formatDepth(hour.rainMm);
    const condition = formatCondition(hour.condition);
    return (
      <View
        accessible
        role="img"
        aria-label={t("weather.forecast.hourSummary", { time, condition, temperature, wind, rain })}
        style={styles.hour}
      >
        <AppText variant="label" color="textSecondary" isTabular>
          {time}
        </AppText>
        <WeatherIcon condition={hour.condition} isDay={hour.isDay} size={32} />
        <AppText weight="semibold">{temperature}</AppText>
        <AppText variant="caption" color={hour.rainMm ? "info" : "textSecondary"}>
          {hour.rainMm ? rain : wind}
        </AppText>
      </View>
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="title3">
        {t("weather.forecast.hourlyTitle")}
      </AppText>
      <HourlyStrip hours={hours.slice(0, HOUR_COUNT)} renderHour={renderHour} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hour: { alignItems: "center", gap: spacing.xs },
});
