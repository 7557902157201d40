import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../styles/ThemeProvider";
import { spacing } from "../../styles/tokens";
import { FocusedStatusBar } from "../FocusedStatusBar";

const FADE_HEIGHT = spacing.xxxl;

/** Fades a full-screen map into the theme's background, so the status bar stays legible. */
export function StatusBarScrim() {
  const { background } = useTheme().colors;
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  return (
    <>
      <FocusedStatusBar />
      <LinearGradient
        colors={[background, `${background}D9`, `${background}00`]}
        locations={[0, 1 - FADE_HEIGHT / height, 1]}
        style={[styles.scrim, { height }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
