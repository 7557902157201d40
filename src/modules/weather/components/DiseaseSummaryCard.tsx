import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CurrentAdvice } from "../../../domain/weather/advisory";
import type { RiskResult } from "../../../domain/weather/diseaseRisks";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { RISK_APPEARANCE } from "../appearance";
import { useDayFormatters } from "../useWeatherFormatters";

interface DiseaseSummaryCardProps {
  advice: CurrentAdvice;
  highestResult: RiskResult;
}

export function DiseaseSummaryCard({ advice, highestResult }: DiseaseSummaryCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatters();
  const { formatDay } = useDayFormatters(advice.today);
  const { tone, icon } = RISK_APPEARANCE[highestResult];
  const { cropStage, canopy } = advice;
  const firstHighRisk = advice.diseaseRisks.find((risk) => risk.level === "high");
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={sizes.control} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title2" color={tone}>
            {t(`weather.diseaseRisk.headlines.${highestResult}`)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`crops.stages.${cropStage}`)}
          </AppText>
          {canopy && (
            <AppText variant="label" color="textSecondary">
              {t("weather.diseaseRisk.canopy", {
                index: formatNumber(canopy.healthIndex, { fractionDigits: 2 }),
                date: formatDate(canopy.date, "short"),
              })}
            </AppText>
          )}
        </View>
      </View>
      {firstHighRisk && firstHighRisk.date > advice.today && (
        <Banner
          {...RISK_APPEARANCE.high}
          title={t("weather.diseaseRisk.upcomingHigh", { day: formatDay(firstHighRisk.date) })}
        />
      )}
      <AppText variant="label" color="textSecondary">
        {t("weather.diseaseRisk.meaning")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
