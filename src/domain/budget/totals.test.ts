import { buildBudgetEntry, buildField } from "../../../test/builders/records";
import { getPeriod } from "./periods";
import {
  computeFieldFigures,
  sumByMonth,
  sumByProduct,
  sumEntries,
  sumExpensesByCategory,
} from "./totals";

const FIELD = buildField({ areaHa: 2.5 });
const WHEAT = { productId: "wheat", fieldId: FIELD.id };
const ENTRIES = [
  buildBudgetEntry({ productId: "milk", category: "feed", amount: 150_000, date: "2026-09-30" }),
  buildBudgetEntry({ ...WHEAT, type: "income", category: "sale", amount: 1_000_000 }),
  buildBudgetEntry({ ...WHEAT, category: "fertilizer", amount: 400_000 }),
];

test("profit is income minus expense", () => {
  expect(sumEntries(ENTRIES)).toEqual({ income: 1_000_000, expense: 550_000, profit: 450_000 });
});

test("products are sorted from the highest profit to the largest loss", () => {
  expect(sumByProduct(ENTRIES)).toMatchObject([
    { productId: "wheat", profit: 600_000 },
    { productId: "milk", profit: -150_000 },
  ]);
});

test("the category breakdown holds expenses only, largest first", () => {
  expect(sumExpensesByCategory(ENTRIES)).toMatchObject([
    { category: "fertilizer", expense: 400_000 },
    { category: "feed", expense: 150_000 },
  ]);
});

test("a season has twelve monthly totals from September", () => {
  const profits = sumByMonth(ENTRIES, getPeriod("season", "2027-05-13")).map(
    ({ profit }) => profit,
  );

  expect(profits).toEqual([-150_000, 0, 0, 0, 0, 0, 0, 0, 600_000, 0, 0, 0]);
});

test("a field's cost and profit are divided by its decares", () => {
  expect(computeFieldFigures(ENTRIES, [FIELD])).toEqual([
    { field: FIELD, costPerDecare: 16_000, profitPerDecare: 24_000 },
  ]);
});

test("a deleted field and a field without entries have no figures", () => {
  expect(computeFieldFigures(ENTRIES, [buildField()])).toEqual([]);
});
