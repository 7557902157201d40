import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Product } from "../../../domain/budget/budgetRecords";
import { useProductEntries } from "../../../domain/budget/useDeleteProduct";
import { useRecord, useRecords } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Screen } from "../../../shared/components/Screen";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { DeleteProductDialog } from "../components/DeleteProductDialog";
import { MissingRecord } from "../components/MissingRecord";
import { ProductPicker } from "../components/ProductPicker";
import { RecentEntries } from "../components/RecentEntries";

export function MoveEntriesScreen({ navigation, route }: ScreenProps<"MoveEntries">) {
  const { t } = useTranslation();
  const { productId } = route.params;
  // Read once, because the screen is still visible just after it deletes the product.
  const [product] = useState(useRecord("product", productId));
  const otherProducts = useRecords("product").filter(({ id }) => id !== productId);
  const entries = useProductEntries(productId);
  const [targetProductId, setTargetProductId] = useState("");
  const [dialog, setDialog] = useState<{ targetProduct?: Product } | null>(null);
  const targetProduct = otherProducts.find(({ id }) => id === targetProductId);
  if (!product) return <MissingRecord />;

  function closeScreen() {
    setDialog(null);
    navigation.goBack();
  }

  return (
    <Screen
      header={<AppBar title={t("budget.move.title")} subtitle={product.name} />}
      footer={
        <>
          <Button
            label={t("budget.move.moveAndDelete")}
            isDisabled={!targetProduct}
            onPress={() => setDialog({ targetProduct })}
          />
          <Button
            variant="dangerText"
            label={t("budget.move.deleteAll")}
            onPress={() => setDialog({})}
          />
        </>
      }
    >
      <Banner
        tone="info"
        icon="information-circle"
        title={t("budget.move.entryCount", { count: entries.length })}
        message={t("budget.move.explanation")}
      />
      <ProductPicker
        label={t("budget.move.target")}
        products={otherProducts}
        value={targetProductId}
        onChange={setTargetProductId}
      />
      <SectionHeader title={t("budget.report.recentEntries")} />
      <RecentEntries entries={entries} />
      {dialog && (
        <DeleteProductDialog
          product={product}
          targetProduct={dialog.targetProduct}
          onDeleted={closeScreen}
          onCancel={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
