import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";

/** The large title of a bottom tab's screen. `children` is its main action. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title1" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flexGrow: 1, paddingLeft: spacing.xs },
});
