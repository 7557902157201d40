import type { TFunction } from "i18next";
import { z } from "zod";

import type { Language } from "../i18n/language";
import { serializeMinorUnits } from "./money";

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

/** Returns the index at which `shorter` lacks one contiguous range of `longer`, or null. */
function findGapIndex(longer: string, shorter: string): number | null {
  if (longer.length <= shorter.length) return null;
  let index = 0;
  while (longer[index] === shorter[index]) index += 1;
  return longer.endsWith(shorter.slice(index)) ? index : null;
}

/**
 * Repeats a deletion or a keystroke on `previousText` without its group separators. Returns null
 * for any other edit, such as a paste.
 */
function replayEdit(previousText: string, nextText: string, language: Language) {
  const parts = splitAmount(previousText, language);
  if (!parts) return null;
  const wholeLength =
    previousText.length - parts.decimalSeparator.length - parts.fractionDigits.length;
  const characters = [...previousText].map((character, index) =>
    index < wholeLength ? character.replace(/\D/, "") : character,
  );
  const lengthChange = nextText.length - previousText.length;
  const deletionIndex = findGapIndex(previousText, nextText);
  const insertionIndex = lengthChange === 1 ? findGapIndex(nextText, previousText) : null;

  if (deletionIndex !== null) {
    characters.splice(deletionIndex, -lengthChange);
  } else if (insertionIndex !== null) {
    characters.splice(insertionIndex, 0, nextText.charAt(insertionIndex));
  } else {
    return null;
  }
  return splitAmount(characters.join(""), language);
}

/** Reads `1.25000` after `12.500`: a slow phone appends a key before it shows the regrouped text. */
function splitStaleGrouping(previousText: string, nextText: string, language: Language) {
  const { group } = SEPARATORS[language];
  const parts = splitAmount(previousText, language);
  const ungroupedText = nextText.split(group).join("");
  const isAppendedKey =
    parts !== null &&
    ungroupedText.slice(0, -1) ===
      parts.wholeDigits + parts.decimalSeparator + parts.fractionDigits;
  return isAppendedKey ? splitAmount(ungroupedText, language) : null;
}

/**
 * Regroups the text after an edit. A deletion never turns a group separator into a decimal
 * separator: deleting the last digit of `275.000` gives `27.500`. Unreadable text is kept as typed.
 */
export function applyAmountEdit(previousText: string, input: string, language: Language): string {
  const nextText = removeCurrency(input);
  const parts =
    replayEdit(previousText, nextText, language) ??
    splitAmount(nextText, language) ??
    splitStaleGrouping(previousText, nextText, language);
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
