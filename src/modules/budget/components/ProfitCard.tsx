import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_ENTRY_DATE, MIN_ENTRY_DATE } from "../../../domain/budget/budgetRecords";
import type { Period } from "../../../domain/budget/periods";
import { selectPeriodOfDate, shiftSelectedPeriod } from "../../../domain/budget/periodStore";
import type { Totals } from "../../../domain/budget/totals";
import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { BalanceStatistics } from "../../../shared/components/BalanceStatistics";
import { Icon } from "../../../shared/components/Icon";
import { IconButton } from "../../../shared/components/IconButton";
import { Touchable } from "../../../shared/components/Touchable";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { usePeriodName } from "../usePeriodName";

/** The period's totals, with the controls that change the period. */
export function ProfitCard({ period, totals }: { period: Period; totals: Totals }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { DatePicker } = getDeviceAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(totals.profit < 0 ? "budget.period.loss" : "budget.period.profit", {
    period: usePeriodName(period),
  });

  return (
    <BalanceCard variant="hero" style={styles.card}>
      <View style={styles.periodRow}>
        <Touchable
          accessibilityHint={t("budget.period.goToDate")}
          onPress={() => setIsPickerOpen(true)}
          style={styles.periodButton}
        >
          <AppText color="onHeroSecondary" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={16} color="onHeroSecondary" />
        </Touchable>
        <IconButton
          variant="hero"
          icon="chevron-back"
          label={t("budget.period.previous")}
          onPress={() => shiftSelectedPeriod(-1)}
        />
        <IconButton
          variant="hero"
          icon="chevron-forward"
          label={t("budget.period.next")}
          onPress={() => shiftSelectedPeriod(1)}
        />
      </View>
      <AmountText text={formatAmount(totals.profit)} color="onHero" />
      <BalanceStatistics
        statistics={[
          {
            label: t("budget.income"),
            value: formatAmount(totals.income),
            leading: <Icon name="add-circle" size={16} color="onHeroSecondary" />,
          },
          {
            label: t("budget.expense"),
            value: formatAmount(totals.expense),
            leading: <Icon name="remove-circle" size={16} color="accent" />,
          },
        ]}
      />
      {isPickerOpen && (
        <DatePicker
          title={t("budget.period.goToDate")}
          value={period.start}
          minDate={MIN_ENTRY_DATE}
          maxDate={MAX_ENTRY_DATE}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            selectPeriodOfDate(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </BalanceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  periodRow: { flexDirection: "row", gap: spacing.sm, marginRight: -spacing.sm },
  periodButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
