import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CurrentAdvice } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { useWeatherFormatters } from "../useWeatherFormatters";
import { WeatherIcon } from "./WeatherIcon";

// Short enough that a time without a day is unambiguous.
const RAIN_NOTICE_HOUR_COUNT = 12;
const MIN_TEXT_WIDTH = 170;

export function CurrentConditions({ advice }: { advice: CurrentAdvice }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatTime } = useFormatters();
  const { formatTemperature, formatWind, formatHumidity, formatCondition } = useWeatherFormatters();
  const { condition, isDay, tempC, windMs, humidity } = advice.conditions;
  const firstRainHour = advice.hours.slice(0, RAIN_NOTICE_HOUR_COUNT).find((hour) => hour.rainMm);
  const precipitation = firstRainHour?.condition === "snow" ? "snow" : "rain";

  return (
    <View accessible style={styles.row}>
      <WeatherIcon condition={condition} isDay={isDay} size={52} />
      <AppText variant="display">{formatTemperature(tempC)}</AppText>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText weight="semibold">{formatCondition(condition)}</AppText>
        {firstRainHour && (
          <AppText variant="label" weight="semibold" color="info">
            {firstRainHour === advice.currentHour
              ? t(`weather.current.${precipitation}.now`)
              : t(`weather.current.${precipitation}.later`, { time: formatTime(firstRainHour.at) })}
          </AppText>
        )}
        <AppText variant="label" color="textSecondary">
          {t("weather.current.details", {
            wind: formatWind(windMs),
            humidity: formatHumidity(humidity),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
