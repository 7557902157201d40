import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../../../shared/styles/tokens";

/** Puts two texts at opposite ends of a line, or on two lines when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
