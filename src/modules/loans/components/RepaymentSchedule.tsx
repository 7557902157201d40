import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Quote } from "../../../domain/loans/useQuotes";
import { AppText } from "../../../shared/components/AppText";
import { ListGroup } from "../../../shared/components/ListGroup";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import type { Formatters } from "../../../shared/i18n/formatters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";

const INSTALMENT_PARTS = ["principal", "interest", "bsmv"] as const;

interface RepaymentScheduleProps {
  schedule: Quote["schedule"];
  formatAmount: Formatters["formatAmount"];
  /** Marks the instalment that is due on this date. */
  nextDueDate?: CalendarDate;
}

export function RepaymentSchedule({ schedule, formatAmount, nextDueDate }: RepaymentScheduleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <SectionHeader title={t("loans.cost.schedule")} />
      <ListGroup>
        {schedule.map((instalment, index) => {
          const isNext = instalment.dueDate === nextDueDate;
          return (
            <View key={instalment.dueDate} accessible style={styles.row}>
              <View style={[styles.number, isNext && styles.nextNumber]}>
                <AppText variant="label" weight="bold" color={isNext ? "onPrimary" : "text"}>
                  {index + 1}
                </AppText>
              </View>
              <View style={styles.body}>
                {isNext && (
                  <AppText variant="label" weight="semibold" color="primary">
                    {t("loans.cost.nextInstalment")}
                  </AppText>
                )}
                <View style={[styles.line, styles.summary]}>
                  <AppText weight="semibold">{formatDate(instalment.dueDate, "medium")}</AppText>
                  <AppText weight="semibold" isTabular>
                    {formatAmount(instalment.amount)}
                  </AppText>
                </View>
                <View style={styles.line}>
                  {INSTALMENT_PARTS.map((part) => (
                    <AppText key={part} variant="label" color="textSecondary">
                      {t(`loans.cost.${part}`)} {formatAmount(instalment[part])}
                    </AppText>
                  ))}
                </View>
              </View>
            </View>
          );
        })}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  number: {
    minWidth: spacing.xxxl,
    minHeight: spacing.xxxl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  nextNumber: { backgroundColor: colors.primary },
  body: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  summary: { justifyContent: "space-between" },
}));
