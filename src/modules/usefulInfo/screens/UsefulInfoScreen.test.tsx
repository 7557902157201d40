import { screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { createFakeApi } from "../../../../test/fakeApi";
import { renderApp } from "../../../../test/renderApp";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

beforeEach(async () => {
  const api = createFakeApi();
  api.setResponse("get", "/faq", [
    { id: "spraying", order: 1, question: "İlaçlama saati", answer: "Rüzgâr hafifken." },
    { id: "heat", order: 2, question: "Isı stresi", answer: "Öğlen sulamayın." },
  ]);
  api.setResponse("get", "/links", [
    { id: "agency", name: "Tarım Kurumu", url: "https://www.tarim.example/destek" },
  ]);
  await renderApp("UsefulInfo");
  await screen.findByText("Isı stresi");
});

test.each([
  ["ILAC", "İlaçlama saati", "Isı stresi"],
  ["isi", "Isı stresi", "İlaçlama saati"],
  ["ruzgar", "İlaçlama saati", "Isı stresi"],
])("searching %s finds only %s", async (query, expectedQuestion, otherQuestion) => {
  await userEvent.paste(screen.getByRole("searchbox"), query);

  expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
  expect(screen.queryByText(otherQuestion)).not.toBeOnTheScreen();
});

test("a question expands to its own answer", async () => {
  await userEvent.press(screen.getByRole("button", { name: "Isı stresi" }));

  expect(screen.getByText("Öğlen sulamayın.")).toBeOnTheScreen();
  expect(screen.queryByText("Rüzgâr hafifken.")).not.toBeOnTheScreen();
});

test("an institution opens in the in-app browser", async () => {
  await userEvent.press(screen.getByRole("radio", { name: "Kurumlar" }));

  await userEvent.press(await screen.findByRole("button", { name: /Tarım Kurumu/ }));

  expect(openBrowserAsync).toHaveBeenCalledWith(
    "https://www.tarim.example/destek",
    expect.anything(),
  );
});
