import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";

import { NativeDatePicker } from "./NativeDatePicker";

test.each([0, 23])("a date picked at local hour %i keeps its calendar day", async (hour) => {
  const onConfirm = jest.fn();
  render(
    <NativeDatePicker
      title="Tarih"
      value="2027-05-13"
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    "valueChange",
    {},
    new Date(2027, 5, 1, hour, 40),
  );
  await userEvent.press(screen.getByRole("button", { name: "Tamam" }));

  expect(onConfirm).toHaveBeenCalledWith("2027-06-01");
});
