import { area, line, symbol } from "d3-shape";
import { useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import type { ColorName } from "../../styles/colors";
import { useTheme } from "../../styles/ThemeProvider";
import { getSeriesStyle } from "./chartSeries";

export type PixelPoint = [x: number, y: number];

interface SeriesPathProps {
  points: PixelPoint[];
  markerPoints: PixelPoint[];
  seriesIndex?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Fills the area between the line and this y coordinate. */
  fillToY?: number;
}

/** One line of a chart, with its markers. */
export function SeriesPath({
  points,
  markerPoints,
  seriesIndex = 0,
  color,
  strokeWidth = 2.5,
  fillToY,
}: SeriesPathProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const style = getSeriesStyle(seriesIndex);
  const stroke = colors[color ?? style.color];
  const markerPath = symbol(style.symbolType, 8 * strokeWidth ** 2)() ?? "";

  return (
    <>
      {fillToY !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={stroke} stopOpacity={0.2} />
              <Stop offset="1" stopColor={stroke} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={area().y0(fillToY)(points) ?? ""} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={line()(points) ?? ""}
        fill="none"
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeDasharray={style.dashArray}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markerPoints.map(([x, y]) => (
        <Path key={x} d={markerPath} transform={`translate(${x} ${y})`} fill={stroke} />
      ))}
    </>
  );
}
