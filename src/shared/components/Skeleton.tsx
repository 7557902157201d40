import { useEffect } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "../styles/ThemeProvider";
import { durations, radii, sizes, spacing } from "../styles/tokens";
import { ListGroup } from "./ListGroup";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = "100%", height = 14, radius = radii.tile }: SkeletonProps) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.surfaceMuted, colors.border]),
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durations.shimmer / 2 }), -1, true));
  }, [progress]);

  return <Animated.View style={[{ width, height, borderRadius: radius }, pulseStyle]} />;
}

interface ListSkeletonProps {
  rowCount?: number;
  /** For rows whose picture or figure is at the end. */
  hasTrailingTile?: boolean;
}

/** The placeholder of a `ListGroup` of `ListItem`s. */
export function ListSkeleton({ rowCount = 3, hasTrailingTile }: ListSkeletonProps) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, hasTrailingTile && styles.reversed]}>
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
          <View style={styles.lines}>
            <Skeleton width="75%" />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  reversed: { flexDirection: "row-reverse" },
  lines: { flex: 1, gap: spacing.sm },
});
