import { act, screen, userEvent } from "@testing-library/react-native";

import { buildNote } from "../../../../test/builders/records";
import { createFakePhotoPicker } from "../../../../test/fakePhotoPicker";
import {
  enterText,
  FIELD,
  GPS_POSITION,
  listNotes,
  openNewNote,
  pressButton,
  saveNote,
  signInAtField,
  TEXT_LABEL,
  waitForEditorToClose,
} from "../../../../test/notes/noteEditor";
import { renderApp } from "../../../../test/renderApp";
import { getRecordStore } from "../../../domain/sync/activeRecords";
import { deleteRecords, saveRecords } from "../../../domain/sync/recordActions";

jest.mock("expo-location");

beforeEach(signInAtField);

test("saves the text, tag, photo and GPS position", async () => {
  createFakePhotoPicker();
  await openNewNote();

  await userEvent.press(screen.getByRole("radio", { name: /Zararlı/ }));
  await enterText(" Süne var\n");
  await pressButton("Kamera");
  await screen.findByText("Fotoğraflar (1/4)");
  await saveNote();

  expect(listNotes()).toMatchObject([
    {
      fieldId: FIELD.id,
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

describe("a stored note", () => {
  const note = buildNote({ fieldId: FIELD.id });

  beforeEach(async () => {
    await saveRecords("note", [note]);
    await renderApp("NoteEditor", { fieldId: FIELD.id, noteId: note.id });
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
