import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Merchant, MerchantsQuery } from "../../../domain/merchants/useMerchants";
import type { Origin } from "../../../domain/merchants/useOrigin";
import { Footnote } from "../../../shared/components/Footnote";
import { ListGroupCell } from "../../../shared/components/ListGroupCell";
import { QueryView } from "../../../shared/components/QueryView";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { StateView } from "../../../shared/components/StateView";
import { spacing } from "../../../shared/styles/tokens";
import { MerchantRow } from "./MerchantRow";

interface MerchantListProps {
  query: MerchantsQuery;
  /** The matching merchants of `query`, nearest first. */
  merchants: Merchant[];
  origin: Origin;
  isFiltered: boolean;
  onClearFilters: () => void;
  onSelect: (merchant: Merchant) => void;
}

export function MerchantList({
  query,
  merchants,
  origin,
  isFiltered,
  onClearFilters,
  onSelect,
}: MerchantListProps) {
  const { t } = useTranslation();

  function renderEmptyState() {
    return isFiltered ? (
      <StateView
        icon="search"
        title={t("merchants.noMatchTitle")}
        message={t("merchants.noMatchMessage")}
        action={{
          variant: "secondary",
          label: t("merchants.clearFilters"),
          onPress: onClearFilters,
        }}
      />
    ) : (
      <StateView
        icon="storefront"
        title={t("merchants.emptyTitle")}
        message={t("merchants.emptyMessage")}
      />
    );
  }

  if (merchants.length === 0) {
    // A match can still be in a province that is loading or has failed to load.
    const data = query.isComplete ? query.data : undefined;
    return (
      <ScrollContent>
        <QueryView query={{ ...query, data }} skeleton={<ListSkeleton rowCount={6} />}>
          {renderEmptyState}
        </QueryView>
      </ScrollContent>
    );
  }

  const provinces = [...new Set(query.data?.map(({ province }) => province))].join(", ");
  return (
    <FlashList
      data={merchants}
      keyExtractor={(merchant) => merchant.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<StaleDataBanner query={query} />}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: merchant, index }) => (
        <ListGroupCell index={index} rowCount={merchants.length}>
          <MerchantRow merchant={merchant} origin={origin} onPress={() => onSelect(merchant)} />
        </ListGroupCell>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          <Footnote icon="information-circle-outline">
            {t("merchants.listScope", { provinces })}
          </Footnote>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.sm },
  footer: { padding: spacing.lg },
});
