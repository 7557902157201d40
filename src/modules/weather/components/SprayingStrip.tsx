import { memo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import type { AdvisoryHour } from "../../../domain/weather/advisory";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate, type CalendarDate } from "../../../shared/utils/dates";
import { playHaptic } from "../../../shared/utils/haptics";
import { useDayFormatters } from "../useWeatherFormatters";
import { SprayingHourCell } from "./SprayingHourCell";

const CELL_WIDTH = 56;
const CELL_GAP = spacing.xs;

interface SprayingStripProps {
  hours: AdvisoryHour[];
  today: CalendarDate;
  /** Receives the index of the first visible hour. */
  onScrollToIndex: (index: number) => void;
  onSelectHour: (hour: AdvisoryHour) => void;
}

// Memoized, because its parent renders again for each hour that scrolls past.
export const SprayingStrip = memo(function SprayingStrip({
  hours,
  today,
  onScrollToIndex,
  onSelectHour,
}: SprayingStripProps) {
  const { formatDay } = useDayFormatters(today);
  const cellWidth = CELL_WIDTH * Math.max(1, useWindowDimensions().fontScale);

  function selectHour(hour: AdvisoryHour) {
    playHaptic("selection");
    onSelectHour(hour);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onScrollToIndex(
          Math.max(0, Math.round(nativeEvent.contentOffset.x / (cellWidth + CELL_GAP))),
        )
      }
      style={styles.strip}
      contentContainerStyle={styles.cells}
    >
      {hours.map((hour) => (
        <SprayingHourCell
          key={hour.at}
          hour={hour}
          dayName={formatDay(getIstanbulDate(hour.at))}
          width={cellWidth}
          onPress={() => selectHour(hour)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cells: { gap: CELL_GAP, paddingHorizontal: spacing.lg },
});
