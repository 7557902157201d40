import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  CATEGORIES_BY_TYPE,
  MAX_ENTRY_DATE,
  MIN_ENTRY_DATE,
  type EntryType,
} from "../../../domain/budget/budgetRecords";
import type { EntryForm } from "../../../domain/budget/useEntryEditor";
import { useRecords } from "../../../domain/sync/useRecords";
import { AmountField } from "../../../shared/components/form/AmountField";
import { DateField } from "../../../shared/components/form/DateField";
import { SelectField } from "../../../shared/components/form/SelectField";
import { Icon } from "../../../shared/components/Icon";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { getCategoryTile } from "../budgetIcons";
import { FieldPair } from "./FieldPair";
import { ProductPicker } from "./ProductPicker";

export function RequiredEntryFields({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const products = useRecords("product");
  const [type, productId] = useWatch({ control, name: ["type", "productId"] });
  const isProductDeleted = productId !== "" && !products.some(({ id }) => id === productId);

  function selectType(selectedType: EntryType) {
    if (selectedType === type) return;
    form.setValue("type", selectedType);
    form.setValue("category", selectedType === "income" ? "sale" : "");
    form.clearErrors("category");
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("budget.form.type")}
        options={[
          { value: "income", label: t("budget.income"), icon: "add-circle", iconColor: "primary" },
          {
            value: "expense",
            label: t("budget.expense"),
            icon: "remove-circle",
            iconColor: "danger",
          },
        ]}
        value={type}
        onChange={selectType}
      />
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            ref={field.ref}
            label={t("budget.form.amount")}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="productId"
        render={({ field, fieldState }) => (
          <ProductPicker
            label={t("budget.form.product")}
            error={isProductDeleted ? t("budget.form.productDeleted") : fieldState.error?.message}
            products={products}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldPair>
        <Controller
          control={control}
          name="category"
          render={({ field, fieldState }) => (
            <SelectField
              label={t("budget.form.category")}
              error={fieldState.error?.message}
              options={CATEGORIES_BY_TYPE[type].map((category) => ({
                value: category,
                label: t(`budget.categories.${category}`),
                leading: <Icon name={getCategoryTile(category).icon} size={20} color="primary" />,
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField
              label={t("budget.form.date")}
              minDate={MIN_ENTRY_DATE}
              maxDate={MAX_ENTRY_DATE}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldPair>
    </>
  );
}
