import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../../domain/markets/useFormatPrice";
import type { PriceItem } from "../../../domain/markets/usePrices";
import { AppText } from "../../../shared/components/AppText";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import { getAgeDays } from "../../../shared/utils/dates";
import { getTrend } from "../getTrend";
import { PriceChange } from "./PriceChange";
import { UnitPrice } from "./UnitPrice";

// A line may otherwise break between a sign and the currency symbol.
const WORD_JOINER = "\u2060";

export function PriceHeadline({ item }: { item: PriceItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const formatPrice = useFormatPrice();
  const now = useCurrentTime();
  const { previous, price, changePct } = item;

  function describeDifference(quote: NonNullable<PriceItem["previous"]>): string {
    const isYesterday = getAgeDays(quote.date, now) === 1;
    const amount =
      price === quote.price
        ? t("markets.change.zero")
        : formatPrice(price - quote.price, { isSigned: true }).replace("₺", `${WORD_JOINER}₺`);
    return isYesterday
      ? t("markets.change.sinceYesterday", { amount })
      : t("markets.change.sinceDate", { amount, date: formatDate(quote.date, "dayMonth") });
  }

  return (
    <View accessible style={styles.headline}>
      <UnitPrice item={item} />
      <View style={styles.change}>
        <View
          style={[styles.badge, { backgroundColor: colors[`${getTrend(changePct).tone}Tint`] }]}
        >
          <PriceChange changePct={changePct} />
        </View>
        {previous && (
          <AppText color="textSecondary" style={styles.difference}>
            {describeDifference(previous)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  change: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.full },
  difference: { flexShrink: 1 },
});
