import { buildBudgetEntry, buildField, buildProduct } from "../../../test/builders/records";
import { i18n } from "../../shared/i18n/i18n";
import { createBudgetLabels } from "./budgetLabels";
import { createEntrySearch } from "./entrySearch";

const PRODUCT = buildProduct({ name: "Buğday" });
const FIELD = buildField({ name: "Kuyubaşı" });
const LABELS = createBudgetLabels(i18n.t, [PRODUCT], [FIELD]);
const ENTRY = buildBudgetEntry({
  productId: PRODUCT.id,
  fieldId: FIELD.id,
  category: "pesticide",
  amount: 2_460_000,
  note: "Süne için",
});

test.each(["ILAC", "bugday süne", "kuyubasi", "24.600", "24600"])("%j finds the entry", (query) => {
  const searchEntries = createEntrySearch([ENTRY, buildBudgetEntry()], LABELS, "tr");

  expect(searchEntries(query)).toEqual([ENTRY]);
});

test("repeated queries index each entry once", () => {
  const getProductName = jest.fn(LABELS.getProductName);
  const searchEntries = createEntrySearch([ENTRY], { ...LABELS, getProductName }, "tr");

  for (const query of ["s", "sü", "sün"]) searchEntries(query);

  expect(getProductName).toHaveBeenCalledTimes(1);
});
