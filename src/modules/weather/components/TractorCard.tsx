import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AdvisoryHour, CurrentAdvice } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Icon } from "../../../shared/components/Icon";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import { SUITABILITY_APPEARANCE } from "../appearance";
import { useWeatherFormatters } from "../useWeatherFormatters";
import { CardHeader } from "./CardHeader";

type Assessment = AdvisoryHour["tractor"];

const NO_ASSESSMENT: Assessment = { status: "no_data", reason: "missing_data", pastRainMm: null };

function TractorTile({ day, assessment }: { day: string; assessment: Assessment }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, icon } = SUITABILITY_APPEARANCE[assessment.status];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="label">{day}</AppText>
      <View style={styles.status}>
        <Icon name={icon} color={tone} />
        <AppText variant="title2" color={tone}>
          {t(`weather.suitability.${assessment.status}`)}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary">
        {t(`weather.tractor.reasons.${assessment.reason}`)}
      </AppText>
    </View>
  );
}

export function TractorCard({ advice }: { advice: CurrentAdvice }) {
  const { t } = useTranslation();
  const { formatDepth } = useWeatherFormatters();
  const today = advice.currentHour.tractor;
  const tomorrow = advice.tomorrowMorning?.tractor ?? NO_ASSESSMENT;
  return (
    <Card style={styles.card}>
      <CardHeader icon="mci:tractor" tone="tertiary" title={t("weather.tractor.title")} />
      <View style={styles.tiles}>
        <TractorTile day={t("weather.today")} assessment={today} />
        <TractorTile day={t("weather.tractor.tomorrowMorning")} assessment={tomorrow} />
      </View>
      <AppText variant="label" color="textSecondary">
        {t("weather.tractor.pastRain", {
          today: formatDepth(today.pastRainMm),
          tomorrow: formatDepth(tomorrow.pastRainMm),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "47%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
