import type { ComponentProps } from "react";

import type { PriceItem } from "../../../domain/markets/usePrices";
import { Touchable } from "../../../shared/components/Touchable";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

type PriceLinkProps = { item: PriceItem } & ComponentProps<typeof Touchable>;

/** Opens the 30-day chart of `item`. */
export function PriceLink({ item, ...touchableProps }: PriceLinkProps) {
  const navigation = useAppNavigation();
  const params = { category: item.category, itemId: item.id };
  return (
    <Touchable {...touchableProps} onPress={() => navigation.navigate("PriceDetail", params)} />
  );
}
