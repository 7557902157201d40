import type { ControllerFieldState, RefCallBack } from "react-hook-form";

/** The argument of a `Controller`'s `render`. */
interface ControllerState<Value> {
  field: { ref: RefCallBack; value: Value; onChange: (value: Value) => void };
  fieldState: ControllerFieldState;
}

/** Connects a `SelectField` to its `Controller`. */
export function getSelectProps<Value>({ field, fieldState }: ControllerState<Value>) {
  const { ref, value, onChange } = field;
  return { ref, value, onChange, error: fieldState.error?.message };
}

/** Connects a `TextField`, or an input built on it, to its `Controller`. */
export function getTextInputProps(controller: ControllerState<string>) {
  const { onChange, ...inputProps } = getSelectProps(controller);
  return { ...inputProps, onChangeText: onChange };
}
