import { useState } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HOUR_MS, type AdvisoryHour, type CurrentAdvice } from "../../../domain/weather/advisory";
import { groupSprayingPeriods, type SprayingResult } from "../../../domain/weather/sprayingPeriods";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Icon, type IconName } from "../../../shared/components/Icon";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { useDayFormatters } from "../useWeatherFormatters";
import { CardHeader } from "./CardHeader";
import { HourlyStrip } from "./HourlyStrip";
import { SprayingHourCell } from "./SprayingHourCell";
import { SprayingHourSheet } from "./SprayingHourSheet";

const RESULT_ICONS: Record<SprayingResult, IconName> = {
  suitable: "checkmark",
  high_wind: "mci:weather-windy",
  low_wind: "mci:weather-fog",
  rain: "rainy",
  high_temperature: "mci:thermometer-high",
  low_temperature: "mci:thermometer-low",
  low_humidity: "mci:water-percent",
  no_data: "help-circle",
};
const EXPLAINED_HOUR_COUNT = 6;

export function SprayingCard({ advice }: { advice: CurrentAdvice }) {
  const { t } = useTranslation();
  const { hours, currentHour, today } = advice;
  const { formatDay, formatTimeRange } = useDayFormatters(today);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [selectedHour, setSelectedHour] = useState<AdvisoryHour | null>(null);

  const periods = groupSprayingPeriods(hours);
  const nextWindow = periods.find((period) => period.result === "suitable");
  const visibleStart = Date.parse(currentHour.at) + firstVisibleIndex * HOUR_MS;
  const visibleEnd = visibleStart + EXPLAINED_HOUR_COUNT * HOUR_MS;
  const explainedPeriods = periods.filter(
    ({ result, startsAt, endsAt }) =>
      result !== "suitable" && startsAt < visibleEnd && endsAt > visibleStart,
  );

  return (
    <Card style={styles.card}>
      <CardHeader
        icon="mci:spray-bottle"
        tone="primary"
        title={t("weather.spraying.title")}
        caption={formatDay(getIstanbulDate(visibleStart))}
      />
      <AppText>
        {nextWindow ? (
          <Trans
            i18nKey="weather.spraying.nextWindow"
            values={{
              day: formatDay(getIstanbulDate(nextWindow.startsAt)),
              range: formatTimeRange(nextWindow.startsAt, nextWindow.endsAt),
            }}
            components={{ strong: <AppText weight="semibold" color="primary" /> }}
          />
        ) : (
          t("weather.spraying.noWindow", { hourCount: hours.length })
        )}
      </AppText>
      <HourlyStrip
        hours={hours}
        renderHour={(hour) => (
          <SprayingHourCell hour={hour} today={today} onSelect={setSelectedHour} />
        )}
        onScrollToIndex={setFirstVisibleIndex}
      />
      {explainedPeriods.map(({ result, startsAt, endsAt }) => (
        <View key={startsAt} style={styles.explanation}>
          <Icon name={RESULT_ICONS[result]} size={18} color="textSecondary" />
          <AppText variant="label" color="textSecondary" style={styles.explanationText}>
            <AppText variant="label" weight="semibold">
              {formatTimeRange(startsAt, endsAt)}
            </AppText>
            {"  "}
            {t(`weather.spraying.explanations.${result}`)}
          </AppText>
        </View>
      ))}
      {selectedHour && (
        <SprayingHourSheet
          hour={selectedHour}
          today={today}
          onClose={() => setSelectedHour(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  explanation: { flexDirection: "row", gap: spacing.sm },
  explanationText: { flex: 1 },
});
