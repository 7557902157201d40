import fc from "fast-check";

import { parseMinorUnits, serializeMinorUnits } from "./money";

test.each([
  ["19.99", 1999],
  ["4.35", 435],
  ["86.5", 8650],
  ["12500", 1_250_000],
  ["-0.05", -5],
])("parses %s as %i kuruş", (decimal, expected) => {
  expect(parseMinorUnits(decimal)).toBe(expected);
});

test.each(["1.005", "1,50", "", "NaN"])("refuses %j", (decimal) => {
  expect(() => parseMinorUnits(decimal)).toThrow(RangeError);
});

test("serializes an amount below one lira with a leading zero", () => {
  expect(serializeMinorUnits(5)).toBe("0.05");
});

test("every safe integer survives a round trip", () => {
  const property = fc.property(fc.maxSafeInteger(), (minorUnits) => {
    expect(parseMinorUnits(serializeMinorUnits(minorUnits))).toBe(minorUnits);
  });
  fc.assert(property, { seed: 20270513 });
});
