import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BoundaryProblem } from "../../../domain/fields/boundaryRules";
import { AppText } from "../../../shared/components/AppText";
import { FieldError } from "../../../shared/components/form/FieldError";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { sizes, spacing, typography } from "../../../shared/styles/tokens";
import { computeAreaHa, type Coordinate } from "../../../shared/utils/geometry";

const BADGES = {
  valid: { icon: "checkmark-circle", tone: "primary" },
  incomplete: { icon: "ellipsis-horizontal-circle", tone: "neutral" },
  invalid: { icon: "alert-circle", tone: "danger" },
} as const;

export function getBoundaryStatus(problem: BoundaryProblem | null): keyof typeof BADGES {
  if (problem === null) return "valid";
  return problem === "too_few_points" ? "incomplete" : "invalid";
}

interface BoundarySummaryProps {
  polygon: Coordinate[];
  problem: BoundaryProblem | null;
  /** Fits beside the button, which leaves more of a short window to the map. */
  isCompact: boolean;
}

/** The live area. A problem takes its line, so the map keeps its size while the farmer draws. */
export function BoundarySummary({ polygon, problem, isCompact }: BoundarySummaryProps) {
  const { t } = useTranslation();
  const { formatHectares, formatDecares } = useFormatters();
  const status = getBoundaryStatus(problem);
  const areaHa = computeAreaHa(polygon);
  const problemMessage = problem && status === "invalid" && (
    <FieldError
      message={clsx(
        t(`fields.boundaryProblems.${problem}`),
        problem === "self_intersecting" && t("fields.fixCrossing"),
      )}
    />
  );

  if (isCompact) {
    return (
      <View aria-live="polite" style={styles.compactSummary}>
        {problemMessage || (
          <>
            <AppText
              variant="title2"
              maxFontSizeMultiplier={1.4}
            >{`${formatHectares(areaHa)} ha`}</AppText>
            <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {problem
                ? t("fields.boundary.incomplete")
                : t("fields.boundary.decares", { decares: formatDecares(areaHa) })}
            </AppText>
          </>
        )}
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.summary}>
      <View style={styles.statusRow}>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t("fields.boundary.cornerCount", { count: polygon.length })}
        </AppText>
        <StatusBadge {...BADGES[status]} label={t(`fields.boundary.${status}`)} />
      </View>
      <View style={styles.result}>
        {problemMessage || (
          <AppText variant="display">
            {formatHectares(areaHa)}
            <AppText variant="title2">{" ha "}</AppText>
            <AppText variant="title3" color="textSecondary">
              {t("fields.boundary.decares", { decares: formatDecares(areaHa) })}
            </AppText>
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs },
  compactSummary: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  result: { minHeight: typography.display.lineHeight, justifyContent: "center" },
});
