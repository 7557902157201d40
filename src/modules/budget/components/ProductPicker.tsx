import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Product } from "../../../domain/budget/budgetRecords";
import { useProductSuggestions } from "../../../domain/budget/useProductSuggestions";
import { Chip } from "../../../shared/components/Chip";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { FormField, type FormFieldProps } from "../../../shared/components/form/FormField";
import { PRODUCT_TILES } from "../budgetIcons";
import { ChipRow } from "./ChipRow";
import { ProductSheet } from "./ProductSheet";

interface ProductPickerProps extends FormFieldProps {
  products: Product[];
  value: string;
  onChange: (productId: string) => void;
}

export function ProductPicker({ products, value, onChange, ...fieldProps }: ProductPickerProps) {
  const { t } = useTranslation();
  const { names: suggestedNames, addMutation } = useProductSuggestions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The initial or newly added product comes first, where it is visible without scrolling.
  const [firstProductId, setFirstProductId] = useState(value);
  const sortedProducts = [
    ...products.filter(({ id }) => id === firstProductId),
    ...products.filter(({ id }) => id !== firstProductId),
  ];

  function selectNewProduct(productId: string) {
    setFirstProductId(productId);
    onChange(productId);
  }

  return (
    <FormField {...fieldProps}>
      <ChipRow>
        <Chip icon="add" label={t("budget.products.new")} onPress={() => setIsSheetOpen(true)} />
        {sortedProducts.map(({ id, name, kind }) => (
          <Chip
            key={id}
            icon={PRODUCT_TILES[kind].icon}
            label={name}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        {suggestedNames.map((name) => (
          <Chip
            key={name}
            icon={PRODUCT_TILES.plant.icon}
            label={name}
            onPress={() => addMutation.mutate(name, { onSuccess: selectNewProduct })}
          />
        ))}
      </ChipRow>
      <ErrorBanner error={addMutation.error} />
      {isSheetOpen && (
        <ProductSheet onSaved={selectNewProduct} onClose={() => setIsSheetOpen(false)} />
      )}
    </FormField>
  );
}
