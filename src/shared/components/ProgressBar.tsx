import { StyleSheet, View } from "react-native";

import type { ColorName } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { radii } from "../styles/tokens";

interface ProgressBarProps {
  /** Parts of a whole, sized by `value`. The figures belong in text beside the bar. */
  segments: { value: number; color: ColorName }[];
  height?: number;
}

export function ProgressBar({ segments, height = 12 }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flex: value, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, borderRadius: radii.full, overflow: "hidden" },
});
