import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getRiskResult, type DiseaseForecast } from "../../../domain/weather/diseaseRisks";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Divider } from "../../../shared/components/Divider";
import { Icon } from "../../../shared/components/Icon";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { Touchable } from "../../../shared/components/Touchable";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { playHaptic } from "../../../shared/utils/haptics";
import { RISK_APPEARANCE } from "../appearance";
import { useDayFormatters } from "../useWeatherFormatters";
import { RiskCause } from "./RiskCause";

// In a narrower window, five touch targets fit only by using the card's padding.
const MIN_PADDED_WINDOW_WIDTH = 360;
// At the default font scale.
const DAY_WIDTH = 46;

export function DiseaseCard({ todayRisk, dailyRisks }: DiseaseForecast) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_PADDED_WINDOW_WIDTH;
  const flexBasis = Math.max(sizes.touchTarget, DAY_WIDTH * fontScale);
  const { formatDay } = useDayFormatters(todayRisk.date);
  const [selectedDate, setSelectedDate] = useState(todayRisk.date);
  const selectedRisk = dailyRisks.find((risk) => risk.date === selectedDate) ?? todayRisk;
  const name = t(`weather.diseases.${todayRisk.disease}.name`);
  const todayResult = getRiskResult(todayRisk);

  function selectDate(date: CalendarDate) {
    playHaptic("selection");
    setSelectedDate(date);
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="title3" style={styles.name}>
          {name}
        </AppText>
        <StatusBadge
          {...RISK_APPEARANCE[todayResult]}
          label={t(`weather.diseaseRisk.levels.${todayResult}`)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t("weather.diseaseRisk.days", { disease: name })}
        style={[styles.days, isNarrow && styles.wideDays]}
      >
        {dailyRisks.map((risk) => {
          const { tone, icon } = RISK_APPEARANCE[getRiskResult(risk)];
          const level = t(`weather.diseaseRisk.levels.${getRiskResult(risk)}`);
          const backgroundColor = colors[`${tone}Tint`];
          const borderColor = risk === selectedRisk ? colors[tone] : backgroundColor;
          return (
            <Touchable
              key={risk.date}
              role="radio"
              aria-checked={risk === selectedRisk}
              aria-label={`${formatDay(risk.date)}: ${level}`}
              onPress={() => selectDate(risk.date)}
              style={[styles.day, { flexBasis, backgroundColor, borderColor }]}
            >
              <AppText variant="caption">{formatDay(risk.date, "shortWeekday")}</AppText>
              <Icon name={icon} size={20} color={tone} />
              <AppText variant="caption" weight="semibold" color={tone}>
                {level}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <RiskCause risk={selectedRisk} />
      <Divider />
      <View accessible>
        <AppText variant="label" weight="semibold">
          {t("weather.diseaseRisk.lookFor")}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t(`weather.diseases.${todayRisk.disease}.symptoms`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  days: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  wideDays: { marginHorizontal: -spacing.sm, gap: 2 },
  day: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.tile,
    borderWidth: 2,
  },
});
