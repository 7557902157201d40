import { useId } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { ClipPath, Defs, G, Image, Path, Polygon } from "react-native-svg";

import { useTheme } from "../../../shared/styles/ThemeProvider";
import { radii } from "../../../shared/styles/tokens";
import type { Bounds, Coordinate } from "../../../shared/utils/geometry";
import { FarmlandBackground } from "./FarmlandBackground";
import { projectBoundary } from "./projectBoundary";

// Furrows on a colour outside the vegetation ramp: without imagery, no health value is implied.
const GROUND_COLOR = "#86B08A";
const FURROW_COLOR = "#9DC29E";
const FURROW_PATH = Array.from({ length: 31 }, (_, index) => `M-120 ${(index - 15) * 7}h240`).join(
  "",
);
const SHADOW_COLOR = "#0B141040";

interface FieldThumbnailProps {
  field: { polygon: Coordinate[] };
  size: number;
  /** The default is `size`, for a square. */
  width?: number;
  /** The vegetation image to draw inside the boundary. */
  overlay?: { uri: string; bounds: Bounds } | null;
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture of a field's boundary. */
export function FieldThumbnail({ field, size, width = size, overlay, style }: FieldThumbnailProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const { points, rotation, projectCoordinate } = projectBoundary(field.polygon, width, size);
  const strokeWidth = 1 + size / 120;
  const patternTransform = `translate(${width / 2} ${size / 2}) rotate(${rotation}) scale(${size / 100})`;

  function projectFrame({ north, west, south, east }: Bounds) {
    const { x, y } = projectCoordinate({ lat: north, lng: west });
    const bottomRight = projectCoordinate({ lat: south, lng: east });
    return { x, y, width: bottomRight.x - x, height: bottomRight.y - y };
  }

  return (
    <View aria-hidden style={[styles.frame, { width, height: size }, style]}>
      <Svg width={width} height={size} strokeLinejoin="round">
        <Defs>
          <ClipPath id={clipId}>
            <Polygon points={points} />
          </ClipPath>
        </Defs>
        <FarmlandBackground transform={patternTransform} />
        <Polygon points={points} fill="none" stroke={SHADOW_COLOR} strokeWidth={strokeWidth * 3} />
        <Polygon points={points} fill={GROUND_COLOR} />
        <G clipPath={`url(#${clipId})`}>
          {overlay ? (
            <Image
              href={{ uri: overlay.uri }}
              preserveAspectRatio="none"
              {...projectFrame(overlay.bounds)}
            />
          ) : (
            <Path
              d={FURROW_PATH}
              transform={patternTransform}
              stroke={FURROW_COLOR}
              strokeWidth={2.5}
            />
          )}
        </G>
        <Polygon points={points} fill="none" stroke={colors.onHero} strokeWidth={strokeWidth} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.tile, overflow: "hidden" },
});
