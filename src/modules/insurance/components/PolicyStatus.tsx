import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PolicyPhase, PolicyTerm } from "../../../domain/insurance/computePolicyTerm";
import { AppText } from "../../../shared/components/AppText";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { StatusBadge, type StatusBadgeProps } from "../../../shared/components/StatusBadge";
import { spacing } from "../../../shared/styles/tokens";

const PHASE_BADGES: Record<PolicyPhase, Omit<StatusBadgeProps, "label">> = {
  upcoming: { icon: "calendar", tone: "info" },
  active: { icon: "checkmark-circle", tone: "primary" },
  expiring: { icon: "time", tone: "warning" },
  expired: { icon: "hourglass", tone: "neutral" },
  cancelled: { icon: "close-circle", tone: "danger" },
};

export function PolicyStatus({ term }: { term: PolicyTerm }) {
  const { t } = useTranslation();
  const badge = PHASE_BADGES[term.phase];
  return (
    <>
      <View style={styles.row}>
        <StatusBadge {...badge} label={t(`insurance.phases.${term.phase}`)} />
        {term.isInForce && (
          <AppText variant="label" weight="semibold">
            {t("insurance.remainingDays", { count: term.remainingDays })}
          </AppText>
        )}
      </View>
      {term.isInForce && (
        <ProgressBar
          height={8}
          segments={[
            { value: term.elapsedDays, color: term.phase === "expiring" ? "series2" : "primary" },
            { value: term.remainingDays, color: "surfaceMuted" },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
