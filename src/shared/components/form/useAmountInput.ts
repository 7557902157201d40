import { useState } from "react";

import { useFormatters } from "../../i18n/useFormatters";
import { applyAmountEdit, formatAmountInput, parseAmountInput } from "../../utils/amountInput";
import type { TextControlProps } from "./TextField";

const MAX_TEXT_LENGTH = 24;

/**
 * Returns the props of an input that groups digits while typing and shows the parsed number after
 * a blur. A blur leaves `value` unchanged: it can follow a save, and would restore the draft.
 */
export function useAmountInput(
  value: string,
  onChangeText: (text: string) => void,
): TextControlProps {
  const { language } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { minorUnits } = parseAmountInput(value, language);
  const displayedText =
    isEditing || minorUnits === undefined ? value : formatAmountInput(minorUnits, language);

  return {
    value: displayedText,
    inputMode: "decimal",
    maxLength: MAX_TEXT_LENGTH,
    onChangeText(text) {
      setIsEditing(true);
      onChangeText(applyAmountEdit(displayedText, text, language));
    },
    onBlur: () => setIsEditing(false),
  };
}
