import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";

import { getRecordStore } from "../../src/domain/sync/activeRecords";
import { saveRecords } from "../../src/domain/sync/recordActions";
import { getVisibleData } from "../../src/domain/sync/syncEntry";
import type { Coordinate } from "../../src/shared/utils/geometry";
import { buildField } from "../builders/records";
import { buildPermission } from "../fakePhotoPicker";
import { renderApp, signInFarmer } from "../renderApp";

export const TEXT_LABEL = "Ne gördünüz?";
export const FIELD = buildField();
export const GPS_POSITION = { lat: 37.802, lng: 32.701 };
export const TAPPED_POSITION = { lat: 37.8005, lng: 32.7035 };

export function buildPosition({ lat, lng }: Coordinate) {
  return { coords: { latitude: lat, longitude: lng } } as Location.LocationObject;
}

export function listNotes() {
  const entries = getRecordStore().listEntries();
  return entries.flatMap((entry) => (entry.kind === "note" && getVisibleData(entry)) || []);
}

export async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function enterText(text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(TEXT_LABEL), text));
}

export async function tapMap() {
  await act(async () => screen.getByTestId("map").props.onPress(TAPPED_POSITION));
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).not.toBeOnTheScreen());
}

export async function saveNote() {
  await pressButton("Kaydet");
  await waitForEditorToClose();
}

export function openNewNote() {
  return renderApp("NoteEditor", { fieldId: FIELD.id });
}

/** Signs in a farmer who stands in `FIELD`. The test file must mock `expo-location`. */
export async function signInAtField() {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue(buildPermission({ granted: true, canAskAgain: true }));
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(GPS_POSITION));
  await signInFarmer();
  await saveRecords("field", [FIELD]);
}
