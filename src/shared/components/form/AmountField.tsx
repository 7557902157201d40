import { useWindowDimensions } from "react-native";

import { typography } from "../../styles/tokens";
import { AppText } from "../AppText";
import { TextField, type TextFieldProps } from "./TextField";
import { useAmountInput } from "./useAmountInput";

// The mean advance of Inter Bold's digits and separators, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.62;
// The screen's gutters and the control's padding.
const HORIZONTAL_INSETS = 72;

type AmountFieldProps = Pick<
  TextFieldProps,
  "ref" | "label" | "hint" | "error" | "value" | "onChangeText" | "autoFocus"
>;

/** The app's one amount input. `value` is the typed text; `createAmountSchema` reads it. */
export function AmountField({ value, onChangeText, ...fieldProps }: AmountFieldProps) {
  const inputProps = useAmountInput(value, onChangeText);
  const { width } = useWindowDimensions();
  const { fontFamily, fontSize: maxFontSize } = typography.display;
  const characterCount = `₺${inputProps.value}`.length;
  const fittingFontSize = (width - HORIZONTAL_INSETS) / (characterCount * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(maxFontSize, fittingFontSize);

  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      placeholder="0"
      allowFontScaling={false}
      leading={
        <AppText aria-hidden variant="display" allowFontScaling={false} style={{ fontSize }}>
          ₺
        </AppText>
      }
      style={{ minHeight: 68, marginLeft: -6, fontFamily, fontSize }}
    />
  );
}
