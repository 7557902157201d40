import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatRate } from "../../../domain/loans/formatRate";
import type { Quote } from "../../../domain/loans/useQuotes";
import { Icon } from "../../../shared/components/Icon";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import type { Formatters } from "../../../shared/i18n/formatters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";

interface CostBreakdownProps {
  quote: Quote;
  formatAmount: Formatters["formatAmount"];
}

export function CostBreakdown({ quote, formatAmount }: CostBreakdownProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <ListGroup>
      <View style={styles.firstRow}>
        <ProgressBar
          segments={[
            { value: quote.amount, color: "series1" },
            { value: quote.totalInterest, color: "series2" },
            { value: quote.totalBsmv, color: "series3" },
          ]}
        />
        <KeyValueRow
          leading={<Icon name="square" size={14} color="series1" />}
          label={t("loans.cost.amount")}
          value={formatAmount(quote.amount)}
        />
      </View>
      <KeyValueRow
        leading={<Icon name="square" size={14} color="series2" />}
        label={t("loans.cost.totalInterest", { rate: formatRate(quote.rate, formatters) })}
        value={formatAmount(quote.totalInterest)}
      />
      <KeyValueRow
        leading={<Icon name="square" size={14} color="series3" />}
        label={t("loans.cost.totalBsmv", { rate: formatRate(quote.bsmvRate, formatters) })}
        value={formatAmount(quote.totalBsmv)}
      />
      <KeyValueRow
        isEmphasized
        label={t("loans.cost.totalRepayment")}
        value={formatAmount(quote.totalRepayment)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  firstRow: { gap: spacing.sm, paddingTop: spacing.lg },
});
