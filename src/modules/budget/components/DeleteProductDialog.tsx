import { useTranslation } from "react-i18next";

import type { Product } from "../../../domain/budget/budgetRecords";
import { useDeleteProduct, useProductEntries } from "../../../domain/budget/useDeleteProduct";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";
import { showToast } from "../../../shared/utils/toast";

interface DeleteProductDialogProps {
  product: Product;
  /** Receives the product's entries. Without it they are deleted too. */
  targetProduct?: Product;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteProductDialog({
  product,
  targetProduct,
  onDeleted,
  onCancel,
}: DeleteProductDialogProps) {
  const { t } = useTranslation();
  const count = useProductEntries(product.id).length;
  const deleteMutation = useDeleteProduct(product.id, targetProduct?.id ?? null);

  function getMessage(): string {
    if (count === 0) return t("budget.products.deleteEmpty");
    if (!targetProduct) return t("budget.products.deleteWithEntries", { count });
    return t("budget.products.deleteAfterMove", { count, target: targetProduct.name });
  }

  function deleteProduct() {
    deleteMutation.mutate(undefined, {
      onSuccess() {
        showToast("success", t("budget.products.deleted"));
        onDeleted();
      },
    });
  }

  return (
    <ConfirmDialog
      title={t("budget.products.deleteTitle", { name: product.name })}
      message={getMessage()}
      confirmLabel={t(targetProduct ? "budget.move.confirm" : "common.delete")}
      isLoading={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={deleteProduct}
      onCancel={onCancel}
    />
  );
}
