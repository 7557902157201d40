import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computeAgeDays, isOutdated, type Observation } from "../../../domain/imagery/observations";
import type { ImageryState } from "../../../domain/imagery/useFieldImagery";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Footnote } from "../../../shared/components/Footnote";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";

const MIN_REPORTED_HIDDEN_PERCENT = 1;

interface NoticeProps {
  imagery: ImageryState;
  observation: Observation;
}

/** Why the results may not describe the field as it is now. */
export function ImageryBanners({ imagery, observation }: NoticeProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const checkedAt = imagery.query.data?.analysis.checkedAt;
  const latest = imagery.observations.at(-1) ?? observation;

  return (
    <>
      <StaleDataBanner query={imagery.query} />
      {imagery.status === "delayed" && (
        <Banner
          tone="warning"
          icon="time"
          title={t("imagery.notices.delayed")}
          message={
            checkedAt ? t("common.lastUpdated", { time: formatTimestamp(checkedAt) }) : undefined
          }
        />
      )}
      {isOutdated(latest) && (
        <Banner
          tone="info"
          icon="cloudy"
          message={t("imagery.notices.oldImage", { dayCount: computeAgeDays(latest) })}
        />
      )}
      {observation.isLowConfidence && (
        <Banner
          tone="info"
          icon="information-circle"
          title={t("imagery.notices.lowConfidenceTitle")}
          message={t("imagery.notices.lowConfidenceMessage")}
        />
      )}
    </>
  );
}

export function ImageryFootnotes({ imagery, observation }: NoticeProps) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const dayCount = Math.max(0, computeAgeDays(observation));
  const age =
    [t("common.today"), t("common.yesterday")][dayCount] ??
    t("imagery.notices.daysAgo", { dayCount });
  const hiddenPercent = (1 - observation.clearShare) * 100;

  return (
    <View style={styles.footnotes}>
      <Footnote icon="mci:satellite-variant">
        {t("imagery.notices.imageAge", { date: formatDate(observation.date, "medium"), age })}
      </Footnote>
      {hiddenPercent >= MIN_REPORTED_HIDDEN_PERCENT && (
        <Footnote icon="cloudy-outline">
          {t("imagery.notices.hiddenShare", { share: formatPercent(hiddenPercent) })}
        </Footnote>
      )}
      {imagery.status === "analysing" && (
        <Footnote icon="hourglass-outline">{t("imagery.notices.backfilling")}</Footnote>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t("imagery.notices.attribution", { year: observation.date.slice(0, 4) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: spacing.xs },
});
