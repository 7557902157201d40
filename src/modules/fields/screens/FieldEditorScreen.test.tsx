import { StackActions } from "@react-navigation/native";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";

import { buildCircle } from "../../../../test/builders/boundaries";
import { buildBudgetEntry, buildField, buildNote } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { failStorageMethod } from "../../../../test/storageFaults";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { getRecordStore } from "../../../domain/sync/activeRecords";
import { saveRecords } from "../../../domain/sync/recordActions";
import type { MapViewProps } from "../../../shared/device/map";
import { computeCenter, type Coordinate } from "../../../shared/utils/geometry";

jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const FIELD = buildField();

const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole("button", { name }));
const getMapProps = () => screen.getByTestId("map").props as MapViewProps;
const getDrawing = () => getMapProps().shapes?.at(-1)?.points;
const getPendingData = (id: string) => getRecordStore().getEntry(id)?.pendingWrite?.data;

// What the native stack dispatches for the iOS edge swipe.
const swipeBack = () => act(() => navigationRef.dispatch(StackActions.pop()));

function tapMap(points: Coordinate[]) {
  for (const point of points) fireEvent(screen.getByTestId("map"), "press", point);
}

async function openSavedField(field = FIELD) {
  await saveRecords("field", [field]);
  await renderApp("FieldEditor", { fieldId: field.id });
}

async function deleteOpenField() {
  await pressButton("Tarlayı sil");
  await pressButton("Sil");
  await screen.findByText("İlk tarlanızı ekleyin");
}

beforeEach(async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockClear();
  await signInFarmer({ provinceCenter: { lat: 39, lng: 35 } });
});

