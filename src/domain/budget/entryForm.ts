import type { TFunction } from "i18next";
import { z } from "zod";

import type { Language } from "../../shared/i18n/language";
import {
  createAmountSchema,
  formatAmountInput,
  parseAmountInput,
} from "../../shared/utils/amountInput";
import { getIstanbulDate } from "../../shared/utils/dates";
import type { BudgetEntry, Product } from "./budgetRecords";

export const MAX_NOTE_LENGTH = 500;
// A quantity is typed like an amount, and the amount parser returns hundredths.
const QUANTITY_SCALE = 100;

type EntrySchema = ReturnType<typeof createEntrySchema>;
export type EntryFormValues = z.input<EntrySchema>;
export type EntryContent = z.output<EntrySchema>;

function createQuantitySchema(t: TFunction, language: Language) {
  return z.string().transform((text, context) => {
    const { minorUnits, error = "zero" } = parseAmountInput(text, language);
    if (minorUnits) return minorUnits / QUANTITY_SCALE;
    if (error === "required") return null;
    context.addIssue({ code: "custom", message: t(`budget.form.quantityErrors.${error}`) });
    return z.NEVER;
  });
}

/** `products` and `fields` are the current ones: another phone may delete them during an edit. */
export function createEntrySchema(
  t: TFunction,
  language: Language,
  { products, fields }: Record<"products" | "fields", { id: string }[]>,
) {
  return z
    .object({
      type: z.enum(["income", "expense"]),
      amount: createAmountSchema(t, language),
      productId: z
        .string()
        .refine(
          (productId) => products.some(({ id }) => id === productId),
          t("budget.form.productRequired"),
        ),
      category: z.string().min(1, t("budget.form.categoryRequired")),
      date: z.string(),
      quantity: createQuantitySchema(t, language),
      unit: z.string().nullable(),
      fieldId: z
        .string()
        .nullable()
        .transform((fieldId) => (fields.some(({ id }) => id === fieldId) ? fieldId : null)),
      note: z.string().transform((note) => note.trim() || null),
    })
    .refine(({ quantity, unit }) => quantity === null || unit !== null, {
      path: ["unit"],
      message: t("budget.form.unitRequired"),
    })
    .transform((content) => ({ ...content, unit: content.quantity ? content.unit : null }));
}

export function createNewEntryValues(products: Product[]): EntryFormValues {
  const onlyProduct = products.length === 1 ? products[0] : undefined;
  return {
    type: "expense",
    amount: "",
    productId: onlyProduct?.id ?? "",
    category: "",
    date: getIstanbulDate(),
    quantity: "",
    unit: null,
    fieldId: null,
    note: "",
  };
}

export function toEntryFormValues(entry: BudgetEntry, language: Language): EntryFormValues {
  const { type, amount, productId, category, date, quantity, unit, fieldId, note } = entry;
  return {
    type,
    amount: formatAmountInput(amount, language),
    productId,
    category,
    date,
    quantity: quantity ? formatAmountInput(Math.round(quantity * QUANTITY_SCALE), language) : "",
    unit,
    fieldId,
    note: note ?? "",
  };
}

/** Returns kuruş per unit, or null until both texts are positive numbers. */
export function computeUnitPrice(
  amountText: string,
  quantityText: string,
  language: Language,
): number | null {
  const amount = parseAmountInput(amountText, language).minorUnits;
  const scaledQuantity = parseAmountInput(quantityText, language).minorUnits;
  return amount && scaledQuantity ? Math.round((amount * QUANTITY_SCALE) / scaledQuantity) : null;
}
