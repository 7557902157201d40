import { useWindowDimensions } from "react-native";

import { AppText, type AppTextProps } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";

/** The mean advance of a character of body text. */
export const CHARACTER_WIDTH = 10.5;
// The screen's gutters, the card's padding and a leading icon tile.
const RESERVED_WIDTH = 124;
const MAX_FONT_SCALE = 2;

interface RowAmountProps extends AppTextProps {
  /** Integer kuruş. By default a negative amount is red. */
  amount: number;
  /** False omits the plus sign. */
  isSigned?: boolean;
}

/** An amount in a row of a card. Large text enlarges it only as far as it fits one line. */
export function RowAmount({ amount, isSigned = true, ...textProps }: RowAmountProps) {
  const text = useFormatters().formatAmount(amount, { isSigned });
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const fittingScale = availableWidth / (text.length * CHARACTER_WIDTH);
  return (
    <AppText
      isTabular
      weight="semibold"
      color={amount < 0 ? "danger" : "text"}
      maxFontSizeMultiplier={Math.max(1, Math.min(MAX_FONT_SCALE, fittingScale))}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
