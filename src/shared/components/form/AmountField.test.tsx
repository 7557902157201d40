import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { AmountField } from "./AmountField";

function ControlledAmountField() {
  const [text, setText] = useState("");
  return <AmountField label="Tutar" value={text} onChangeText={setText} />;
}

test("shows the parsed amount after a blur", async () => {
  render(<ControlledAmountField />);

  await userEvent.type(screen.getByLabelText("Tutar"), "1250.5");

  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("1.250,50");
});

test("an edit after a blur continues from the displayed text", async () => {
  render(<ControlledAmountField />);
  await userEvent.type(screen.getByLabelText("Tutar"), "1250.5");

  fireEvent.changeText(screen.getByLabelText("Tutar"), "1.25,50");

  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("125,50");
});

test("a blur does not change the form value", () => {
  const onChangeText = jest.fn();
  render(<AmountField label="Tutar" value="86.5" onChangeText={onChangeText} />);

  fireEvent(screen.getByLabelText("Tutar"), "blur");

  expect(onChangeText).not.toHaveBeenCalled();
});
