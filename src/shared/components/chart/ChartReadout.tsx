import { Circle, Line, Rect, Text } from "react-native-svg";

import { useTheme } from "../../styles/ThemeProvider";
import { fontFamilies, typography } from "../../styles/tokens";
import type { ChartLayout } from "./computeChartLayout";

// At the default font scale.
const LABEL_HEIGHT = 30;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_PADDING = 20;

interface ChartReadoutProps {
  label?: string;
  x: number;
  /** The y coordinate of each series that has a value on the selected date. */
  valueYs: number[];
  layout: ChartLayout;
  chartWidth: number;
}

interface ReadoutLabelProps {
  text: string;
  x: number;
  chartWidth: number;
  fontScale: number;
}

function ReadoutLabel({ text, x, chartWidth, fontScale }: ReadoutLabelProps) {
  const { colors } = useTheme();
  const labelWidth = text.length * LABEL_CHARACTER_WIDTH * fontScale + LABEL_PADDING;
  const labelX = Math.max(0, Math.min(x - labelWidth / 2, chartWidth - labelWidth));
  return (
    <>
      <Rect
        x={labelX}
        width={labelWidth}
        height={LABEL_HEIGHT * fontScale}
        rx={12}
        fill={colors.text}
      />
      <Text
        x={labelX + labelWidth / 2}
        y={20 * fontScale}
        textAnchor="middle"
        fontFamily={fontFamilies.semibold}
        fontSize={typography.label.fontSize * fontScale}
        fill={colors.background}
      >
        {text}
      </Text>
    </>
  );
}

/** The cursor and label of the selected date. */
export function ChartReadout({ label, x, valueYs, layout, chartWidth }: ChartReadoutProps) {
  const { plot, fontScale } = layout;
  const { colors } = useTheme();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={label ? LABEL_HEIGHT * fontScale : Math.min(...valueYs)}
        y2={plot.bottom}
        stroke={colors.primary}
        strokeDasharray="3 4"
      />
      {valueYs.map((y, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6}
          fill={colors.accent}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      ))}
      {label ? (
        <ReadoutLabel text={label} x={x} chartWidth={chartWidth} fontScale={fontScale} />
      ) : null}
    </>
  );
}
