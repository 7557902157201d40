import { Text, type TextProps } from "react-native";

import type { ColorName } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { fontFamilies, typography } from "../styles/tokens";

// Large styles scale less, so that a heading still fits a line at the 200% system setting.
const MAX_FONT_SCALES: Record<keyof typeof typography, number> = {
  display: 1.4,
  title1: 1.4,
  title2: 1.5,
  title3: 1.75,
  body: 2,
  label: 2,
  caption: 2,
};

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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
