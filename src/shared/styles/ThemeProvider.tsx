import { createContext, useContext, type PropsWithChildren } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "./colors";

export type ThemeSetting = "system" | "light" | "dark";

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const ActiveThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ setting, children }: PropsWithChildren<{ setting: ThemeSetting }>) {
  const deviceScheme = useColorScheme();
  const scheme = setting === "system" ? deviceScheme : setting;
  return (
    <ActiveThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ActiveThemeContext>
  );
}

export function useTheme(): { colors: Colors; isDark: boolean } {
  return useContext(ActiveThemeContext);
}

/** Builds a light and a dark style sheet once, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
