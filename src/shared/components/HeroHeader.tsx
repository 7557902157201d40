import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../styles/ThemeProvider";
import { radii, spacing } from "../styles/tokens";

/** The green header, passed as a `Screen`'s `hero`. The first card covers its last `overlap` points. */
export function HeroHeader({ overlap = 0, children }: PropsWithChildren<{ overlap?: number }>) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      style={[
        styles.header,
        { paddingBottom: overlap, marginBottom: overlap ? -overlap : spacing.sm },
      ]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: "hidden",
  },
});
