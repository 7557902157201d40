import { matchesSearch } from "./search";

const TITLES = ["İlaçlama saati", "Isı stresi"];

test.each([
  ["ilaç", ["İlaçlama saati"]],
  ["ILAC", ["İlaçlama saati"]],
  ["ısı", ["Isı stresi"]],
  ["isi", ["Isı stresi"]],
  ["  saat   ilac ", ["İlaçlama saati"]],
  ["ilaç stres", []],
  [".*", []],
  ["", TITLES],
])("query %j finds %j", (query, expectedTitles) => {
  expect(TITLES.filter((title) => matchesSearch(query, [title]))).toEqual(expectedTitles);
});

test("the words of a query may occur in different texts", () => {
  expect(matchesSearch("bugday gubre", ["Gübre", "Buğday"])).toBe(true);
});
