import { useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { fadeInAnimation } from "../styles/motion";
import { createThemedStyles } from "../styles/ThemeProvider";
import { radii, sizes, spacing } from "../styles/tokens";
import { playHaptic } from "../utils/haptics";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ScrollableTabsProps<Value extends string> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ScrollableTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: ScrollableTabsProps<Value>) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = tabCenters[value] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedCenter - width / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  function recordCenter(tabValue: Value, layout: LayoutRectangle) {
    setTabCenters((centers) => ({ ...centers, [tabValue]: layout.x + layout.width / 2 }));
  }

  function selectTab(tabValue: Value) {
    playHaptic("selection");
    onChange(tabValue);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={(event) => recordCenter(tab.value, event.nativeEvent.layout)}
              onPress={() => selectTab(tab.value)}
              style={styles.tab}
            >
              <AppText
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "primary" : "textSecondary"}
                maxFontSizeMultiplier={1.4}
              >
                {tab.label}
              </AppText>
              {isSelected && <Animated.View style={[styles.indicator, fadeInAnimation]} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  tabs: { paddingHorizontal: spacing.sm },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
  },
  indicator: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
