import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Observation } from "../../../domain/imagery/observations";
import { AppText } from "../../../shared/components/AppText";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { playHaptic } from "../../../shared/utils/haptics";

const ITEM_WIDTH = 66;
const ITEM_MARGIN = 3.5;
const LIST_PADDING = spacing.lg - ITEM_MARGIN;
const MAX_FONT_SCALE = 1.6;

interface DateStripProps {
  /** Oldest first. */
  observations: Observation[];
  selectedDate: CalendarDate;
  formatValue: (observation: Observation) => string;
  onSelectDate: (date: CalendarDate) => void;
}

export function DateStrip({
  observations,
  selectedDate,
  formatValue,
  onSelectDate,
}: DateStripProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Observation>>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = ITEM_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const length = width + 2 * ITEM_MARGIN;
  const newestFirst = [...observations].reverse();
  const selectedIndex = newestFirst.findIndex(({ date }) => date === selectedDate);
  const offset = Math.max(0, LIST_PADDING + (selectedIndex + 0.5) * length - windowWidth / 2);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  function selectDate(date: CalendarDate) {
    playHaptic("selection");
    onSelectDate(date);
  }

  function renderItem({ item }: { item: Observation }) {
    const isSelected = item.date === selectedDate;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDate(item.date)}: ${formatValue(item)}`}
        onPress={() => selectDate(item.date)}
        style={[styles.item, isSelected && styles.selectedItem, { width }]}
      >
        <AppText
          variant="label"
          color={isSelected ? "onPrimary" : "textSecondary"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(item.date, "short")}
        </AppText>
        <AppText
          variant="label"
          weight="bold"
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular
        >
          {formatValue(item)}
        </AppText>
      </Touchable>
    );
  }

  // Inverted, which FlashList is not: it opens at the newest date and stays while older ones arrive.
  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      aria-label={t("imagery.imageDates")}
      horizontal
      inverted
      showsHorizontalScrollIndicator={false}
      data={newestFirst}
      keyExtractor={({ date }) => date}
      getItemLayout={(_, index) => ({ index, length, offset: LIST_PADDING + index * length })}
      renderItem={renderItem}
      initialNumToRender={Math.ceil(windowWidth / length)}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.items}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  items: { paddingHorizontal: LIST_PADDING },
  item: {
    minHeight: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: ITEM_MARGIN,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedItem: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
