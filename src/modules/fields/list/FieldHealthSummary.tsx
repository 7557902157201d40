import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { useFieldHealth } from "../../../domain/imagery/useFieldHealth";
import { AppText } from "../../../shared/components/AppText";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate, parseCalendarDate } from "../../../shared/utils/dates";
import { HealthBadge } from "../../imagery/components/HealthBadge";

// An older index is shown with its date, so that it is not taken for today's.
const MAX_RECENT_AGE_DAYS = 15;

/** The latest health index with its badge, or why there is none. */
export function FieldHealthSummary({ field }: { field: Field }) {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatters();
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
  const ageDays = parseCalendarDate(getIstanbulDate()).diff(parseCalendarDate(latest.date), "day");
  return (
    <>
      <View style={styles.index}>
        <AppText variant="label" color="textSecondary">
          {t("fields.health")}
        </AppText>
        <AppText variant="title2" isTabular>
          {formatNumber(latest.healthIndex, { fractionDigits: 2 })}
        </AppText>
      </View>
      <HealthBadge reading={latest} />
      {ageDays > MAX_RECENT_AGE_DAYS && (
        <AppText variant="caption" color="textSecondary">
          {formatDate(latest.date, "medium")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  index: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
});
