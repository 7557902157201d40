import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";

import { ExpandableRows } from "./ExpandableRows";

function renderRows(rows: string) {
  render(
    <ExpandableRows rows={[...rows]}>
      {(visibleRows) => <Text>{visibleRows.join("")}</Text>}
    </ExpandableRows>,
  );
}

test("shows the first five of eight rows", () => {
  renderRows("ABCDEFGH");

  expect(screen.getByText("ABCDE")).toBeOnTheScreen();
});

test("expands to every row", async () => {
  renderRows("ABCDEFGH");

  await userEvent.press(screen.getByRole("button", { name: "Tümünü göster (8)" }));

  expect(screen.getByText("ABCDEFGH")).toBeOnTheScreen();
});
