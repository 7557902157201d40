import { Text, type TextProps } from "react-native";

import type { ColorName } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { fontFamilies, typography } from "../styles/tokens";

// Large styles scale less, so that a heading still fits a line at the 200% system setting.
const LARGE_FONT_SIZE = 22;
const MAX_LARGE_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Gives all digits one width, for figures in columns and countdowns. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  weight,
  color = "text",
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
