import { useRef } from "react";
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from "react-native";
import Svg from "react-native-svg";

import { useLayoutWidth } from "../../hooks/useLayoutWidth";
import { useFormatters } from "../../i18n/useFormatters";
import type { CalendarDate } from "../../utils/dates";
import { playHaptic } from "../../utils/haptics";
import { ChartAxes } from "./ChartAxes";
import { ChartReadout } from "./ChartReadout";
import { computeChartLayout, type ChartLayoutInput } from "./computeChartLayout";
import { SeriesPath, type PixelPoint } from "./SeriesPath";

const MAX_MARKERS_PER_SERIES = 12;
// SVG text ignores the system's text size. Above this, the labels would leave the plot no room.
const MAX_FONT_SCALE = 1.4;
const MIN_DRAG_DISTANCE = 10;

interface LineChartProps extends Omit<ChartLayoutInput, "width"> {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  /** Formats the label above the cursor. Omit it where the screen shows the selected value. */
  formatValue?: (value: number) => string;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

function Plot({
  formatValue,
  selectedDate,
  onSelectDate,
  ...layoutInput
}: Omit<LineChartProps, "summary"> & { width: number }) {
  const { formatDate } = useFormatters();
  const touchRef = useRef({ startX: 0, isDragging: false });
  const { series, width, height } = layoutInput;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const layout = computeChartLayout(layoutInput, {
    hasReadoutLabel: formatValue !== undefined,
    fontScale,
  });
  const isSingleSeries = series.length === 1;
  const selectedValues = series
    .flatMap((line) => line.points)
    .filter((point) => point.date === selectedDate)
    .map((point) => point.value);

  function selectNearestDate(event: GestureResponderEvent) {
    const date = layout.findNearestDate(event.nativeEvent.locationX);
    if (date === selectedDate) return;
    playHaptic("selection");
    onSelectDate(date);
  }

  function startTouch(event: GestureResponderEvent) {
    touchRef.current = { startX: event.nativeEvent.pageX, isDragging: false };
  }

  // A touch that becomes a vertical scroll must leave the selection as it is.
  function moveTouch(event: GestureResponderEvent) {
    const distance = Math.abs(event.nativeEvent.pageX - touchRef.current.startX);
    if (distance > MIN_DRAG_DISTANCE) touchRef.current.isDragging = true;
    if (touchRef.current.isDragging) selectNearestDate(event);
  }

  return (
    <>
      <Svg width={width} height={height}>
        <ChartAxes layout={layout} width={width} formatDate={(date) => formatDate(date, "short")} />
        {series.map((line, seriesIndex) => {
          const points = line.points.map(({ date, value }): PixelPoint => [
            layout.getX(date),
            layout.getY(value),
          ]);
          const markerStep = Math.ceil(points.length / MAX_MARKERS_PER_SERIES);
          return (
            <SeriesPath
              key={seriesIndex}
              seriesIndex={seriesIndex}
              points={points}
              markerPoints={
                isSingleSeries
                  ? points.slice(-1)
                  : points.filter((_, index) => index % markerStep === 0)
              }
              fillToY={isSingleSeries ? layout.plot.bottom : undefined}
            />
          );
        })}
        {selectedDate !== null && selectedValues.length > 0 && (
          <ChartReadout
            label={
              formatValue &&
              [
                formatDate(selectedDate, "short"),
                ...(isSingleSeries ? selectedValues.map((value) => formatValue(value)) : []),
              ].join(" · ")
            }
            x={layout.getX(selectedDate)}
            valueYs={selectedValues.map(layout.getY)}
            layout={layout}
            chartWidth={width}
          />
        )}
      </Svg>
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTouch}
        onResponderMove={moveTouch}
        onResponderRelease={selectNearestDate}
        onResponderTerminationRequest={() => !touchRef.current.isDragging}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** Lines on a true time axis. Touching or dragging selects the nearest date that has a value. */
export function LineChart({ summary, ...plotProps }: LineChartProps) {
  const { width, onLayout } = useLayoutWidth();
  const hasPoints = plotProps.series.some((line) => line.points.length > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={{ height: plotProps.height }}
    >
      {width > 0 && hasPoints && <Plot {...plotProps} width={width} />}
    </View>
  );
}
