import { StyleSheet, View } from "react-native";

import { Icon } from "../../../shared/components/Icon";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import type { Formatters } from "../../../shared/i18n/formatters";
import type { ColorName } from "../../../shared/styles/colors";
import { spacing } from "../../../shared/styles/tokens";

interface AmountBreakdownProps {
  /** Each `value` is integer kuruş. */
  parts: { label: string; value: number; color: ColorName }[];
  total: { label: string; value: number };
  formatAmount: Formatters["formatAmount"];
}

/** A bar of the parts of an amount, above one row for each part and one for the total. */
export function AmountBreakdown({ parts, total, formatAmount }: AmountBreakdownProps) {
  return (
    <ListGroup>
      {parts.map(({ label, value, color }, index) => (
        <View key={color} style={index === 0 && styles.firstRow}>
          {index === 0 && <ProgressBar segments={parts} />}
          <KeyValueRow
            leading={<Icon name="square" size={14} color={color} />}
            label={label}
            value={formatAmount(value)}
          />
        </View>
      ))}
      <KeyValueRow isEmphasized label={total.label} value={formatAmount(total.value)} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  firstRow: { gap: spacing.sm, paddingTop: spacing.lg },
});
