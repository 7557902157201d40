import { useEffect } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../styles/ThemeProvider";
import { radii, shadows, spacing } from "../styles/tokens";
import { hideToast, useToastStore } from "../utils/toast";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TOAST_DURATION_MS = 4000;
// Clears the tab bar or a footer button.
const BOTTOM_OFFSET = 80;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useToastStore((state) => state.message);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <KeyboardStickyView
      pointerEvents="none"
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Icon
        name={message.kind === "success" ? "checkmark-circle" : "alert-circle"}
        color="background"
      />
      <AppText color="background" style={styles.text}>
        {message.text}
      </AppText>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
