import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import { UNITS } from "../../../domain/budget/budgetRecords";
import { computeUnitPrice, MAX_NOTE_LENGTH } from "../../../domain/budget/entryForm";
import type { EntryForm } from "../../../domain/budget/useEntryEditor";
import { useFields } from "../../../domain/fields/useFields";
import { AppText } from "../../../shared/components/AppText";
import { SelectField } from "../../../shared/components/form/SelectField";
import { TextField, type TextFieldProps } from "../../../shared/components/form/TextField";
import { useAmountInput } from "../../../shared/components/form/useAmountInput";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { FieldPair } from "./FieldPair";

function QuantityField({ value, onChangeText, ...fieldProps }: TextFieldProps) {
  const inputProps = useAmountInput(value, onChangeText);
  return <TextField {...fieldProps} {...inputProps} />;
}

function UnitPrice({ form: { control } }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { formatAmount, language } = useFormatters();
  const { getUnitName } = useBudgetLabels();
  const [amount, quantity, unit] = useWatch({ control, name: ["amount", "quantity", "unit"] });
  const unitPrice = computeUnitPrice(amount, quantity, language);
  if (unitPrice === null || unit === null) return null;

  return (
    <AppText variant="label" color="textSecondary" style={styles.unitPrice}>
      {t("budget.form.unitPrice", { price: formatAmount(unitPrice), unit: getUnitName(unit) })}
    </AppText>
  );
}

export function OptionalEntryFields({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const fieldOptions = useFields().map(({ id, name, crop }) => ({
    value: id,
    label: `${name} · ${t(`crops.names.${crop}`)}`,
  }));

  return (
    <>
      <FieldPair>
        <Controller
          control={control}
          name="quantity"
          render={({ field, fieldState }) => (
            <QuantityField
              ref={field.ref}
              label={t("budget.form.quantity")}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="unit"
          render={({ field, fieldState }) => (
            <SelectField
              label={t("budget.form.unit")}
              error={fieldState.error?.message}
              options={UNITS.map((unit) => ({ value: unit, label: t(`budget.units.${unit}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldPair>
      <UnitPrice form={form} />
      {fieldOptions.length > 0 && (
        <Controller
          control={control}
          name="fieldId"
          render={({ field }) => (
            <SelectField
              label={t("budget.form.field")}
              options={[{ value: null, label: t("budget.form.noField") }, ...fieldOptions]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="note"
        render={({ field }) => (
          <TextField
            multiline
            label={t("budget.form.note")}
            maxLength={MAX_NOTE_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unitPrice: { marginTop: -6, paddingHorizontal: spacing.xs },
});
