import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { AmountField } from "./AmountField";
import { getTextInputProps } from "./inputProps";

interface ControlledAmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** An `AmountField` for the value `name` of a form. */
export function ControlledAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: ControlledAmountFieldProps<Values, Output>) {
  const controller = useController({ control, name });
  return <AmountField {...getTextInputProps(controller)} {...labelProps} />;
}
