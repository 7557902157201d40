import { buildBudgetEntry } from "../../../test/builders/records";
import { i18n } from "../../shared/i18n/i18n";
import { createBudgetLabels } from "./budgetLabels";
import type { BudgetEntry } from "./budgetRecords";
import { buildEntriesCsv } from "./entriesCsv";

function buildCsv(overrides: Partial<BudgetEntry>, name = "Buğday"): string {
  const labels = createBudgetLabels(
    i18n.t,
    [{ id: "wheat", name }],
    [{ id: "north", name: "Kuyubaşı" }],
  );
  return buildEntriesCsv([buildBudgetEntry({ productId: "wheat", ...overrides })], labels, i18n.t);
}

test("the file has a byte order mark, semicolons, decimal commas and day-first dates", () => {
  expect(buildCsv({ amount: 125_075, quantity: 1.5, unit: "tonne", fieldId: "north" })).toBe(
    "\ufeffTarih;Tür;Ürün;Kategori;Tarla;Tutar (TL);Miktar;Birim;Not\r\n" +
      '13.05.2027;Gider;"Buğday";"Gübre";"Kuyubaşı";-1250,75;1,5;"ton";\r\n',
  );
});

test.each(["=1+1", "+90 532", "-5 çuval", "@toplam", "\t=1+1"])("note %j stays text", (note) => {
  expect(buildCsv({ note })).toContain(`;"'${note}"\r\n`);
});

test("a formula-like product name stays text", () => {
  expect(buildCsv({}, "=Buğday")).toContain(`;"'=Buğday";`);
});

test("separators, quotes and line breaks stay inside their cell", () => {
  expect(buildCsv({ note: 'Üre; "peşin"\nikinci satır' })).toContain(
    ';"Üre; ""peşin""\nikinci satır"\r\n',
  );
});