describe("a new field", () => {
  test("starts on the province when location is denied", async () => {
    await renderApp("FieldEditor");

    expect(computeCenter(getMapProps().initialBounds).lat).toBeCloseTo(39);
  });

  test("starts on the farmer's fields without asking for the location", async () => {
    await saveRecords("field", [FIELD]);

    await renderApp("FieldEditor");

    expect(computeCenter(getMapProps().initialBounds).lat).toBeCloseTo(37.8015, 4);
    expect(getMapProps().shapes?.[0]?.points).toEqual(FIELD.polygon);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("explains why it cannot centre on a denied location", async () => {
    await renderApp("FieldEditor");

    await pressButton("Konumuma git");

    expect(await screen.findByText(/^Konum izni kapalı/)).toBeOnTheScreen();
  });

  test("shows the live area and the edge lengths", async () => {
    await renderApp("FieldEditor");
    fireEvent(screen.getByTestId("map"), "boundsChange", {
      south: 37.8,
      west: 32.7,
      north: 37.805,
      east: 32.705,
    });

    tapMap(FIELD.polygon);

    expect(screen.getByText("11,7 ha (117 dekar)")).toBeOnTheScreen();
    expect(screen.getAllByText("333 m")).toHaveLength(2);
  });

  test("restores cleared corners with undo", async () => {
    await renderApp("FieldEditor");
    tapMap(FIELD.polygon);
    await pressButton("Temizle");
    expect(getDrawing()).toEqual([]);

    await pressButton("Geri al");

    expect(getDrawing()).toEqual(FIELD.polygon);
  });

  test("requires a name, a crop and an irrigation type", async () => {
    await renderApp("FieldEditor");
    tapMap(FIELD.polygon);
    await pressButton("Devam et");

    await pressButton("Tarlayı kaydet");

    for (const message of ["Tarlanıza bir ad verin.", "Ürünü seçin.", "Sulama türünü seçin."]) {
      expect(await screen.findAllByText(message)).not.toHaveLength(0);
    }
    expect(getRecordStore().listEntries()).toEqual([]);
  });

  test("asks before a drawing is discarded", async () => {
    await renderApp("FieldEditor");
    tapMap(FIELD.polygon);

    await pressButton("Kapat");

    expect(await screen.findByText("Kaydetmeden çıkılsın mı?")).toBeOnTheScreen();
  });

  test("returns from the details to the drawing on a swipe back", async () => {
    await renderApp("FieldEditor");
    tapMap(FIELD.polygon);
    await pressButton("Devam et");

    swipeBack();

    expect(getDrawing()).toEqual(FIELD.polygon);
    expect(screen.queryByText("Kaydetmeden çıkılsın mı?")).toBeNull();
  });

  test("closes from the details for a navigation that is not a way back", async () => {
    await renderApp("FieldEditor");
    tapMap(FIELD.polygon);
    await pressButton("Devam et");

    await act(async () => navigationRef.dispatch(StackActions.popTo("Tabs", { screen: "Fields" })));

    expect(navigationRef.getCurrentRoute()?.name).toBe("Fields");
  });

  test("cannot be started by a farmer with 50 fields", async () => {
    await saveRecords(
      "field",
      Array.from({ length: 50 }, () => buildField()),
    );

    await renderApp("FieldEditor");

    expect(screen.getByText("50 tarla sınırına ulaştınız")).toBeOnTheScreen();
  });
});

describe("a saved field", () => {
  test("takes a tapped corner into the nearest edge and saves the new area", async () => {
    const corner = { lat: 37.799, lng: 32.702 };
    await openSavedField();
    await pressButton("Sınırı düzenle");

    tapMap([corner]);
    await pressButton("Devam et");
    await pressButton("Tarlayı kaydet");

    await screen.findByText("Tarla kaydedildi");
    expect(getPendingData(FIELD.id)).toEqual({
      ...FIELD,
      polygon: [FIELD.polygon[0], corner, ...FIELD.polygon.slice(1)],
      areaHa: expect.closeTo(13.69),
    });
  });

  test("returns from the boundary to the details on a swipe back", async () => {
    await openSavedField();
    await pressButton("Sınırı düzenle");

    swipeBack();

    expect(screen.getByDisplayValue("Kuyubaşı")).toBeOnTheScreen();
  });

  test("closes once saved", async () => {
    await openSavedField();
    fireEvent.changeText(screen.getByDisplayValue("Kuyubaşı"), "Dere Kenarı");

    await pressButton("Tarlayı kaydet");

    await waitFor(() => expect(screen.queryByText("Tarlayı Düzenle")).toBeNull());
  });

  test("loses the selected corner", async () => {
    await openSavedField();
    await pressButton("Sınırı düzenle");

    await pressButton("1. köşe");
    await pressButton("Köşeyi sil");

    expect(getDrawing()).toEqual(FIELD.polygon.slice(1));
  });

  test("refuses a 101st corner", async () => {
    await openSavedField(buildField({ polygon: buildCircle(100) }));
    await pressButton("Sınırı düzenle");

    tapMap([{ lat: 37.81, lng: 32.7 }]);

    expect(screen.getByText("Bir sınırda en çok 100 köşe olabilir.")).toBeOnTheScreen();
    expect(getDrawing()).toHaveLength(100);
  });

  test("is not saved with an invalid boundary", async () => {
    await openSavedField();
    await pressButton("Sınırı düzenle");
    await pressButton("Temizle");
    await pressButton("Geri");

    await pressButton("Tarlayı kaydet");

    // The banner, and the toast of the refused save.
    await waitFor(() =>
      expect(screen.getAllByText("Sınır için en az 3 farklı köşe gerekir.")).toHaveLength(2),
    );
    expect(getPendingData(FIELD.id)).toEqual(FIELD);
  });

  test("keeps the form when the phone's storage fails", async () => {
    await openSavedField();
    failStorageMethod("multiSet");

    await pressButton("Tarlayı kaydet");

    expect(await screen.findByText(/^Telefona kaydedilemedi/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Kuyubaşı")).toBeOnTheScreen();
  });

  test("is kept when the deletion is cancelled", async () => {
    await openSavedField();
    await pressButton("Tarlayı sil");
    expect(screen.getByText(/notları ve uydu gözlemleri de silinir/)).toBeOnTheScreen();

    await pressButton("Vazgeç");

    expect(getPendingData(FIELD.id)).toEqual(FIELD);
  });

  test("is deleted with its own unsent notes only", async () => {
    const [ownNote, otherNote] = [buildNote({ fieldId: FIELD.id }), buildNote()];
    await saveRecords("note", [ownNote, otherNote]);
    await openSavedField();

    await deleteOpenField();

    expect(getPendingData(ownNote.id)).toBeUndefined();
    expect(getPendingData(otherNote.id)).toEqual(otherNote);
  });

  test("is detached from unsent budget entries on deletion", async () => {
    const entry = buildBudgetEntry({ fieldId: FIELD.id });
    await saveRecords("budget_entry", [entry]);
    await openSavedField();

    await deleteOpenField();

    expect(getPendingData(entry.id)).toEqual({ ...entry, fieldId: null });
  });
});
