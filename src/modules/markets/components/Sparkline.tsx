import { scaleLinear } from "d3-scale";
import Svg from "react-native-svg";

import { SeriesPath, type PixelPoint } from "../../../shared/components/chart/SeriesPath";
import type { ColorName } from "../../../shared/styles/colors";

// Room for the marker on the last point.
const PADDING = 4;

interface SparklineProps {
  /** One entry a day; null for a day without a quote. */
  dailyPrices: (number | null)[];
  width: number;
  height: number;
  color: ColorName;
  strokeWidth?: number;
}

export function Sparkline({
  dailyPrices,
  width,
  height,
  color,
  strokeWidth = 1.5,
}: SparklineProps) {
  const prices = dailyPrices.filter((price) => price !== null);
  const getX = scaleLinear([0, dailyPrices.length - 1], [strokeWidth, width - PADDING]);
  const getY = scaleLinear([Math.min(...prices), Math.max(...prices)], [height - PADDING, PADDING]);
  const points = dailyPrices.flatMap((price, index): PixelPoint[] =>
    price === null ? [] : [[getX(index), getY(price)]],
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      <SeriesPath
        points={points}
        markerPoints={points.slice(-1)}
        color={color}
        strokeWidth={strokeWidth}
        fillToY={height}
      />
    </Svg>
  );
}
