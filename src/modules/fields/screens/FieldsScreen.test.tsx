import { onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent } from "@testing-library/react-native";

import { serveFields } from "../../../../test/builders/fields";
import { buildField } from "../../../../test/builders/records";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import type { Profile } from "../../../domain/session/sessionStore";
import type { Schemas } from "../../../services/api/apiTypes";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { computeBounds } from "../../../shared/utils/geometry";

const FIELD = buildField({ name: "Kuyubaşı", areaHa: 12.4 });
const SECOND_FIELD = buildField({ name: "Söğütlü", areaHa: 4.7 });

let api: FakeApi;

async function openFieldList(fields = [FIELD], profile: Partial<Profile> = {}) {
  serveFields(api, fields);
  await signInFarmer(profile);
  await renderApp("Tabs", { screen: "Fields" });
  await screen.findByText("Varsayılan");
}

function setHealth(
  reading: Partial<Schemas["HealthReading"]> | null,
  status: Schemas["AnalysisStatus"] = "up_to_date",
) {
  const latest = reading && {
    date: getIstanbulDate(),
    healthIndex: 0.31,
    healthLevel: "weak" as const,
    cropStage: "mid_season" as const,
    isLowConfidence: false,
    overlay: { id: "1", fieldId: FIELD.id, bounds: computeBounds(FIELD.polygon) },
    ...reading,
  };
  api.setResponse("get", "/field-health", [
    { fieldId: FIELD.id, areaHa: FIELD.areaHa, status, checkedAt: null, latest },
  ]);
}

beforeEach(() => {
  // Lists set state from timers, which then run only inside act().
  jest.useFakeTimers();
  api = createFakeApi();
});

test("totals the fields", async () => {
  await openFieldList([FIELD, SECOND_FIELD]);

  expect(screen.getByText("2 tarla · 17,1 ha (171 dekar)")).toBeOnTheScreen();
});

test("offers to compare two fields", async () => {
  await openFieldList([FIELD, SECOND_FIELD]);

  expect(screen.getByRole("button", { name: "Karşılaştır" })).toBeOnTheScreen();
});

test("offers no comparison for one field", async () => {
  await openFieldList();

  expect(screen.queryByRole("button", { name: "Karşılaştır" })).toBeNull();
});

test("marks the field chosen as the default", async () => {
  await openFieldList([FIELD, SECOND_FIELD], { defaultFieldId: SECOND_FIELD.id });

  expect(screen.getByRole("button", { name: "Söğütlü" })).toHaveTextContent(/Varsayılan/);
});

test("shows the index with its level in mid-season", async () => {
  setHealth({});

  await openFieldList();

  expect(await screen.findByText("0,31")).toBeOnTheScreen();
  expect(screen.getByText("Zayıf")).toBeOnTheScreen();
});

test("shows the stage of a young crop instead of a level", async () => {
  setHealth({ healthLevel: null, cropStage: "initial" });

  await openFieldList();

  expect(await screen.findByText("Çıkış")).toBeOnTheScreen();
  expect(screen.queryByText("Zayıf")).toBeNull();
});

test("shows the date of an old index", async () => {
  setHealth({ date: "2025-05-13" });

  await openFieldList();

  expect(await screen.findByText("13 May 2025")).toBeOnTheScreen();
});

test.each([
  ["analysing", "İnceleniyor"],
  ["up_to_date", "Görüntü yok"],
] as const)("explains a missing index with the status %s", async (status, expectedText) => {
  setHealth(null, status);

  await openFieldList();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("offers a retry when the health request fails", async () => {
  api.setProblem("get", "/field-health", { status: 503 });
  await openFieldList();
  await screen.findByText("Sağlık değerleri yüklenemedi");

  setHealth({});
  await userEvent.press(screen.getByRole("button", { name: "Yenile" }));

  expect(await screen.findByText("0,31")).toBeOnTheScreen();
});

test("shows when the health was last updated while offline", async () => {
  setHealth({});
  await openFieldList();
  await screen.findByText("0,31");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/^Son güncelleme: /)).toBeOnTheScreen();
});
