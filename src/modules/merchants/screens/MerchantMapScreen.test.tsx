import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  buildCoverage,
  buildMerchant,
  buildMerchantGrid,
} from "../../../../test/builders/merchants";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { queryClient } from "../../../domain/cache/queryClient";
import { MAX_CLUSTER_COUNT } from "../../../domain/merchants/MerchantIndex";
import type { Merchant } from "../../../domain/merchants/useMerchants";
import { locateDevice } from "../../../services/device/locateDevice";
import { computeTownBounds } from "../cameraTargets";

jest.mock("../../../services/device/locateDevice");

const PROVINCE_CENTER = { lat: 37.8727, lng: 32.4924 };
const DEVICE_POSITION = { lat: 37.85, lng: 32.45 };
const FERTILIZER_MERCHANT = buildMerchant();
const SEED_MERCHANT = buildMerchant({
  name: "Işık Tohum",
  category: "seed",
  lat: 37.86,
  lng: 32.45,
});
const NEIGHBOURING_MERCHANTS = ["Aksaray", "Niğde"].map((province, index) =>
  buildMerchant({ name: `${province} Gübre`, province, lng: 34 + index }),
);
const DISTANT_MERCHANT = buildMerchant({ name: "Göl Gübre", province: "Van", lng: 43.4 });

let api: FakeApi;

function serveMerchants(merchants: Merchant[]) {
  api.setResponse("get", "/merchants/coverage", buildCoverage(merchants));
  api.setResponse("get", "/merchants", ({ query }) => ({
    items: merchants.filter(({ province }) => province === query.province),
    nextCursor: null,
  }));
}

function findPin(merchant: Merchant) {
  return screen.findByRole("button", { name: new RegExp(`^${merchant.name},`) });
}

async function showList() {
  await userEvent.press(screen.getByRole("button", { name: "Listeyi göster" }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  serveMerchants([FERTILIZER_MERCHANT, SEED_MERCHANT, ...NEIGHBOURING_MERCHANTS, DISTANT_MERCHANT]);
  jest.mocked(locateDevice).mockReset();
  jest.mocked(locateDevice).mockResolvedValue({ status: "found", coordinate: DEVICE_POSITION });
  await signInFarmer({ provinceCenter: PROVINCE_CENTER });
});

test("shows the province's merchants while the location is pending", async () => {
  jest.mocked(locateDevice).mockReturnValue(new Promise(() => {}));

  await renderApp("MerchantMap");

  expect(await findPin(FERTILIZER_MERCHANT)).toBeOnTheScreen();
  expect(screen.getByTestId("map").props.initialBounds).toEqual(computeTownBounds(PROVINCE_CENTER));
});

test("a category chip hides the other categories", async () => {
  await renderApp("MerchantMap");
  const fertilizerPin = await findPin(FERTILIZER_MERCHANT);

  await userEvent.press(screen.getByRole("checkbox", { name: "Tohum" }));

  expect(await findPin(SEED_MERCHANT)).toBeOnTheScreen();
  expect(fertilizerPin).not.toBeOnTheScreen();
});

test("the pin sheet gives the distance from the phone", async () => {
  await renderApp("MerchantMap");

  await userEvent.press(await findPin(SEED_MERCHANT));

  expect(await screen.findByText("Tohum · 1,1 km")).toBeOnTheScreen();
});

test("without a location, the distance is labelled as from the province centre", async () => {
  jest.mocked(locateDevice).mockResolvedValue({ status: "denied" });

  await renderApp("MerchantMap", { merchantId: SEED_MERCHANT.id });

  expect(await screen.findByText("Tohum · Konya merkezine 4 km")).toBeOnTheScreen();
});

test("Directions hands only the destination to the maps app", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp("MerchantMap", { merchantId: SEED_MERCHANT.id });

  await userEvent.press(await screen.findByRole("button", { name: "Yol tarifi al" }));

  expect(openUrl).toHaveBeenCalledWith("https://maps.apple.com/?daddr=37.86,32.45");
});

