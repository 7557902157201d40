import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../../domain/markets/useFormatPrice";
import type { PriceItem } from "../../../domain/markets/usePrices";
import { AppText } from "../../../shared/components/AppText";
import { spacing } from "../../../shared/styles/tokens";

function selectVariant(characterCount: number) {
  if (characterCount <= 7) return "display";
  return characterCount <= 12 ? "title1" : "title2";
}

/** A prominent price with its unit. A long price gets a smaller style, so it stays on one line. */
export function UnitPrice({ item, isOnHero }: { item: PriceItem; isOnHero?: boolean }) {
  const text = useFormatPrice()(item.price);
  return (
    <View style={styles.line}>
      <AppText
        variant={selectVariant(text.length)}
        color={isOnHero ? "onHero" : "text"}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </AppText>
      <AppText color={isOnHero ? "onHeroSecondary" : "textSecondary"} maxFontSizeMultiplier={1.4}>
        / {item.unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
});
