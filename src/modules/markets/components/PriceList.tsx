import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PriceItem } from "../../../domain/markets/usePrices";
import { ListGroupCell } from "../../../shared/components/ListGroupCell";
import { PullToRefresh } from "../../../shared/components/PullToRefresh";
import { spacing } from "../../../shared/styles/tokens";
import { PriceRow } from "./PriceRow";

interface PriceListProps {
  items: PriceItem[];
  favoriteIds: string[];
  header: ReactElement;
  footer?: ReactElement;
  getCaption?: (item: PriceItem) => string;
  onRefresh: () => Promise<unknown>;
}

export function PriceList({
  items,
  favoriteIds,
  header,
  footer,
  getCaption,
  onRefresh,
}: PriceListProps) {
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={items.length}>
          <PriceRow
            item={item}
            isFavorite={favoriteIds.includes(item.id)}
            caption={getCaption?.(item)}
          />
        </ListGroupCell>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      // The default would scroll after a row that moves to the top as a favourite.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
