import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { groupEntries, type Product } from "../../../domain/budget/budgetRecords";
import { PRODUCT_KINDS } from "../../../domain/budget/useProductEditor";
import { useRecords } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { GroupLabel } from "../../../shared/components/GroupLabel";
import { ListGroup } from "../../../shared/components/ListGroup";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { DeleteProductDialog } from "../components/DeleteProductDialog";
import { ProductRow } from "../components/ProductRow";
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

  function renderGroup(kind: Product["kind"]) {
    const group = products.filter((product) => product.kind === kind);
    if (group.length === 0) return null;
    return (
      <Fragment key={kind}>
        <GroupLabel text={t(`budget.products.kinds.${kind}`)} />
        <ListGroup>
          {group.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              entryCount={entriesByProduct.get(product.id)?.length ?? 0}
              onEdit={() => setDialog({ type: "edit", product })}
              onDelete={() => requestDeletion(product)}
            />
          ))}
        </ListGroup>
      </Fragment>
    );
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
        PRODUCT_KINDS.map(renderGroup)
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
