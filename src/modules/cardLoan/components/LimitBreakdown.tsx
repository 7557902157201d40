import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CardLoan } from "../../../domain/cardLoan/useCardLoan";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { Icon } from "../../../shared/components/Icon";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";

export function LimitBreakdown({ cardLoan }: { cardLoan: CardLoan }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatBalance = useFormatBalance();
  const { totalLimit, usedAmount, availableLimit } = cardLoan;

  function appendShare(label: string, amount: number): string {
    return totalLimit > 0 ? `${label} · ${formatPercent((100 * amount) / totalLimit)}` : label;
  }

  return (
    <ListGroup>
      <View style={styles.firstRow}>
        <ProgressBar
          segments={[
            { value: availableLimit, color: "series1" },
            { value: usedAmount, color: "series2" },
          ]}
        />
        <KeyValueRow
          leading={<Icon name="square" size={14} color="series1" />}
          label={appendShare(t("cardLoan.available"), availableLimit)}
          value={formatBalance(availableLimit)}
        />
      </View>
      <KeyValueRow
        leading={<Icon name="square" size={14} color="series2" />}
        label={appendShare(t("cardLoan.used"), usedAmount)}
        value={formatBalance(usedAmount)}
      />
      <KeyValueRow
        isEmphasized
        label={t("cardLoan.totalLimit")}
        value={formatBalance(totalLimit)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  firstRow: { gap: spacing.sm, paddingTop: spacing.lg },
});
