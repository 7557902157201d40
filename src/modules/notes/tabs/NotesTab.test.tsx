import { screen, userEvent } from "@testing-library/react-native";

import { buildField, buildNote } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { saveRecords, type RecordData } from "../../../domain/sync/recordActions";

const field = buildField();
const olderNote = buildNote({ fieldId: field.id, text: "Gözlem: pas", tag: "disease" });
const newerNote = buildNote({ fieldId: field.id, text: "Gözlem: süne", tag: "pest", lat: 37.802 });

async function renderNotes(notes: RecordData["note"][]) {
  await signInFarmer();
  await saveRecords("field", [field]);
  await saveRecords("note", notes);
  await renderApp("FieldDetail", { fieldId: field.id, tab: "notes" });
}

function listNoteTexts() {
  return screen.getAllByText(/^Gözlem/).map((element) => element.props.children);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test("offers to add the first note", async () => {
  await renderNotes([]);

  expect(screen.getByText("Henüz not yok")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Not ekle" })).toBeOnTheScreen();
});

test("lists only this field's notes, newest first", async () => {
  await renderNotes([olderNote, newerNote, buildNote({ text: "Gözlem: başka tarla" })]);

  expect(listNoteTexts()).toEqual(["Gözlem: süne", "Gözlem: pas"]);
});

test("marks a note that has not synced", async () => {
  await renderNotes([olderNote]);

  expect(screen.getByText("Eşitlenecek")).toBeOnTheScreen();
});

test("a tag filters the list and the pins", async () => {
  await renderNotes([olderNote, newerNote]);

  await userEvent.press(screen.getByRole("checkbox", { name: /Zararlı/ }));

  expect(listNoteTexts()).toEqual(["Gözlem: süne"]);
  expect(screen.getByTestId("map").props.markers).toMatchObject([{ coordinate: { lat: 37.802 } }]);
});

test("a pin opens its note", async () => {
  await renderNotes([olderNote, newerNote]);

  await userEvent.press(screen.getByLabelText(/^Hastalık, /));

  expect(await screen.findByDisplayValue("Gözlem: pas")).toBeOnTheScreen();
});

test("the viewer explains a photo that cannot be downloaded", async () => {
  await renderNotes([{ ...olderNote, photos: ["first"] }]);

  await userEvent.press(screen.getByRole("button", { name: "Fotoğraf 1/1" }));

  expect(await screen.findByText(/henüz indirilemedi/)).toBeOnTheScreen();
});

test("the viewer steps to the last photo and no further", async () => {
  await renderNotes([{ ...olderNote, photos: ["first", "second"] }]);
  await userEvent.press(screen.getByRole("button", { name: "Fotoğraf 1/2" }));

  await userEvent.press(screen.getByRole("button", { name: "Sonraki fotoğraf" }));

  expect(screen.getByRole("heading", { name: "Fotoğraf 2/2" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sonraki fotoğraf" })).toBeDisabled();
});
