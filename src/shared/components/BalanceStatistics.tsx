import type { ReactNode } from "react";
import { View } from "react-native";

import { useScaledWindowSize } from "../hooks/useScaledWindowSize";
import { createThemedStyles } from "../styles/ThemeProvider";
import { spacing } from "../styles/tokens";
import { AmountText } from "./AmountText";
import { AppText } from "./AppText";

const MIN_TWO_COLUMN_WIDTH = 260;

interface Statistic {
  label: string;
  value: string;
  leading?: ReactNode;
}

/** The divided figures at the bottom of a hero `BalanceCard`. */
export function BalanceStatistics({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles();
  const hasColumns = useScaledWindowSize().width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={[styles.statistics, hasColumns && styles.row]}>
      {statistics.map(({ label, value, leading }, index) => (
        <View
          key={label}
          accessible
          style={hasColumns && [styles.column, index > 0 && styles.divided]}
        >
          <View style={styles.labelRow}>
            {leading}
            <AppText variant="label" color="onHeroSecondary" style={styles.label}>
              {label}
            </AppText>
          </View>
          <AmountText text={value} variant="title3" color="onHero" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statistics: {
    gap: spacing.md,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.heroBorder,
  },
  row: { flexDirection: "row" },
  column: { flex: 1, justifyContent: "space-between" },
  divided: { paddingLeft: spacing.lg, borderLeftWidth: 1, borderColor: colors.heroBorder },
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flexShrink: 1 },
}));
