import type { TFunction } from "i18next";
import { z } from "zod";

import { serializeMinorUnits } from "./money";
import type { Language } from "../i18n/language";

const MAX_WHOLE_DIGITS = 12;
const SEPARATORS = { tr: { group: ".", decimal: "," }, en: { group: ",", decimal: "." } };
// Plain digits or groups of three, then either separator with at most two decimals.
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

interface AmountParts {
  wholeDigits: string;
  decimalSeparator: string;
  fractionDigits: string;
}

export type AmountInputError = "required" | "ambiguous" | "invalid" | "tooLarge";

function removeCurrency(text: string): string {
  return text.replace(/\s|₺|TRY|TL/gi, "");
}

/** True for `12,500` in Turkish: either 12.5 with a third decimal, or 12500 in English notation. */
function isAmbiguous(text: string, language: Language): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && text.includes(SEPARATORS[language].decimal);
}

function splitAmount(text: string, language: Language): AmountParts | null {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match || isAmbiguous(text, language)) return null;
  const [, whole = "", , decimalSeparator = "", fractionDigits = ""] = match;
  return { wholeDigits: whole.replace(/\D/g, ""), decimalSeparator, fractionDigits };
}

function joinAmount(parts: AmountParts, language: Language): string {
  const whole = parts.wholeDigits.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);
  // Leading zeros stay ungrouped, so that retyping the first digit of 100.000 keeps the rest.
  const displayedWhole = whole.startsWith("0") ? parts.wholeDigits : whole;
  return displayedWhole + parts.decimalSeparator + parts.fractionDigits;
}

/** Reads typed text as integer kuruş. */
export function parseAmountInput(
  input: string,
  language: Language,
): { minorUnits: number; error?: undefined } | { minorUnits?: undefined; error: AmountInputError } {
  const text = removeCurrency(input);
  if (text === "") return { error: "required" };
  const parts = splitAmount(text, language);
  if (!parts) return { error: isAmbiguous(text, language) ? "ambiguous" : "invalid" };
  if (parts.wholeDigits.length > MAX_WHOLE_DIGITS) return { error: "tooLarge" };
  return { minorUnits: Number(parts.wholeDigits + parts.fractionDigits.padEnd(2, "0")) };
}

/** Formats integer kuruş as the initial text of an amount input. */
export function formatAmountInput(minorUnits: number, language: Language): string {
  const [wholeDigits = "", fraction = ""] = serializeMinorUnits(minorUnits).split(".");
  const fractionDigits = fraction === "00" ? "" : fraction;
  const decimalSeparator = fractionDigits && SEPARATORS[language].decimal;
  return joinAmount({ wholeDigits, decimalSeparator, fractionDigits }, language);
}

/** Removes from `nextText` the group separators that it inherits from `previousText`. */
function removeInheritedGrouping(previousText: string, nextText: string, parts: AmountParts) {
  const wholeLength =
    previousText.length - parts.decimalSeparator.length - parts.fractionDigits.length;
  const characters = [...previousText].map((character, index) =>
    index < wholeLength ? character.replace(/\D/, "") : character,
  );
  let editIndex = 0;
  while (previousText[editIndex] === nextText[editIndex]) editIndex += 1;
  if (nextText.length > previousText.length) {
    characters.splice(editIndex, 0, nextText.charAt(editIndex));
  } else {
    characters.splice(editIndex, 1);
  }
  return characters.join("");
}

function isOneCharacterLonger(longer: string, shorter: string): boolean {
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/**
 * Regroups the text after an edit. One keystroke never turns a group separator into a decimal
 * separator: deleting the last digit of `275.000` gives `27.500`. Unreadable text is kept as typed.
 */
export function applyAmountEdit(previousText: string, input: string, language: Language): string {
  const nextText = removeCurrency(input);
  const previousParts = splitAmount(previousText, language);
  const isKeystroke =
    isOneCharacterLonger(nextText, previousText) || isOneCharacterLonger(previousText, nextText);
  const editedParts =
    previousParts && isKeystroke
      ? splitAmount(removeInheritedGrouping(previousText, nextText, previousParts), language)
      : null;
  const parts = editedParts ?? splitAmount(nextText, language);
  return parts ? joinAmount(parts, language) : nextText;
}

/** A form rule that turns the text of an `AmountField` into positive integer kuruş. */
export function createAmountSchema(t: TFunction, language: Language) {
  return z.string().transform((text, context) => {
    const { minorUnits, error } = parseAmountInput(text, language);
    if (minorUnits) return minorUnits;
    context.addIssue({ code: "custom", message: t(`common.amountErrors.${error ?? "zero"}`) });
    return z.NEVER;
  });
}
