import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { isApplicationOpen, type LoanApplication } from "../../../domain/loans/useApplications";
import { AppText } from "../../../shared/components/AppText";
import { Icon, type IconName } from "../../../shared/components/Icon";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ColorName } from "../../../shared/styles/colors";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing, typography } from "../../../shared/styles/tokens";
import { APPLICATION_STATUS_STYLES } from "./applicationStatusStyles";

interface TimelineStep {
  label: string;
  icon: IconName;
  tone: ColorName;
  /** Undefined for a step that has not happened yet. */
  time?: string;
}

const MAX_MARKER_SCALE = 1.75;
const PAST_STEP_STYLE = { icon: "checkmark-circle", tone: "primary" } as const;
const UPCOMING_STEP_STYLE = { icon: "ellipse-outline", tone: "borderStrong" } as const;

export function ApplicationTimeline({ application }: { application: LoanApplication }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const markerSize =
    typography.label.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_MARKER_SCALE);

  const steps = application.timeline.map(({ status, changedAt }): TimelineStep => ({
    ...(status === application.status ? APPLICATION_STATUS_STYLES[status] : PAST_STEP_STYLE),
    label: t(`loans.applications.steps.${status}`),
    time: formatTimestamp(changedAt),
  }));
  if (application.status === "submitted") {
    steps.push({ ...UPCOMING_STEP_STYLE, label: t("loans.applications.upcomingSteps.review") });
  }
  if (isApplicationOpen(application)) {
    steps.push({ ...UPCOMING_STEP_STYLE, label: t("loans.applications.upcomingSteps.decision") });
  }

  return (
    <View>
      {steps.map(({ label, icon, tone, time }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={label} accessible style={styles.step}>
            <View style={styles.marker}>
              <Icon name={icon} size={markerSize} color={tone} />
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, hasNextStep && styles.spacedTexts]}>
              <AppText
                variant="label"
                weight={time ? "semibold" : "medium"}
                color={time ? "text" : "textSecondary"}
              >
                {label}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {time}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: "row", gap: spacing.sm },
  marker: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  spacedTexts: { paddingBottom: spacing.md },
}));
