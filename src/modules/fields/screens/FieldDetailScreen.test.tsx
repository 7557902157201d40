import { screen, userEvent } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildField } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { saveRecords } from "../../../domain/sync/recordActions";

const FIELD = buildField();
const ADVISORY_TABS = [
  "health",
  "problems",
  "waterStress",
  "disease",
  "weather",
  "operations",
] as const;

beforeEach(() => signInFarmer());

describe.each([844, 568])("in a window %i points high", (height) => {
  const initialWindow = Dimensions.get("window");

  beforeAll(() => Dimensions.set({ window: { ...initialWindow, height, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test.each(ADVISORY_TABS)("the %s tab has one advisory banner", async (tab) => {
    await saveRecords("field", [FIELD]);

    await renderApp("FieldDetail", { fieldId: FIELD.id, tab });

    await screen.findByText("Tarla henüz eşitlenmedi");
    expect(screen.getByText("Yalnızca tavsiyedir.")).toBeOnTheScreen();
  });
});

test("a deleted field leads back to My Fields", async () => {
  await renderApp("FieldDetail", { fieldId: FIELD.id });

  await userEvent.press(await screen.findByRole("button", { name: "Tarlalarıma dön" }));

  expect(await screen.findByText("İlk tarlanızı ekleyin")).toBeOnTheScreen();
});
