import Svg, { Circle } from "react-native-svg";

import type { MarkerAppearance } from "../../device/map";
import { useTheme } from "../../styles/ThemeProvider";
import { sizes } from "../../styles/tokens";

const DIAMETER = sizes.touchTarget;

function LocationDot() {
  const { colors } = useTheme();
  const radius = DIAMETER / 2;
  const circleProps = { cx: radius, cy: radius, fill: colors.series3 };
  return (
    <Svg width={DIAMETER} height={DIAMETER}>
      <Circle {...circleProps} r={radius} opacity={0.2} />
      <Circle {...circleProps} r={9} stroke={colors.onHero} strokeWidth={3} />
    </Svg>
  );
}

/** Marks the phone's position. */
export const LOCATION_DOT_APPEARANCE: MarkerAppearance = {
  content: <LocationDot />,
  width: DIAMETER,
  height: DIAMETER,
};
