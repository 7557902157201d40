import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "../styles/ThemeProvider";

const RING_RADII = [32, 56, 80, 104, 128, 152];
const SIZE = 160;

/** Decorative furrows around the top right corner of the parent. */
export function Rings({ opacity }: { opacity: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.rings}>
      <Svg width={SIZE} height={SIZE} opacity={opacity}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={SIZE}
            cy={0}
            r={radius}
            fill="none"
            stroke={colors.onHero}
            strokeWidth={12}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
