import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFields } from "../fields/useFields";
import { createRecordIdentity, saveRecords } from "../sync/recordActions";
import { useRecords } from "../sync/useRecords";

interface ProductSuggestions {
  names: string[];
  /** Saves a plant product with the given name, and resolves with its id. */
  addMutation: UseMutationResult<string, Error, string>;
}

/** Offers the crops of the farmer's fields as the first product. */
export function useProductSuggestions(): ProductSuggestions {
  const { t } = useTranslation();
  const hasProducts = useRecords("product").length > 0;
  const crops = [...new Set(useFields().map(({ crop }) => crop))].filter(
    (crop) => crop !== "other",
  );
  // One identity per form, so that a double tap saves one product.
  const [identity] = useState(createRecordIdentity);
  const addMutation = useMutation({
    async mutationFn(name: string) {
      await saveRecords("product", [{ ...identity, name, kind: "plant" }]);
      return identity.id;
    },
  });
  return { names: hasProducts ? [] : crops.map((crop) => t(`crops.names.${crop}`)), addMutation };
}
