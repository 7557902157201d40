import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import type { AdvisoryHour } from "../../../domain/weather/advisory";
import { spacing } from "../../../shared/styles/tokens";

// At the default font scale.
const CELL_WIDTH = 56;
const CELL_GAP = spacing.xs;

interface HourlyStripProps {
  hours: AdvisoryHour[];
  renderHour: (hour: AdvisoryHour) => ReactElement;
  /** Receives the index of the first visible hour. */
  onScrollToIndex?: (index: number) => void;
}

/** A row of hours from edge to edge of a card. At first it renders only the visible ones. */
export function HourlyStrip({ hours, renderHour, onScrollToIndex }: HourlyStripProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const length = CELL_WIDTH * Math.max(1, fontScale) + CELL_GAP;

  return (
    <FlatList
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={hours}
      keyExtractor={({ at }) => at}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: length }]}>{renderHour(item)}</View>
      )}
      getItemLayout={(_, index) => ({ index, length, offset: spacing.lg + index * length })}
      initialNumToRender={Math.ceil(windowWidth / length)}
      windowSize={5}
      onScroll={({ nativeEvent }) =>
        onScrollToIndex?.(Math.max(0, Math.round(nativeEvent.contentOffset.x / length)))
      }
      style={styles.strip}
      contentContainerStyle={styles.cells}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cells: { paddingLeft: spacing.lg, paddingRight: spacing.lg - CELL_GAP },
  cell: { paddingRight: CELL_GAP },
});
