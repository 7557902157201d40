import { filterByPeriod, getPeriod, type PeriodKind } from "./periods";

test.each<[PeriodKind, string, string, string]>([
  ["month", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["year", "2027-12-31", "2027-01-01", "2027-12-31"],
  ["season", "2027-08-31", "2026-09-01", "2027-08-31"],
  ["season", "2027-09-01", "2027-09-01", "2028-08-31"],
  ["season", "2027-10-31", "2027-09-01", "2028-08-31"],
])("the %s of %s runs from %s to %s", (kind, date, start, end) => {
  expect(getPeriod(kind, date)).toEqual({ kind, start, end });
});

test("a period includes its first and last day only", () => {
  const items = ["2027-04-30", "2027-05-01", "2027-05-31", "2027-06-01"].map((date) => ({ date }));

  expect(filterByPeriod(items, getPeriod("month", "2027-05-13"))).toEqual(items.slice(1, 3));
});
