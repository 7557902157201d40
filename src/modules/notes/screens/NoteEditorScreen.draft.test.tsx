import { screen } from "@testing-library/react-native";
import * as Location from "expo-location";

import {
  buildPosition,
  enterText,
  GPS_POSITION,
  listNotes,
  openNewNote,
  pressButton,
  saveNote,
  signInAtField,
  TAPPED_POSITION,
  TEXT_LABEL,
  waitForEditorToClose,
} from "../../../../test/notes/noteEditor";
import { restartApp } from "../../../../test/restartApp";
import { failStorageMethod, repairStorage } from "../../../../test/storageFaults";

jest.mock("expo-location");

beforeEach(signInAtField);

test("an untouched form closes without a question", async () => {
  await openNewNote();
  await screen.findByRole("button", { name: "Notun işareti" });

  await pressButton("Kapat");

  await waitForEditorToClose();
});

test("cancelling the discard question keeps the text", async () => {
  await openNewNote();
  await enterText("Süne var");

  await pressButton("Kapat");
  await pressButton("Vazgeç");

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("Süne var");
});

test.each([[["Kaydet"]], [["Kapat", "Kaydetmeden çık"]]])(
  "no draft is left after %j",
  async (buttonNames) => {
    await openNewNote();
    await enterText("Süne var");
    for (const name of buttonNames) await pressButton(name);
    await waitForEditorToClose();

    await restartApp();
    await openNewNote();

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("");
  },
);

test("the text and the original GPS position survive process death", async () => {
  await openNewNote();
  await screen.findByRole("button", { name: "Notun işareti" });
  await enterText("Süne var");
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(TAPPED_POSITION));

  await restartApp();
  await openNewNote();
  await saveNote();

  expect(listNotes()).toMatchObject([{ text: "Süne var", ...GPS_POSITION }]);
});

describe("with storage full", () => {
  beforeEach(async () => {
    await openNewNote();
    failStorageMethod("multiSet");
    await enterText("Süne var");
  });

  test("the farmer is told that the draft is not stored", async () => {
    expect(await screen.findByText(/Taslağınız telefona kaydedilemedi/)).toBeOnTheScreen();
  });

  test("a failed save is shown and can be repeated", async () => {
    await pressButton("Kaydet");
    await screen.findByText(/^Telefona kaydedilemedi/);

    repairStorage();
    await saveNote();

    expect(listNotes()).toMatchObject([{ text: "Süne var" }]);
  });
});
