import { fireEvent, render, screen } from "@testing-library/react-native";

import { subscribeToUserActivity } from "../../utils/userActivity";
import { CodeInput } from "./CodeInput";
import { TextField } from "./TextField";

test.each([
  ["Not", <TextField key="text" label="Not" value="" onChangeText={jest.fn()} />],
  ["SMS kodu", <CodeInput key="code" value="" hasError={false} onChange={jest.fn()} />],
])("a keystroke in %s counts as user activity", (label, input) => {
  const onActivity = jest.fn();
  const unsubscribe = subscribeToUserActivity(onActivity);
  render(input);

  fireEvent.changeText(screen.getByLabelText(label), "1");

  unsubscribe();
  expect(onActivity).toHaveBeenCalledTimes(1);
});
