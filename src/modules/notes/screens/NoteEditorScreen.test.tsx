import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";

import { buildField, buildNote } from "../../../../test/builders/records";
import {
  buildPermission,
  buildPickerResult,
  createFakePhotoPicker,
} from "../../../../test/fakePhotoPicker";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { restartApp } from "../../../../test/restartApp";
import { failStorageMethod, repairStorage } from "../../../../test/storageFaults";
import { expireSession } from "../../../domain/session/sessionLifecycle";
import { getRecordStore } from "../../../domain/sync/activeRecords";
import { deleteRecords, saveRecords } from "../../../domain/sync/recordActions";
import { getVisibleData } from "../../../domain/sync/syncEntry";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const TEXT_LABEL = "Ne gördünüz?";
const GPS_POSITION = { lat: 37.802, lng: 32.701 };
const TAPPED_POSITION = { lat: 37.8005, lng: 32.7035 };
const field = buildField();
const note = buildNote({ fieldId: field.id });

const requestLocationPermission = jest.mocked(Location.requestForegroundPermissionsAsync);
const getPosition = jest.mocked(Location.getCurrentPositionAsync);
let picker: ReturnType<typeof createFakePhotoPicker>;

function buildPosition({ lat, lng }: typeof GPS_POSITION) {
  return { coords: { latitude: lat, longitude: lng } } as Location.LocationObject;
}

function listNotes() {
  const entries = getRecordStore().listEntries();
  return entries.flatMap((entry) => (entry.kind === "note" && getVisibleData(entry)) || []);
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

async function enterText(text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(TEXT_LABEL), text));
}

async function tapMap() {
  await act(async () => screen.getByTestId("map").props.onPress(TAPPED_POSITION));
}

function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).not.toBeOnTheScreen());
}

async function saveNote() {
  await pressButton("Kaydet");
  await waitForEditorToClose();
}

function openNewNote() {
  return renderApp("NoteEditor", { fieldId: field.id });
}

beforeEach(async () => {
  picker = createFakePhotoPicker();
  requestLocationPermission.mockResolvedValue(
    buildPermission({ granted: true, canAskAgain: true }),
  );
  getPosition.mockResolvedValue(buildPosition(GPS_POSITION));
  await signInFarmer();
  await saveRecords("field", [field]);
});

test("saves the text, tag, photo and GPS position", async () => {
  await openNewNote();

  await userEvent.press(screen.getByRole("radio", { name: /Zararlı/ }));
  await enterText(" Süne var\n");
  await pressButton("Kamera");
  await screen.findByText("Fotoğraflar (1/4)");
  await saveNote();

  expect(listNotes()).toMatchObject([
    {
      fieldId: field.id,
      text: "Süne var",
      tag: "pest",
      photos: [expect.any(String)],
      ...GPS_POSITION,
    },
  ]);
});

test("refuses a note without text or photo", async () => {
  await openNewNote();

  await enterText("  ");
  await pressButton("Kaydet");

  expect(await screen.findByText("Bir not yazın ya da fotoğraf ekleyin.")).toBeOnTheScreen();
  expect(listNotes()).toEqual([]);
});

test("accepts 1,000 characters, counting an emoji as one", async () => {
  await openNewNote();

  await enterText("🌾".repeat(1000));
  await saveNote();

  expect(listNotes()).toMatchObject([{ text: "🌾".repeat(1000) }]);
});

test("keeps a longer text and says how much to remove", async () => {
  await openNewNote();

  await enterText("a".repeat(1003));

  expect(await screen.findByText(/3 karakter kısaltın/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("a".repeat(1003));
});

describe("photos", () => {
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
});

describe("with location denied", () => {
  beforeEach(async () => {
    requestLocationPermission.mockResolvedValue(
      buildPermission({ granted: false, canAskAgain: false }),
    );
    await openNewNote();
    await enterText("Süne var");
  });

  test("saving asks for a pin", async () => {
    await pressButton("Kaydet");

    expect(
      await screen.findByText("Haritaya dokunarak notun yerini işaretleyin."),
    ).toBeOnTheScreen();
  });

  test("a pin placed by hand is saved", async () => {
    await tapMap();
    await saveNote();

    expect(listNotes()).toMatchObject([TAPPED_POSITION]);
  });

  test("the phone's settings can be opened", async () => {
    await pressButton("Ayarları aç");

    expect(getDeviceAdapters().openSystemSettings).toHaveBeenCalled();
  });
});

describe("pin", () => {
  test("a late GPS position does not move a pin placed by hand", async () => {
    let resolvePosition = (_position: Location.LocationObject) => {};
    getPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await openNewNote();
    await enterText("Süne var");

    await tapMap();
    await act(async () => resolvePosition(buildPosition(GPS_POSITION)));
    await saveNote();

    expect(listNotes()).toMatchObject([TAPPED_POSITION]);
  });

  test("the location of a problem zone replaces GPS", async () => {
    await renderApp("NoteEditor", { fieldId: field.id, location: TAPPED_POSITION });

    await enterText("Zayıf bölge");
    await saveNote();

    expect(listNotes()).toMatchObject([TAPPED_POSITION]);
  });

  test("a GPS position far from the field is pointed out", async () => {
    getPosition.mockResolvedValue(buildPosition({ lat: 37.903, lng: 32.702 }));

    await openNewNote();

    expect(await screen.findByText("İşaret tarladan 11,1 km uzakta.")).toBeOnTheScreen();
  });
});

describe("draft", () => {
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
    "none is left after %j",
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
    getPosition.mockResolvedValue(buildPosition(TAPPED_POSITION));

    await restartApp();
    await openNewNote();
    await saveNote();

    expect(listNotes()).toMatchObject([{ text: "Süne var", ...GPS_POSITION }]);
  });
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

describe("a stored note", () => {
  beforeEach(async () => {
    await saveRecords("note", [note]);
    await renderApp("NoteEditor", { fieldId: field.id, noteId: note.id });
  });

  test("keeps its id, date and pin when its text is edited", async () => {
    await enterText("Pas yayılmış");
    await saveNote();

    expect(listNotes()).toEqual([{ ...note, text: "Pas yayılmış" }]);
  });

  test("is not written again when saved unchanged", async () => {
    const entry = getRecordStore().getEntry(note.id);

    await saveNote();

    expect(getRecordStore().getEntry(note.id)).toBe(entry);
  });

  test("is deleted after confirmation", async () => {
    await pressButton("Notu sil");
    expect(listNotes()).toEqual([note]);

    await pressButton("Sil");
    await waitForEditorToClose();

    expect(listNotes()).toEqual([]);
  });

  test("keeps the typed text when it is deleted elsewhere", async () => {
    await enterText("Pas yayılmış");

    await act(() => deleteRecords("note", [note.id]));

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("Pas yayılmış");
  });
});
