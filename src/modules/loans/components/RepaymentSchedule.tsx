import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Quote } from "../../../domain/loans/useQuotes";
import { AppText } from "../../../shared/components/AppText";
import { ListGroup } from "../../../shared/components/ListGroup";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import type { Formatters } from "../../../shared/i18n/formatters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";

const INSTALMENT_PARTS = ["principal", "interest", "bsmv"] as const;
const MIN_WIDTH_FOR_COLUMNS = 280;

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
  const hasColumns = useScaledWindowSize().width >= MIN_WIDTH_FOR_COLUMNS;
  return (
    <>
      <SectionHeader title={t("loans.cost.schedule")} />
      <ListGroup>
        {schedule.map((instalment, index) => {
          const isNext = instalment.dueDate === nextDueDate;
          return (
            <View key={instalment.dueDate} accessible style={styles.row}>
              <View style={styles.line}>
                <View style={[styles.number, isNext && styles.nextNumber]}>
                  <AppText variant="caption" weight="bold" color={isNext ? "onPrimary" : "text"}>
                    {index + 1}
                  </AppText>
                </View>
                <AppText weight="semibold">{formatDate(instalment.dueDate, "medium")}</AppText>
                <AppText weight="semibold" align="right" isTabular style={styles.amount}>
                  {formatAmount(instalment.amount)}
                </AppText>
              </View>
              {isNext && (
                <AppText variant="label" weight="semibold" color="primary">
                  {t("loans.cost.nextInstalment")}
                </AppText>
              )}
              <View style={hasColumns && styles.line}>
                {INSTALMENT_PARTS.map((part) => (
                  <View
                    key={part}
                    style={hasColumns ? styles[part] : [styles.line, styles.stackedPart]}
                  >
                    <AppText variant="caption" color="textSecondary">
                      {t(`loans.cost.${part}`)}
                    </AppText>
                    <AppText variant="label">{formatAmount(instalment[part])}</AppText>
                  </View>
                ))}
              </View>
            </View>
          );
        })}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  number: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  nextNumber: { backgroundColor: colors.primary },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  amount: { flexGrow: 1 },
  stackedPart: { justifyContent: "space-between" },
  // The minimum widths align the columns from row to row. Wider amounts wrap.
  principal: { minWidth: "38%" },
  interest: { minWidth: "30%" },
  bsmv: { flexGrow: 1, alignItems: "flex-end" },
}));
