import { screen } from "@testing-library/react-native";

import {
  buildPermission,
  buildPickerResult,
  createFakePhotoPicker,
} from "../../../../test/fakePhotoPicker";
import {
  enterText,
  listNotes,
  openNewNote,
  pressButton,
  saveNote,
  signInAtField,
  TEXT_LABEL,
} from "../../../../test/notes/noteEditor";
import { expireSession } from "../../../domain/session/sessionLifecycle";

jest.mock("expo-location");

let picker: ReturnType<typeof createFakePhotoPicker>;

beforeEach(async () => {
  picker = createFakePhotoPicker();
  await signInAtField();
});

test("a fifth photo is left out with a message", async () => {
  picker.launchLibrary.mockResolvedValue(buildPickerResult(5));
  await openNewNote();

  await pressButton("Galeri");

  expect(await screen.findByText(/en çok 4 fotoğraf/)).toBeOnTheScreen();
  expect(screen.getByText("Fotoğraflar (4/4)")).toBeOnTheScreen();
});

test("a photo is removed in the viewer", async () => {
  picker.launchLibrary.mockResolvedValue(buildPickerResult(2));
  await openNewNote();
  await pressButton("Galeri");

  await pressButton("Fotoğraf 2/2");
  await pressButton("Fotoğrafı kaldır");

  expect(await screen.findByText("Fotoğraflar (1/4)")).toBeOnTheScreen();
});

test.each([true, false])(
  "a denied camera (canAskAgain=%s) does not block saving",
  async (canAskAgain) => {
    picker.requestPermission.mockResolvedValue(buildPermission({ granted: false, canAskAgain }));
    await openNewNote();
    await pressButton("Kamera");
    await screen.findByText(/Kamera izni kapalı/);

    await enterText("Süne var");
    await saveNote();

    expect(listNotes()).toMatchObject([{ text: "Süne var", photos: [] }]);
  },
);

test("a photo library that cannot be opened does not block saving", async () => {
  picker.launchLibrary.mockRejectedValue(new Error("ERR_USER_REJECTED_PERMISSIONS"));
  await openNewNote();
  await pressButton("Galeri");
  await screen.findByText(/Fotoğraf eklenemedi/);

  await enterText("Süne var");
  await saveNote();

  expect(listNotes()).toMatchObject([{ text: "Süne var", photos: [] }]);
});

test("the text and a photo taken while the session expired are kept", async () => {
  picker.launchCamera.mockImplementation(async () => {
    expireSession();
    return buildPickerResult(1);
  });
  await openNewNote();
  await enterText("Süne var");

  await pressButton("Kamera");
  await pressButton("Çevrimdışı devam et");

  expect(await screen.findByText("Fotoğraflar (1/4)")).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("Süne var");
});
