import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import type { PriceItem } from "../../../domain/markets/usePrices";
import { AppText } from "../../../shared/components/AppText";
import { useLayoutWidth } from "../../../shared/hooks/useLayoutWidth";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import { usePriceLabels } from "../usePriceLabels";
import { PriceChange } from "./PriceChange";
import { PriceLink } from "./PriceLink";
import { PriceName } from "./PriceName";
import { Sparkline } from "./Sparkline";
import { StalePriceMark } from "./StalePriceMark";
import { UnitPrice } from "./UnitPrice";

const SPARKLINE_HEIGHT = 68;
const MIN_SPARKLINE_WIDTH = 60;

export function FeaturedPriceCard({ item, isFavorite }: { item: PriceItem; isFavorite: boolean }) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const { accessibilityLabel, isStale, shortUpdateTime } = usePriceLabels(item, isFavorite);

  return (
    <PriceLink item={item} aria-label={accessibilityLabel}>
      <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.card}>
        <View style={styles.heading}>
          <PriceName name={item.name} isFavorite={isFavorite} isOnHero />
          <AppText variant="label" color="onHeroSecondary" style={styles.shrinking}>
            {item.source} · {shortUpdateTime}
          </AppText>
        </View>
        <View style={styles.body}>
          <View style={styles.shrinking}>
            <UnitPrice item={item} isOnHero />
            {isStale ? (
              <StalePriceMark color="accent" />
            ) : (
              <PriceChange changePct={item.changePct} color="accent" />
            )}
          </View>
          <View onLayout={onLayout} style={styles.sparkline}>
            {width >= MIN_SPARKLINE_WIDTH && (
              <Sparkline
                dailyPrices={item.dailyPrices}
                width={width}
                height={SPARKLINE_HEIGHT}
                color={isStale ? "onHeroSecondary" : "accent"}
                strokeWidth={2}
              />
            )}
          </View>
        </View>
      </LinearGradient>
    </PriceLink>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.balanceCard,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  body: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: spacing.xs },
  sparkline: { flex: 1, height: SPARKLINE_HEIGHT },
});
