import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DiseaseRisk } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { spacing } from "../../../shared/styles/tokens";
import { useWeatherFormatters } from "../useWeatherFormatters";

function Measurement({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.measurement}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title3">{value}</AppText>
    </View>
  );
}

/** The weather behind one day's level. */
export function RiskCause({ risk: { level, cause } }: { risk: DiseaseRisk }) {
  const { t } = useTranslation();
  const { formatTemperature, formatDepth } = useWeatherFormatters();

  function explainLevel(): string {
    if (level === null) return t("weather.diseaseRisk.causes.unknown");
    if (cause === null) return t("weather.diseaseRisk.causes.dry");
    if (cause.infectionValue !== null) {
      return t("weather.diseaseRisk.causes.infectionValue", { value: cause.infectionValue });
    }
    if (cause.requiredWetHours === null) return t("weather.diseaseRisk.causes.temperature");
    const hourCount = Math.ceil(cause.requiredWetHours);
    if (level === "high") return t("weather.diseaseRisk.causes.infection", { hourCount });
    if (cause.wetHourCount >= hourCount) return t("weather.diseaseRisk.causes.littleRain");
    return t("weather.diseaseRisk.causes.wetness", { hourCount });
  }

  return (
    <View aria-live="polite" style={styles.cause}>
      {cause && (
        <View style={styles.measurements}>
          <Measurement
            label={t(
              `weather.diseaseRisk.${cause.infectionValue === null ? "wetHours" : "humidHours"}`,
            )}
            value={t("weather.diseaseRisk.hourCount", { value: cause.wetHourCount })}
          />
          <Measurement
            label={t("weather.diseaseRisk.meanTemperature")}
            value={formatTemperature(cause.meanTempC)}
          />
          <Measurement label={t("weather.diseaseRisk.rain")} value={formatDepth(cause.rainMm)} />
        </View>
      )}
      <AppText variant="label" color="textSecondary">
        {explainLevel()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cause: { gap: spacing.xs },
  measurements: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  measurement: { flexGrow: 1, minWidth: "30%" },
});
