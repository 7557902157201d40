import { buildBudgetEntry } from "../../../test/builders/records";
import { computeBreakEvens } from "./breakEven";
import type { BudgetEntry } from "./budgetRecords";

const EXPENSE = buildBudgetEntry({
  productId: "wheat",
  amount: 400_000,
  quantity: 8,
  unit: "sack",
});

function buildSale(overrides: Partial<BudgetEntry> = {}) {
  const sale = { type: "income", category: "sale", amount: 500_000, quantity: 250 } as const;
  return buildBudgetEntry({ productId: "wheat", unit: "kg", ...sale, ...overrides });
}

test("the break-even price is the expenses divided by the quantity sold", () => {
  expect(computeBreakEvens([EXPENSE, buildSale(), buildSale()])).toEqual([
    { productId: "wheat", unit: "kg", breakEvenPrice: 800, averageSalePrice: 2000 },
  ]);
});

test("a subsidy is not a sale", () => {
  const subsidy = buildSale({ category: "subsidy", quantity: null, unit: null });

  expect(computeBreakEvens([EXPENSE, buildSale(), subsidy])).toMatchObject([
    { breakEvenPrice: 1600, averageSalePrice: 2000 },
  ]);
});

test.each([
  ["no sale", [EXPENSE]],
  ["no expense", [buildSale()]],
  ["sales in two units", [EXPENSE, buildSale(), buildSale({ unit: "bale" })]],
  ["a sale without a quantity", [EXPENSE, buildSale(), buildSale({ quantity: null })]],
])("a product with %s has no break-even price", (_case, entries) => {
  expect(computeBreakEvens(entries)).toEqual([]);
});
