import { G, Path } from "react-native-svg";

import { useTheme } from "../../../shared/styles/ThemeProvider";

const LIGHT_COLORS = ["#2C5A3C", "#8A7F4E", "#3F6B42", "#75603F", "#587843"];
const DARK_COLORS = ["#1B3A29", "#4A472D", "#25452D", "#403625", "#334C2D"];
const EXTENT = 220;
const ROW_HEIGHT = 34;
const PARCEL_WIDTHS = [38, 16, 52, 24, 12, 44, 28];

/** Returns one path for each colour, so that the whole patchwork is five native views. */
function buildParcelPaths(): string[] {
  const paths = LIGHT_COLORS.map(() => "");
  let parcelCount = 0;
  for (let top = -EXTENT; top < EXTENT; top += ROW_HEIGHT) {
    let left = -EXTENT;
    while (left < EXTENT) {
      const width = PARCEL_WIDTHS[parcelCount % PARCEL_WIDTHS.length] ?? ROW_HEIGHT;
      paths[parcelCount % paths.length] += `M${left} ${top}h${width}v${ROW_HEIGHT}h${-width}z`;
      left += width;
      parcelCount += 1;
    }
    parcelCount += 2;
  }
  return paths;
}

const PARCEL_PATHS = buildParcelPaths();

interface FarmlandBackgroundProps {
  width: number;
  height: number;
  rotation: number;
}

/** A decorative patchwork of parcels that fills an `Svg`. */
export function FarmlandBackground({ width, height, rotation }: FarmlandBackgroundProps) {
  const { isDark } = useTheme();
  return (
    <G
      transform={`translate(${width / 2} ${height / 2}) rotate(${rotation}) scale(${height / 100})`}
      stroke="#E6D9B4"
      strokeOpacity={isDark ? 0.08 : 0.22}
      strokeWidth={0.7}
    >
      {(isDark ? DARK_COLORS : LIGHT_COLORS).map((color, index) => (
        <Path key={color} d={PARCEL_PATHS[index]} fill={color} />
      ))}
    </G>
  );
}
