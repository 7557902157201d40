import { useWindowDimensions } from "react-native";

import { useFormatters } from "../../i18n/useFormatters";
import { typography } from "../../styles/tokens";
import { applyAmountEdit, formatAmountInput, parseAmountInput } from "../../utils/amountInput";
import { AppText } from "../AppText";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_TEXT_LENGTH = 24;
// The screen width that one character of the display style needs, margins included.
const DISPLAY_CHARACTER_WIDTH = 34;

type AmountFieldProps = Pick<
  TextFieldProps,
  "ref" | "label" | "hint" | "error" | "value" | "onChangeText" | "autoFocus"
>;

/** The app's one amount input. `value` is the typed text; `createAmountSchema` reads it. */
export function AmountField({ value, onChangeText, ...fieldProps }: AmountFieldProps) {
  const { language } = useFormatters();
  const { width } = useWindowDimensions();
  const variant = value.length * DISPLAY_CHARACTER_WIDTH > width ? "title2" : "display";
  const { fontFamily, fontSize, letterSpacing } = typography[variant];

  function showParsedAmount() {
    const { minorUnits } = parseAmountInput(value, language);
    const parsedText = minorUnits === undefined ? value : formatAmountInput(minorUnits, language);
    if (parsedText !== value) onChangeText(parsedText);
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={(text) => onChangeText(applyAmountEdit(value, text, language))}
      onBlur={showParsedAmount}
      inputMode="decimal"
      placeholder="0"
      maxLength={MAX_TEXT_LENGTH}
      allowFontScaling={false}
      leading={
        <AppText aria-hidden variant={variant} allowFontScaling={false}>
          ₺
        </AppText>
      }
      style={{ minHeight: 68, marginLeft: -6, fontFamily, fontSize, letterSpacing }}
    />
  );
}
