import { LinearGradient } from "expo-linear-gradient";
import { View, type DimensionValue } from "react-native";

import { createThemedStyles, useTheme } from "../../../shared/styles/ThemeProvider";
import { radii } from "../../../shared/styles/tokens";

const BAR_HEIGHT = 6;
const DOT_SIZE = 12;

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

interface TemperatureBarProps {
  /** The range of the whole track, which all days share. */
  scale: TemperatureRange;
  minC: number | null;
  maxC: number | null;
  currentC: number | null;
}

export function TemperatureBar({ scale, minC, maxC, currentC }: TemperatureBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  function toPercent(degrees: number): DimensionValue {
    const ratio = degrees / Math.max(1, scale.maxC - scale.minC);
    return `${Math.min(1, Math.max(0, ratio)) * 100}%`;
  }

  return (
    <View style={styles.track}>
      {minC !== null && maxC !== null && (
        <LinearGradient
          colors={[colors.primary, colors.accent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[
            styles.range,
            { left: toPercent(minC - scale.minC), width: toPercent(maxC - minC) },
          ]}
        />
      )}
      {currentC !== null && (
        <View style={[styles.dot, { left: toPercent(currentC - scale.minC) }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  range: {
    position: "absolute",
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.full,
  },
  dot: {
    position: "absolute",
    top: (BAR_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
