import { useWindowDimensions } from "react-native";

import { typography } from "../../styles/tokens";
import { AppText } from "../AppText";
import { TextField, type TextFieldProps } from "./TextField";
import { useAmountInput } from "./useAmountInput";

// The screen width that one character of the display style needs, margins included.
const DISPLAY_CHARACTER_WIDTH = 34;

type AmountFieldProps = Pick<
  TextFieldProps,
  "ref" | "label" | "hint" | "error" | "value" | "onChangeText" | "autoFocus"
>;

/** The app's one amount input. `value` is the typed text; `createAmountSchema` reads it. */
export function AmountField({ value, onChangeText, ...fieldProps }: AmountFieldProps) {
  const inputProps = useAmountInput(value, onChangeText);
  const { width } = useWindowDimensions();
  const variant = inputProps.value.length * DISPLAY_CHARACTER_WIDTH > width ? "title2" : "display";
  const { fontFamily, fontSize, letterSpacing } = typography[variant];

  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      placeholder="0"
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
