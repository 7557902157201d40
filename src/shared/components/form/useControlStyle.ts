import type { StyleProp, ViewStyle } from "react-native";

import { createThemedStyles } from "../../styles/ThemeProvider";
import { radii, sizes, spacing } from "../../styles/tokens";

/** Returns the bordered box that all form controls share. */
export function useControlStyle(state: {
  isFocused: boolean;
  hasError: boolean;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.control, state.isFocused && styles.focused, state.hasError && styles.invalid];
}

// The thicker border takes its width from the padding, so the content does not move.
const THICK_BORDER = { borderWidth: 2, paddingHorizontal: spacing.lg - 1, paddingVertical: 0 };

const useStyles = createThemedStyles((colors) => ({
  control: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { ...THICK_BORDER, borderColor: colors.primary },
  invalid: { ...THICK_BORDER, borderColor: colors.danger },
}));
