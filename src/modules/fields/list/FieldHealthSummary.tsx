import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { isOutdated } from "../../../domain/imagery/observations";
import { useFieldHealth } from "../../../domain/imagery/useFieldHealth";
import { AppText } from "../../../shared/components/AppText";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { HealthBadge } from "../../imagery/components/HealthBadge";
import { useFormatIndex } from "../../imagery/components/useFormatIndex";

/** The latest health index with its badge, or why there is none. */
export function FieldHealthSummary({ field }: { field: Field }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatIndex = useFormatIndex();
  const { status, latest } = useFieldHealth(field);

  if (!latest) {
    if (status === "loading") return <Skeleton width={72} height={28} />;
    if (status === "unknown" || status === "not_synced") return null;
    return status === "analysing" ? (
      <StatusBadge tone="info" icon="mci:satellite-variant" label={t("fields.analysing")} />
    ) : (
      <StatusBadge tone="neutral" icon="cloudy" label={t("fields.noClearImage")} />
    );
  }
  return (
    <>
      <View style={styles.index}>
        <AppText variant="label" color="textSecondary">
          {t("fields.health")}
        </AppText>
        <AppText variant="title2" isTabular>
          {formatIndex(latest.healthIndex)}
        </AppText>
      </View>
      <HealthBadge reading={latest} />
      {isOutdated(latest) && (
        <AppText variant="caption" color="textSecondary">
          {formatDate(latest.date, "medium")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  index: { flexDirection: "row", alignItems: "baseline", gap: 6 },
});
