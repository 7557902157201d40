import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { HeadlinePrice } from "../../../domain/home/useHome";
import { isStalePrice } from "../../../domain/markets/priceHistory";
import { useFormatPrice } from "../../../domain/markets/useFormatPrice";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Touchable } from "../../../shared/components/Touchable";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { PriceChange } from "../../markets/components/PriceChange";
import { StalePriceMark } from "../../markets/components/StalePriceMark";

const MIN_ITEM_WIDTH = 130;

export function HeadlinePrices({ prices }: { prices: HeadlinePrice[] }) {
  const navigation = useAppNavigation();
  const formatPrice = useFormatPrice();
  const now = useCurrentTime();
  const { fontScale } = useWindowDimensions();
  if (prices.length === 0) return null;

  return (
    <View style={styles.row}>
      {prices.map((item) => (
        <Touchable
          key={item.id}
          onPress={() =>
            navigation.navigate("PriceDetail", { category: item.category, itemId: item.id })
          }
          style={[styles.item, { flexBasis: MIN_ITEM_WIDTH * fontScale }]}
        >
          <Card style={styles.card}>
            <AppText variant="label" color="textSecondary">
              {item.name} · {item.unit}
            </AppText>
            <View style={styles.figures}>
              <AppText variant="title3">{formatPrice(Number(item.price))}</AppText>
              {isStalePrice(item, now) ? (
                <StalePriceMark />
              ) : (
                <PriceChange changePct={item.changePct} />
              )}
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  item: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, justifyContent: "space-between", gap: 0, padding: spacing.md },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
});
