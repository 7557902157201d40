import fc from "fast-check";

import { i18n } from "../i18n/i18n";
import type { Language } from "../i18n/language";
import {
  applyAmountEdit,
  createAmountSchema,
  formatAmountInput,
  parseAmountInput,
} from "./amountInput";
import { serializeMinorUnits } from "./money";

const PROPERTY_OPTIONS = { seed: 20270513, numRuns: 500 };
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 10_000_000 }),
  fc.integer({ min: 1, max: 99_999_999_999_999 }),
);
const languages = fc.constantFrom<Language>("tr", "en");

function typeKeys(keys: string, language: Language): string {
  return [...keys].reduce((text, key) => applyAmountEdit(text, text + key, language), "");
}

describe.each<[Language, string, number]>([
  ["tr", "19,99", 1999],
  ["tr", "4,35", 435],
  ["tr", "86.5", 8650],
  ["tr", "12.500", 1_250_000],
  ["tr", "1.250,75", 125_075],
  ["tr", "1250.75", 125_075],
  ["tr", "10.000,50", 1_000_050],
  ["tr", "10,000.50", 1_000_050],
  ["tr", "1.250.000", 125_000_000],
  ["tr", ",5", 50],
  ["tr", "₺1 250,75", 125_075],
  ["tr", "1.250,75 TL", 125_075],
  ["en", "10,000.50", 1_000_050],
  ["en", "12,500", 1_250_000],
  ["en", "19,99", 1999],
  ["en", "1.250,75", 125_075],
])("language=%s, text=%s", (language, text, minorUnits) => {
  test(`typed key by key stores ${minorUnits}`, () => {
    expect(parseAmountInput(typeKeys(text, language), language)).toEqual({ minorUnits });
  });

  test(`pasted over another amount stores ${minorUnits}`, () => {
    const pastedText = applyAmountEdit(formatAmountInput(7_777_700, language), text, language);

    expect(parseAmountInput(pastedText, language)).toEqual({ minorUnits });
  });
});

test.each<[Language, string, string]>([
  ["tr", "", "required"],
  ["tr", "12,500", "ambiguous"],
  ["en", "12.500", "ambiguous"],
  ["en", "1.005", "ambiguous"],
  ["tr", "1250,755", "invalid"],
  ["tr", "0.125", "invalid"],
  ["tr", "1,2,3", "invalid"],
  ["tr", "-5", "invalid"],
  ["tr", "1e5", "invalid"],
  ["tr", "1234567890123", "tooLarge"],
])("language=%s refuses typed %j as %s", (language, keys, error) => {
  expect(parseAmountInput(typeKeys(keys, language), language)).toEqual({ error });
});

test.each([
  ["deleting the last digit", "275.000", "275.00", "27.500"],
  ["deleting two selected digits", "275.000", "275.0", "2.750"],
  ["deleting a middle digit", "1.250,75", "1.50,75", "150,75"],
  ["deleting a group separator", "275.000", "275000", "275.000"],
  ["deleting the decimal separator", "1.250,75", "1.25075", "125.075"],
  ["deleting the first digit", "100.000", "00.000", "00000"],
  ["retyping the first digit", "00000", "200000", "200.000"],
  ["inserting a middle digit", "1.250", "1.2950", "12.950"],
  ["inserting a decimal separator", "125.075", "125.0,75", "1.250,75"],
  ["replacing a digit", "25.000", "20.000", "20.000"],
  ["typing before the text is regrouped", "12.500", "1.25000", "125.000"],
  ["deleting everything", "275.000", "", ""],
])("%s: %s edited to %s shows %s", (_edit, previousText, input, expectedText) => {
  expect(applyAmountEdit(previousText, input, "tr")).toBe(expectedText);
});

test("the form rule refuses zero", () => {
  const result = createAmountSchema(i18n.t, "tr").safeParse("0,00");

  expect(result.error?.issues[0]?.message).toBe("Tutar sıfırdan büyük olmalı.");
});

test("any amount typed with or without grouping, with either decimal key, is stored exactly", () => {
  const property = fc.property(amounts, languages, (minorUnits, language) => {
    const decimal = serializeMinorUnits(minorUnits);
    const spellings = [decimal, decimal.replace(".", ","), formatAmountInput(minorUnits, language)];
    for (const keys of spellings) {
      expect(parseAmountInput(typeKeys(keys, language), language)).toEqual({ minorUnits });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("deleting any range of a whole amount keeps the remaining digits as whole lira", () => {
  const wholeAmounts = fc.integer({ min: 1, max: 999_999_999 });
  const indexes = fc.nat(10);
  const property = fc.property(
    wholeAmounts,
    languages,
    indexes,
    indexes,
    (lira, language, start, length) => {
      const text = formatAmountInput(lira * 100, language);
      const input = text.slice(0, start) + text.slice(start + length);

      const { minorUnits = 0 } = parseAmountInput(applyAmountEdit(text, input, language), language);

      expect(minorUnits).toBe(Number(input.replace(/\D/g, "")) * 100);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
