import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { normalizeSearchText } from "../../shared/utils/search";
import { useDraftForm } from "../drafts/useDraftForm";
import { createRecordIdentity, saveRecords } from "../sync/recordActions";
import { useRecords } from "../sync/useRecords";
import type { Product } from "./budgetRecords";

export const MAX_PRODUCT_NAME_LENGTH = 40;
export const PRODUCT_KINDS = ["plant", "animal"] as const;

function createProductSchema(t: TFunction, otherProducts: Product[]) {
  const usedNames = otherProducts.map(({ name }) => normalizeSearchText(name));
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, t("budget.products.nameRequired"))
      .refine(
        (name) => !usedNames.includes(normalizeSearchText(name)),
        t("budget.products.nameDuplicate"),
      ),
    kind: z.enum(PRODUCT_KINDS),
  });
}

/** Edits `product`, or a new product when it is undefined. */
export function useProductEditor(product: Product | undefined) {
  const { t } = useTranslation();
  const [{ id, createdAt }] = useState(() => product ?? createRecordIdentity());
  const otherProducts = useRecords("product").filter((other) => other.id !== id);
  const { form, discardDraft } = useDraftForm({
    draftKey: `product/${product?.id ?? "new"}`,
    defaultValues: { name: product?.name ?? "", kind: product?.kind ?? "plant" },
    resolver: zodResolver(createProductSchema(t, otherProducts)),
  });

  const saveMutation = useMutation({
    mutationFn: (content: Pick<Product, "name" | "kind">) =>
      saveRecords("product", [{ id, createdAt, ...content }]),
    onSuccess: discardDraft,
  });

  return { productId: id, form, saveMutation };
}
