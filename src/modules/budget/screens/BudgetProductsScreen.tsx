import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { groupEntries, type Product } from "../../../domain/budget/budgetRecords";
import { useRecords } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { SyncMark } from "../../../shared/components/SyncMark";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { spacing } from "../../../shared/styles/tokens";
import { PRODUCT_TILES } from "../budgetIcons";
import { DeleteProductDialog } from "../components/DeleteProductDialog";
import { ProductSheet } from "../components/ProductSheet";

type Dialog = { type: "edit"; product?: Product } | { type: "delete"; product: Product };

export function BudgetProductsScreen({ navigation }: ScreenProps<"BudgetProducts">) {
  const { t } = useTranslation();
  const products = useRecords("product");
  const entriesByProduct = groupEntries(useRecords("budget_entry"), (entry) => entry.productId);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const closeDialog = () => setDialog(null);

  function requestDeletion(product: Product) {
    if (entriesByProduct.has(product.id)) {
      navigation.navigate("MoveEntries", { productId: product.id });
    } else {
      setDialog({ type: "delete", product });
    }
  }

  function describeProduct({ id, kind }: Product): string {
    const count = entriesByProduct.get(id)?.length ?? 0;
    return `${t(`budget.products.kinds.${kind}`)} · ${t("budget.entryCount", { count })}`;
  }

  return (
    <Screen
      header={<AppBar title={t("budget.products.title")} />}
      footer={
        <Button
          icon="add"
          label={t("budget.products.add")}
          onPress={() => setDialog({ type: "edit" })}
        />
      }
    >
      {products.length === 0 ? (
        <StateView
          icon="mci:sprout"
          title={t("budget.products.emptyTitle")}
          message={t("budget.products.emptyMessage")}
        />
      ) : (
        <ListGroup>
          {products.map((product) => (
            <View key={product.id} style={styles.row}>
              <View style={styles.item}>
                <ListItem
                  leading={<IconTile {...PRODUCT_TILES[product.kind]} />}
                  title={product.name}
                  subtitle={describeProduct(product)}
                  trailing={<SyncMark status={product.syncStatus} />}
                  actionIcon="mci:pencil-outline"
                  onPress={() => setDialog({ type: "edit", product })}
                />
              </View>
              <IconButton
                icon="trash-outline"
                label={`${t("common.delete")}: ${product.name}`}
                onPress={() => requestDeletion(product)}
              />
            </View>
          ))}
        </ListGroup>
      )}
      {dialog?.type === "edit" && <ProductSheet product={dialog.product} onClose={closeDialog} />}
      {dialog?.type === "delete" && (
        <DeleteProductDialog
          product={dialog.product}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  item: { flex: 1 },
});
