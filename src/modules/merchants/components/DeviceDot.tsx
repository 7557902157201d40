import Svg, { Circle } from "react-native-svg";

import { useTheme } from "../../../shared/styles/ThemeProvider";

export const DEVICE_DOT_SIZE = 54;

export function DeviceDot() {
  const { colors } = useTheme();
  const radius = DEVICE_DOT_SIZE / 2;
  const circleProps = { cx: radius, cy: radius, fill: colors.series3 };
  return (
    <Svg width={DEVICE_DOT_SIZE} height={DEVICE_DOT_SIZE}>
      <Circle {...circleProps} r={radius} opacity={0.2} />
      <Circle {...circleProps} r={9} stroke={colors.onHero} strokeWidth={3} />
    </Svg>
  );
}
