import { buildBudgetEntry } from "../../../test/builders/records";
import { i18n } from "../../shared/i18n/i18n";
import {
  computeUnitPrice,
  createEntrySchema,
  toEntryFormValues,
  type EntryFormValues,
} from "./entryForm";

const ENTRY = buildBudgetEntry({
  amount: 125_075,
  quantity: 4.35,
  unit: "tonne",
  fieldId: "north",
});
const RECORDS = { products: [{ id: ENTRY.productId }], fields: [{ id: "north" }] };

function parseValues(overrides: Partial<EntryFormValues>) {
  const values = { ...toEntryFormValues(ENTRY, "tr"), ...overrides };
  return createEntrySchema(i18n.t, "tr", RECORDS).safeParse(values);
}

test.each(["tr", "en"] as const)("an unedited entry is saved unchanged in %s", (language) => {
  const { id, createdAt, ...expectedContent } = ENTRY;
  const schema = createEntrySchema(i18n.t, language, RECORDS);

  expect(schema.parse(toEntryFormValues(ENTRY, language))).toEqual(expectedContent);
});

test.each([
  ["12.500", 12_500],
  ["86.5", 86.5],
  ["1.250,75", 1250.75],
])("quantity %s is read as %d", (quantity, expected) => {
  expect(parseValues({ quantity }).data?.quantity).toBe(expected);
});

test.each<[string, Partial<EntryFormValues>]>([
  ["quantity", { quantity: "12,500" }],
  ["quantity", { quantity: "0" }],
  ["unit", { unit: null }],
  ["category", { category: "" }],
  ["productId", { productId: "deleted" }],
])("%s is refused in %j", (name, overrides) => {
  expect(parseValues(overrides).error?.issues).toMatchObject([{ path: [name] }]);
});

test("a unit without a quantity is dropped", () => {
  expect(parseValues({ quantity: "" }).data).toMatchObject({ quantity: null, unit: null });
});

test("a deleted field is dropped", () => {
  expect(parseValues({ fieldId: "deleted" }).data?.fieldId).toBeNull();
});

test("the unit price is the amount divided by the quantity", () => {
  expect(computeUnitPrice("24.600", "1.000", "tr")).toBe(2460);
});
