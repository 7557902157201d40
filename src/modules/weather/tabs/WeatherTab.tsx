import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { Footnote } from "../../../shared/components/Footnote";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { spacing } from "../../../shared/styles/tokens";
import { AdvisoryView } from "../components/AdvisoryView";
import { CurrentConditions } from "../components/CurrentConditions";
import { DailyForecastCard } from "../components/DailyForecastCard";
import { HazardBanners } from "../components/HazardBanners";
import { HourlyForecastCard } from "../components/HourlyForecastCard";
import { RadarMap } from "../components/RadarMap";

export function WeatherTab({ field }: { field: Field }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // At the top of a short window, the radar would push a storm warning out of view.
  const isRadarFirst = !useIsShortWindow();
  const radar = isOnline && <RadarMap field={field} />;
  return (
    <AdvisoryView field={field} hero={isRadarFirst && radar} skeletonHeights={[280]}>
      {(advice) => (
        <>
          <CurrentConditions advice={advice} />
          <HazardBanners advice={advice} />
          {!isRadarFirst && radar && <View style={styles.inlineRadar}>{radar}</View>}
          <DailyForecastCard advice={advice} />
          <HourlyForecastCard hours={advice.hours} />
          {!isOnline && <Footnote icon="rainy-outline">{t("weather.radar.offline")}</Footnote>}
        </>
      )}
    </AdvisoryView>
  );
}

const styles = StyleSheet.create({
  inlineRadar: { marginHorizontal: -spacing.lg, marginBottom: spacing.sm },
});
