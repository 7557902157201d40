import { useWindowDimensions } from "react-native";

import { AppText } from "../../../shared/components/AppText";

// The width of a tabular digit of the body style.
const CHARACTER_WIDTH = 10;
// The gutters, the card's padding, the icon tile and the chevron.
const HORIZONTAL_INSETS = 152;

/** The formatted amount that ends a `ListItem`. Large text enlarges it only as far as it fits. */
export function ListItemAmount({ text }: { text: string }) {
  const { width } = useWindowDimensions();
  const fittingScale = (width - HORIZONTAL_INSETS) / (text.length * CHARACTER_WIDTH);
  return (
    <AppText
      weight="semibold"
      isTabular
      maxFontSizeMultiplier={Math.min(2, Math.max(1, fittingScale))}
    >
      {text}
    </AppText>
  );
}
