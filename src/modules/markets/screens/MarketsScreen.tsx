import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  MARKET_CATEGORIES,
  usePrefetchPrices,
  usePrices,
  type MarketCategory,
} from "../../../domain/markets/usePrices";
import { Crossfade } from "../../../shared/components/Crossfade";
import { IconButton } from "../../../shared/components/IconButton";
import { Screen } from "../../../shared/components/Screen";
import { ScrollableTabs } from "../../../shared/components/ScrollableTabs";
import { TabHeader } from "../../../shared/components/TabHeader";
import { useAndroidBack } from "../../../shared/hooks/useAndroidBack";
import { useRefreshAction } from "../../../shared/hooks/useRefreshAction";
import { CategoryPrices } from "../components/CategoryPrices";
import { PriceSearch } from "../components/PriceSearch";

export function MarketsScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<MarketCategory>("exchange");
  const [isSearching, setIsSearching] = useState(false);
  const query = usePrices(category);
  const refreshAction = useRefreshAction(query);
  usePrefetchPrices();
  useAndroidBack(isSearching ? () => setIsSearching(false) : undefined);

  const header = (
    <>
      <TabHeader title={t("common.modules.markets")}>
        {!isSearching && <IconButton {...refreshAction} />}
        <IconButton
          icon={isSearching ? "close" : "search"}
          label={t(isSearching ? "markets.search.close" : "markets.search.open")}
          onPress={() => setIsSearching(!isSearching)}
        />
      </TabHeader>
      {!isSearching && (
        <ScrollableTabs
          tabs={MARKET_CATEGORIES.map((value) => ({
            value,
            label: t(`markets.categories.${value}`),
          }))}
          value={category}
          onChange={setCategory}
        />
      )}
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Crossfade contentKey={isSearching ? "search" : category} style={styles.content}>
        {isSearching ? <PriceSearch /> : <CategoryPrices query={query} />}
      </Crossfade>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
