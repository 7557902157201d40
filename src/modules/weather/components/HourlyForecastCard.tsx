import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import type { AdvisoryHour } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { useWeatherFormatters } from "../useWeatherFormatters";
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
        key={hour.at}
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
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.hours}
      >
        {hours.slice(0, HOUR_COUNT).map(renderHour)}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  hours: { gap: spacing.md, paddingHorizontal: spacing.md },
  hour: { minWidth: 50, alignItems: "center", gap: spacing.xs },
});
