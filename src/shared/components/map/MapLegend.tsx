import { LinearGradient } from "expo-linear-gradient";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { colorRamps } from "../../styles/colors";
import { createThemedStyles } from "../../styles/ThemeProvider";
import { radii, shadows, spacing } from "../../styles/tokens";
import { AppText } from "../AppText";

interface MapLegendProps {
  /** A ramp of the theme, or the colours of an external layer. */
  ramp: keyof typeof colorRamps | readonly [string, string, ...string[]];
  minLabel: string;
  maxLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function MapLegend({ ramp, minLabel, maxLabel, style }: MapLegendProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.legend, style]}>
      <AppText variant="label" weight="semibold" maxFontSizeMultiplier={1.3}>
        {minLabel}
      </AppText>
      <LinearGradient
        colors={typeof ramp === "string" ? colorRamps[ramp] : ramp}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.ramp}
      />
      <AppText variant="label" weight="semibold" maxFontSizeMultiplier={1.3}>
        {maxLabel}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  ramp: { flexGrow: 1, minWidth: 56, height: 10, borderRadius: radii.full },
}));
