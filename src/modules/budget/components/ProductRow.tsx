import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { LocalRecord } from "../../../domain/sync/activeRecords";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { SyncMark } from "../../../shared/components/SyncMark";
import { spacing } from "../../../shared/styles/tokens";
import { PRODUCT_TILES } from "../budgetIcons";

interface ProductRowProps {
  product: LocalRecord<"product">;
  entryCount: number;
  onEdit: () => void;
  onDelete: () => void;
}

export function ProductRow({ product, entryCount, onEdit, onDelete }: ProductRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <ListItem
          leading={<IconTile {...PRODUCT_TILES[product.kind]} />}
          title={product.name}
          subtitle={t("budget.entryCount", { count: entryCount })}
          trailing={<SyncMark status={product.syncStatus} />}
          actionIcon="mci:pencil-outline"
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={`${t("common.delete")}: ${product.name}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  item: { flex: 1 },
});
