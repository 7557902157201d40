import { useEffect } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../styles/ThemeProvider";
import { radii, shadows, spacing } from "../styles/tokens";
import { hideToast, useToastStore } from "../utils/toast";
import { AppText } from "./AppText";
import { Crossfade } from "./Crossfade";
import { Icon } from "./Icon";

const TOAST_DURATION_MS = 4000;
// Clears the tab bar.
const MIN_CLEARANCE = 72;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, clearance } = useToastStore();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const bottom = insets.bottom + Math.max(clearance, MIN_CLEARANCE) + spacing.sm;
  return (
    <KeyboardStickyView pointerEvents="none" style={[styles.host, { bottom }]}>
      <Crossfade contentKey={message.text} style={styles.toast}>
        <Icon
          name={message.kind === "success" ? "checkmark-circle" : "alert-circle"}
          color="background"
        />
        <AppText color="background" maxFontSizeMultiplier={1.5} style={styles.text}>
          {message.text}
        </AppText>
      </Crossfade>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg },
  toast: {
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
