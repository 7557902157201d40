import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { LocalRecord } from "../sync/activeRecords";
import { deleteRecords, saveRecords } from "../sync/recordActions";
import { useRecords } from "../sync/useRecords";

export function useProductEntries(productId: string): LocalRecord<"budget_entry">[] {
  return useRecords("budget_entry").filter((entry) => entry.productId === productId);
}

/** Deletes a product after moving its entries to `targetProductId`, or deleting them if null. */
export function useDeleteProduct(
  productId: string,
  targetProductId: string | null,
): UseMutationResult<void, Error, void> {
  const entries = useProductEntries(productId);
  return useMutation({
    async mutationFn() {
      if (targetProductId) {
        await saveRecords(
          "budget_entry",
          entries.map(({ syncStatus, ...entry }) => ({ ...entry, productId: targetProductId })),
        );
      } else {
        await deleteRecords(
          "budget_entry",
          entries.map(({ id }) => id),
        );
      }
      await deleteRecords("product", [productId]);
    },
  });
}
