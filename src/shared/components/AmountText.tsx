import { StyleSheet, Text, View } from "react-native";

import { useLayoutWidth } from "../hooks/useLayoutWidth";
import { typography } from "../styles/tokens";
import { AppText, type AppTextProps } from "./AppText";

// The mean advance of Inter Bold's digits and separators, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.6;
const DISPLAY_DECIMALS_SCALE = 0.6;

interface AmountTextProps extends Pick<AppTextProps, "variant" | "color" | "align"> {
  /** A formatted amount. */
  text: string;
}

/** A prominent amount on a line of its own. It shrinks to the available width, never truncates. */
export function AmountText({ text, variant = "display", ...textProps }: AmountTextProps) {
  const { width, onLayout } = useLayoutWidth();
  const decimals = (variant === "display" && /[.,]\d{2}$/.exec(text)?.[0]) || "";
  const whole = text.slice(0, text.length - decimals.length);
  const characterCount = whole.length + decimals.length * DISPLAY_DECIMALS_SCALE;
  const fittingFontSize = width ? width / (characterCount * CHARACTER_WIDTH_RATIO) : Infinity;
  const fontSize = Math.min(typography[variant].fontSize, fittingFontSize);

  return (
    <View onLayout={onLayout} style={styles.line}>
      <AppText
        variant={variant}
        maxFontSizeMultiplier={Math.min(2, fittingFontSize / fontSize)}
        style={{ fontSize }}
        {...textProps}
      >
        {whole}
        {decimals ? (
          <Text style={{ fontSize: fontSize * DISPLAY_DECIMALS_SCALE }}>{decimals}</Text>
        ) : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch" },
});