test("panning to another province shows its merchants", async () => {
  await renderApp("MerchantMap");
  await findPin(SEED_MERCHANT);

  fireEvent(screen.getByTestId("map"), "boundsChange", computeTownBounds(DISTANT_MERCHANT));

  expect(await findPin(DISTANT_MERCHANT)).toBeOnTheScreen();
});

test("requests name provinces and no position", async () => {
  await renderApp("MerchantMap");
  await showList();
  await screen.findByText("Niğde Gübre");

  expect(api.listRequests("get", "/merchants").map(({ query }) => query)).toEqual([
    { province: "Konya" },
    { province: "Aksaray" },
    { province: "Niğde" },
  ]);
});

test("every page of a province is loaded", async () => {
  serveMerchants([FERTILIZER_MERCHANT, SEED_MERCHANT]);
  api.setResponse("get", "/merchants", ({ query }) =>
    query.cursor
      ? { items: [SEED_MERCHANT], nextCursor: null }
      : { items: [FERTILIZER_MERCHANT], nextCursor: FERTILIZER_MERCHANT.id },
  );

  await renderApp("MerchantMap");

  expect(await findPin(SEED_MERCHANT)).toBeOnTheScreen();
});

test("a province that exceeds one cache entry is restored while offline", async () => {
  const largeMerchant = { ...FERTILIZER_MERCHANT, name: "a".repeat(310_000) };
  api.setResponse("get", "/merchants", ({ query }) =>
    query.cursor
      ? { items: [{ ...largeMerchant, id: "second-large" }, SEED_MERCHANT], nextCursor: null }
      : { items: [largeMerchant], nextCursor: "page-2" },
  );
  api.setResponse("get", "/merchants/coverage", buildCoverage([SEED_MERCHANT]));
  await renderApp("MerchantMap");
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain("page-2"));
  screen.unmount();
  queryClient.clear();

  api.simulateTimeout("get", "/merchants");
  await renderApp("MerchantMap");

  expect(await findPin(SEED_MERCHANT)).toBeOnTheScreen();
});

test("20,000 merchants in view render a bounded number of markers", async () => {
  jest.mocked(locateDevice).mockResolvedValue({ status: "denied" });
  serveMerchants(buildMerchantGrid(computeTownBounds(PROVINCE_CENTER)));

  await renderApp("MerchantMap");

  await screen.findByText("Üye İş Yerleri · 20.000", {}, { timeout: 60_000 });
  expect(screen.getByTestId("map").props.markers.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
});

test("when tiles fail, a notice opens the list, which is ordered by distance", async () => {
  await renderApp("MerchantMap");
  await findPin(SEED_MERCHANT);
  act(() => onlineManager.setOnline(false));
  await screen.findByText("Harita yüklenemedi");

  await userEvent.press(screen.getByRole("button", { name: "Listeyi aç" }));

  const names = await screen.findAllByText(/^(Bereket Tarım|Işık Tohum)$/);
  expect(names.map((name) => name.props.children)).toEqual(["Işık Tohum", "Bereket Tarım"]);
});

test("searching for a distant province loads its merchants", async () => {
  await renderApp("MerchantMap");
  await showList();

  fireEvent.changeText(screen.getByRole("searchbox"), "van");

  expect(await screen.findByText("Göl Gübre")).toBeOnTheScreen();
});

test("Card Loan lists the nearest merchants without prompting for the location", async () => {
  api.setResponse("get", "/card-loan", {
    totalLimit: "1.00",
    usedAmount: "0.00",
    availableLimit: "1.00",
    currency: "TRY",
    syncedAt: "2027-05-13T06:40:00Z",
  });

  await renderApp("CardLoan");

  expect(await screen.findByText("Tohum · 1,1 km")).toBeOnTheScreen();
  expect(jest.mocked(locateDevice).mock.calls).toEqual([[{ canPrompt: false }]]);
});
