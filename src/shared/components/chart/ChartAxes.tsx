import { G, Line, Text } from "react-native-svg";

import { useTheme } from "../../styles/ThemeProvider";
import { typography } from "../../styles/tokens";
import type { CalendarDate } from "../../utils/dates";
import type { ChartLayout } from "./computeChartLayout";

interface ChartAxesProps {
  layout: ChartLayout;
  width: number;
  formatDate: (date: CalendarDate) => string;
}

export function ChartAxes({ layout, width, formatDate }: ChartAxesProps) {
  const { colors } = useTheme();
  const { plot, fontScale, valueTicks, dateTicks, getX, getY } = layout;
  const { fontFamily, fontSize } = typography.caption;
  const labelProps = { fontFamily, fontSize: fontSize * fontScale, fill: colors.textSecondary };

  return (
    <>
      {valueTicks.map(({ value, label }) => (
        <G key={value}>
          <Line x1={0} x2={plot.right} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
          <Text x={width} y={getY(value) + 4 * fontScale} textAnchor="end" {...labelProps}>
            {label}
          </Text>
        </G>
      ))}
      {dateTicks.map((date) => {
        const isAtLeftEdge = getX(date) === plot.left;
        return (
          <Text
            key={date}
            x={isAtLeftEdge ? 0 : getX(date)}
            y={plot.bottom + 22 * fontScale}
            textAnchor={isAtLeftEdge ? "start" : "middle"}
            {...labelProps}
          >
            {formatDate(date)}
          </Text>
        );
      })}
    </>
  );
}
