import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Product } from "../../../domain/budget/budgetRecords";
import {
  MAX_PRODUCT_NAME_LENGTH,
  PRODUCT_KINDS,
  useProductEditor,
} from "../../../domain/budget/useProductEditor";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { TextField } from "../../../shared/components/form/TextField";
import { ModalSheet } from "../../../shared/components/ModalSheet";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { playHaptic } from "../../../shared/utils/haptics";
import { PRODUCT_TILES } from "../budgetIcons";

interface ProductSheetProps {
  /** Leave undefined to add a product. */
  product?: Product;
  onSaved?: (productId: string) => void;
  onClose: () => void;
}

/** Adds or renames a product. Closing it keeps the draft. */
export function ProductSheet({ product, onSaved, onClose }: ProductSheetProps) {
  const { t } = useTranslation();
  const { productId, form, saveMutation } = useProductEditor(product);

  const submitForm = form.handleSubmit(
    (content) =>
      saveMutation.mutate(content, {
        onSuccess() {
          playHaptic("success");
          onSaved?.(productId);
          onClose();
        },
        onError: () => playHaptic("error"),
      }),
    () => playHaptic("error"),
  );

  return (
    <ModalSheet
      title={t(product ? "budget.products.editTitle" : "budget.products.newTitle")}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t("budget.products.kind")}
            options={PRODUCT_KINDS.map((kind) => ({
              value: kind,
              label: t(`budget.products.kinds.${kind}`),
              icon: PRODUCT_TILES[kind].icon,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("budget.products.name")}
            placeholder={t("budget.products.namePlaceholder")}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={MAX_PRODUCT_NAME_LENGTH}
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <ErrorBanner error={saveMutation.error} />
      <Button label={t("common.save")} isLoading={saveMutation.isPending} onPress={submitForm} />
    </ModalSheet>
  );
}
