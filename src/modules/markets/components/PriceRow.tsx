import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFormatPrice } from "../../../domain/markets/useFormatPrice";
import type { PriceItem } from "../../../domain/markets/usePrices";
import { AppText } from "../../../shared/components/AppText";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { getTrend } from "../getTrend";
import { usePriceLabels } from "../usePriceLabels";
import { PriceChange } from "./PriceChange";
import { PriceLink } from "./PriceLink";
import { PriceName } from "./PriceName";
import { Sparkline } from "./Sparkline";
import { StalePriceMark } from "./StalePriceMark";

const MIN_NAME_WIDTH = 96;
// A nine-digit price with four decimals still fits one line.
const MAX_PRICE_FONT_SCALE = 1.6;
const NARROW_WINDOW_WIDTH = 360;

interface PriceRowProps {
  item: PriceItem;
  isFavorite: boolean;
  /** A third line, for the source or category where the list mixes several. */
  caption?: string;
}

export function PriceRow({ item, isFavorite, caption }: PriceRowProps) {
  const formatPrice = useFormatPrice();
  const { width, fontScale } = useWindowDimensions();
  const { accessibilityLabel, isStale, shortUpdateTime } = usePriceLabels(item, isFavorite);

  return (
    <PriceLink item={item} aria-label={accessibilityLabel} style={styles.row}>
      <View style={styles.columns}>
        <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <PriceName name={item.name} isFavorite={isFavorite} />
          <AppText variant="label" color="textSecondary">
            {item.unit} · {shortUpdateTime}
          </AppText>
        </View>
        <View style={styles.figures}>
          <Sparkline
            dailyPrices={item.dailyPrices}
            width={width < NARROW_WINDOW_WIDTH ? 40 : 62}
            height={32}
            color={isStale ? "borderStrong" : getTrend(item.changePct).tone}
          />
          <View style={styles.price}>
            <AppText
              weight="bold"
              color={isStale ? "textSecondary" : "text"}
              isTabular
              maxFontSizeMultiplier={MAX_PRICE_FONT_SCALE}
            >
              {formatPrice(item.price)}
            </AppText>
            {isStale ? <StalePriceMark /> : <PriceChange changePct={item.changePct} />}
          </View>
        </View>
      </View>
      {caption ? (
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </PriceLink>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.listItem, justifyContent: "center", paddingVertical: spacing.md },
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  figures: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
  },
  price: { minWidth: 82, alignItems: "flex-end" },
});
