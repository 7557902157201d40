import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFields } from "../fields/useFields";
import { useRecords } from "../sync/useRecords";
import { CATEGORIES_BY_TYPE, UNITS } from "./budgetRecords";

interface NamedRecord {
  id: string;
  name: string;
}

export type BudgetLabels = ReturnType<typeof createBudgetLabels>;

/** Translates each label once, because search and export look up those of every entry. */
export function createBudgetLabels(t: TFunction, products: NamedRecord[], fields: NamedRecord[]) {
  const categories = Object.values(CATEGORIES_BY_TYPE).flat();
  const categoryNames = new Map<string, string>(
    categories.map((category) => [category, t(`budget.categories.${category}`)]),
  );
  const unitNames = new Map<string, string>(UNITS.map((unit) => [unit, t(`budget.units.${unit}`)]));
  const productNames = new Map(products.map(({ id, name }) => [id, name]));
  const fieldNames = new Map<string | null, string>(fields.map(({ id, name }) => [id, name]));
  const deletedProductName = t("budget.products.deletedName");

  return {
    // The API accepts any text as a category or a unit.
    getCategoryName: (category: string) => categoryNames.get(category) ?? category,
    getUnitName: (unit: string) => unitNames.get(unit) ?? unit,
    // Another phone may have deleted the product or the field of an unsent entry.
    getProductName: (productId: string) => productNames.get(productId) ?? deletedProductName,
    getFieldName: (fieldId: string | null) => fieldNames.get(fieldId) ?? "",
  };
}

export function useBudgetLabels(): BudgetLabels {
  const { t } = useTranslation();
  const products = useRecords("product");
  const fields = useFields();
  return useMemo(() => createBudgetLabels(t, products, fields), [t, products, fields]);
}
