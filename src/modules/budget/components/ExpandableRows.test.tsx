import { renderAsync, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";

import { ExpandableRows } from "./ExpandableRows";

function renderRows(rows: string) {
  return renderAsync(
    <ExpandableRows rows={[...rows]}>
      {(visibleRows) => <Text>{visibleRows.join("")}</Text>}
    </ExpandableRows>,
  );
}

test("shows the first five of eight rows", async () => {
  await renderRows("ABCDEFGH");

  expect(screen.getByText("ABCDE")).toBeOnTheScreen();
});

test("expands to every row", async () => {
  await renderRows("ABCDEFGH");

  await userEvent.press(screen.getByRole("button", { name: "Tümünü göster (8)" }));

  expect(screen.getByText("ABCDEFGH")).toBeOnTheScreen();
});
