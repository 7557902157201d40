import { StackActions } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { buildCircle } from "../../../../test/builders/boundaries";
import { buildField } from "../../../../test/builders/records";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { saveRecords } from "../../../domain/sync/recordActions";
import type { ImportedShape } from "../../../services/fieldImport/boundaryFiles";

jest.mock("expo-document-picker");

const SHAPE: ImportedShape = {
  name: "Karakaya 112/7",
  polygon: buildCircle(8),
  areaHa: 11.06,
  error: null,
  droppedHoleCount: 0,
  isSimplified: false,
};

let api: FakeApi;

async function chooseFiles(sizes = [500]) {
  const assets = sizes.map((size, index) => ({
    uri: `file:///cache/${index}.kml`,
    name: `${index}.kml`,
    size,
    lastModified: 0,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await renderApp("FieldImport");
  await userEvent.press(screen.getByRole("button", { name: "Dosya seç" }));
}

async function previewShapes(shapes: ImportedShape[]) {
  api.setResponse("post", "/field-imports", shapes);
  await chooseFiles();
  await screen.findByText("Tarlaları seçin");
}

beforeEach(async () => {
  // Lists set state from timers, which then run only inside act().
  jest.useFakeTimers();
  api = createFakeApi();
  await signInFarmer();
});

test("says that it needs a connection", async () => {
  await renderApp("FieldImport");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("Dosyayı okumak için bağlantı gerekir.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Dosya seç" })).toBeDisabled();
});

test("refuses an oversized file without uploading it", async () => {
  await chooseFiles([500, 5 * 1024 * 1024 + 1]);

  expect(await screen.findByText(/^Dosya çok büyük/)).toBeOnTheScreen();
  expect(api.listRequests("post", "/field-imports")).toEqual([]);
});

test("shows the server's reason for refusing a file", async () => {
  api.setProblem("post", "/field-imports", { status: 422, detail: "Dosya bozuk." });

  await chooseFiles();

  expect(await screen.findByText("Dosya bozuk.")).toBeOnTheScreen();
});

test("lists the shapes of several files together", async () => {
  api.setResponse("post", "/field-imports", [SHAPE]);

  await chooseFiles([500, 500]);

  expect(await screen.findByText("2 sınır bulundu")).toBeOnTheScreen();
});

test("returns from the details to the selection on a swipe back", async () => {
  await previewShapes([SHAPE]);
  await userEvent.press(screen.getByRole("button", { name: "Devam et" }));

  act(() => navigationRef.dispatch(StackActions.pop()));

  expect(screen.getByRole("checkbox", { name: SHAPE.name })).toBeChecked();
});

test("returns from the selection to the choice of a file on Android back", async () => {
  await previewShapes([SHAPE]);

  act(() => navigationRef.goBack());

  expect(screen.getByRole("button", { name: "Dosya seç" })).toBeOnTheScreen();
});

test("lists an unusable shape with its reason and without a checkbox", async () => {
  await previewShapes([{ ...SHAPE, polygon: [], areaHa: null, error: "swapped_coordinates" }]);

  expect(screen.getByText(/^Enlem ile boylam ters/)).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
});

test.each([
  [{ droppedHoleCount: 4 }, "İçindeki 4 boşluk alana dahil edildi."],
  [{ isSimplified: true }, /^8 köşeye indirildi/],
  [
    { polygon: SHAPE.polygon.map(({ lat, lng }) => ({ lat, lng: lng + 6 })) },
    /^Konya merkezine 546 km/,
  ],
])("points out a shape's peculiarity (%#)", async (overrides, expectedNotice) => {
  await previewShapes([{ ...SHAPE, ...overrides }]);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test("leaves a boundary that is already a field unselected", async () => {
  await saveRecords("field", [buildField({ polygon: SHAPE.polygon })]);

  await previewShapes([SHAPE]);

  expect(
    screen.getByRole("checkbox", { name: "“Kuyubaşı” adıyla zaten kayıtlı." }),
  ).not.toBeChecked();
});

describe("two shapes for a farmer with 49 fields", () => {
  beforeEach(async () => {
    await saveRecords(
      "field",
      Array.from({ length: 49 }, () => buildField()),
    );
    await previewShapes([SHAPE, { ...SHAPE, name: "Karakaya 112/8" }]);
  });

  test("cannot both be imported", () => {
    expect(screen.getByText(/Seçimden 1 tarla çıkarın/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Devam et" })).toBeDisabled();
  });

  test("can continue once one is unselected", async () => {
    await userEvent.press(screen.getByRole("checkbox", { name: "Karakaya 112/8" }));

    expect(screen.getByRole("button", { name: "Devam et" })).toBeEnabled();
  });
});
