import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../styles/ThemeProvider";
import { radii, shadows, spacing } from "../styles/tokens";
import { Rings } from "./Rings";

interface BalanceCardProps {
  /** `accent` is gold and means available credit. Text on it is `onAccent`; on `hero`, `onHero`. */
  variant: "hero" | "accent";
  style?: StyleProp<ViewStyle>;
}

export function BalanceCard({ variant, style, children }: PropsWithChildren<BalanceCardProps>) {
  const { colors } = useTheme();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={[colors[`${variant}Start`], colors[`${variant}End`]]}
        style={[styles.card, style]}
      >
        <Rings opacity={variant === "accent" ? 0.22 : 0.06} />
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.balanceCard, boxShadow: shadows.balanceCard },
  card: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.balanceCard,
    overflow: "hidden",
  },
});
