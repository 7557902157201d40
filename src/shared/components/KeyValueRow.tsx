import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../styles/colors";
import { sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  leading?: ReactNode;
  isEmphasized?: boolean;
  /** For a reference or policy number: it can be copied, and has proportional digits. */
  isIdentifier?: boolean;
}

export function KeyValueRow({
  label,
  value,
  valueColor,
  leading,
  isEmphasized,
  isIdentifier,
}: KeyValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.labelGroup}>
        {leading}
        <AppText
          color={isEmphasized ? "text" : "textSecondary"}
          weight={isEmphasized ? "semibold" : "medium"}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <AppText
        weight="semibold"
        color={valueColor}
        align="right"
        isTabular={!isIdentifier}
        selectable={isIdentifier}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  labelGroup: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
