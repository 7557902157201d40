import { View } from "react-native";
import Animated from "react-native-reanimated";

import type { ColorName } from "../styles/colors";
import { controlTransition } from "../styles/motion";
import { createThemedStyles, useTheme } from "../styles/ThemeProvider";
import { radii, sizes, spacing } from "../styles/tokens";
import { playHaptic } from "../utils/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  /** `iconColor` applies to the selected option in the light theme. */
  options: { value: Value; label: string; icon?: IconName; iconColor?: ColorName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const selectedColor: ColorName = isDark ? "onPrimary" : "text";

  function selectOption(selectedValue: Value) {
    playHaptic("selection");
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : "textSecondary";
        const iconColor = isSelected && !isDark ? (option.iconColor ?? color) : color;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={styles.target}
          >
            <Animated.View
              style={[
                styles.segment,
                controlTransition,
                isSelected && (isDark ? styles.selectedDark : styles.selectedLight),
              ]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={iconColor} />}
              <AppText
                weight={isSelected ? "semibold" : "medium"}
                color={color}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Animated.View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  // A long label takes width from short ones, instead of overflowing an equal share.
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selectedLight: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  selectedDark: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
