import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

import { useTheme } from "../styles/ThemeProvider";

/** Sets the status bar's text colour while its screen is focused. */
export function FocusedStatusBar({ isOnDarkBackground }: { isOnDarkBackground?: boolean }) {
  const isFocused = useIsFocused();
  const { isDark } = useTheme();
  return isFocused ? <StatusBar style={isOnDarkBackground || isDark ? "light" : "dark"} /> : null;
}
