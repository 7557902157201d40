import { createFormatters } from "./formatters";

const turkish = createFormatters("tr");
const english = createFormatters("en");

test("amounts follow the language's separators", () => {
  expect(turkish.formatAmount(6_500_000)).toBe("₺65.000,00");
  expect(english.formatAmount(6_500_000)).toBe("₺65,000.00");
});

test("the sign precedes the percent and currency symbols", () => {
  expect(turkish.formatPercent(-1.08, { fractionDigits: 2 })).toBe("−%1,08");
  expect(turkish.formatAmount(20, { isSigned: true })).toBe("+₺0,20");
});

test("a value that rounds to zero has no sign", () => {
  expect(turkish.formatNumber(-0.004, { fractionDigits: 2 })).toBe("0,00");
});

test("an area has decares beside hectares", () => {
  expect(turkish.formatArea(12.41)).toBe("12,4\u00a0ha (124\u00a0dekar)");
});

test.each([
  ["2027-05-12T21:40:00Z", "bugün 00:40"],
  ["2027-05-12T20:59:00Z", "dün 23:59"],
  ["2027-05-03T06:00:00Z", "3 May 2027 09:00"],
])("on 13 May, %s reads as %s in Istanbul", (instant, expected) => {
  jest.useFakeTimers({ now: Date.parse("2027-05-13T06:41:00Z") });

  expect(turkish.formatTimestamp(instant)).toBe(expected);
});
