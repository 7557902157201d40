import { act, screen } from "@testing-library/react-native";
import * as Location from "expo-location";

import { buildPermission } from "../../../../test/fakePhotoPicker";
import {
  buildPosition,
  enterText,
  FIELD,
  GPS_POSITION,
  listNotes,
  openNewNote,
  pressButton,
  saveNote,
  signInAtField,
  tapMap,
  TAPPED_POSITION,
} from "../../../../test/notes/noteEditor";
import { renderApp } from "../../../../test/renderApp";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

jest.mock("expo-location");

const requestLocationPermission = jest.mocked(Location.requestForegroundPermissionsAsync);
const getPosition = jest.mocked(Location.getCurrentPositionAsync);

beforeEach(signInAtField);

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
  await renderApp("NoteEditor", { fieldId: FIELD.id, location: TAPPED_POSITION });

  await enterText("Zayıf bölge");
  await saveNote();

  expect(listNotes()).toMatchObject([TAPPED_POSITION]);
});

test("a GPS position far from the field is pointed out", async () => {
  getPosition.mockResolvedValue(buildPosition({ lat: 37.903, lng: 32.702 }));

  await openNewNote();

  expect(await screen.findByText("İşaret tarladan 11,1 km uzakta.")).toBeOnTheScreen();
});

describe("with location denied", () => {
  beforeEach(async () => {
    requestLocationPermission.mockResolvedValue(
      buildPermission({ granted: false, canAskAgain: false }),
    );
    await openNewNote();
    await enterText("Süne var");
  });

  test("saving opens the map to ask for a pin", async () => {
    await pressButton("Kaydet");

    expect(
      await screen.findByRole("heading", { name: "Notun yerini işaretleyin" }),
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
