import { screen, userEvent } from "@testing-library/react-native";

import { buildPriceItem } from "../../../../test/builders/content";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp } from "../../../../test/renderApp";
import { failStorageMethod } from "../../../../test/storageFaults";

const WHEAT = buildPriceItem({
  changePct: 1.23,
  previous: { date: "2027-05-10", price: "16.2000" },
  history: [
    { date: "2027-04-14", price: "15.6000" },
    { date: "2027-04-20", price: "15.4700" },
    { date: "2027-05-10", price: "16.2000" },
    { date: "2027-05-13", price: "16.4000" },
  ],
});
const BARLEY = buildPriceItem({ name: "Arpa", price: "0.7182", changePct: -1.08 });
const SPINACH = buildPriceItem({ name: "Ispanak", category: "wholesale" });

let api: FakeApi;

function servePrices(...items: (typeof WHEAT)[]) {
  api.setResponse("get", "/markets/{category}", ({ url }) =>
    items.filter((item) => url.endsWith(item.category)),
  );
}

async function renderMarkets() {
  await renderApp("Tabs", { screen: "Markets" });
  await screen.findByRole("button", { name: /^Ekmeklik buğday/ });
}

async function searchPrices(text: string) {
  await userEvent.press(screen.getByRole("button", { name: "Ürün ara" }));
  await userEvent.paste(screen.getByPlaceholderText("Piyasalarda ara"), text);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-05-13T09:00:00Z") });
  api = createFakeApi();
  servePrices(WHEAT, BARLEY, SPINACH);
});

test("a row states the price, unit, change, source and update time", async () => {
  await renderMarkets();

  expect(screen.getByRole("button", { name: /^Arpa/ })).toHaveAccessibleName(
    "Arpa, ₺0,7182 / kg, %1,08 azaldı, Ova Borsası, bugün 09:30",
  );
});

test("an old price that was imported today shows its own date and no change", async () => {
  const oldItem = buildPriceItem({ name: "Yulaf", quotedOn: "2027-05-09", changePct: 2 });
  servePrices(WHEAT, { ...oldItem, updatedAt: WHEAT.updatedAt });

  await renderMarkets();

  const row = screen.getByRole("button", { name: /^Yulaf/ });
  expect(row).toHaveTextContent(/kg · 9 May.*Eski fiyat/);
  expect(row).not.toHaveTextContent(/%/);
});

test("rows name their source when a category has several", async () => {
  servePrices(WHEAT, { ...BARLEY, source: "Yayla Borsası" });

  await renderMarkets();

  expect(screen.getByText("Yayla Borsası")).toBeOnTheScreen();
});

test("a category that was never opened shows its cache when the server is unreachable", async () => {
  await renderMarkets();
  api.simulateTimeout("get", "/markets/{category}");

  await userEvent.press(screen.getByRole("tab", { name: "Hal" }));

  expect(await screen.findByText("Son güncelleme: bugün 12:00")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Ispanak/ })).toBeOnTheScreen();
});

test("search covers other categories and ignores Turkish letters", async () => {
  await renderMarkets();

  await searchPrices("ispanak");

  expect(screen.getByRole("button", { name: /₺/ })).toHaveAccessibleName(/^Ispanak/);
});

test("search names the categories that it could not load", async () => {
  api.setResponse("get", "/markets/{category}", ({ url }) => {
    if (url.endsWith("fuel")) throw new Error("category=fuel is unavailable");
    return url.endsWith("exchange") ? [WHEAT] : [];
  });
  await renderMarkets();

  await searchPrices("mazot");

  expect(await screen.findByText(/^Akaryakıt fiyatları yüklenemedi/)).toBeOnTheScreen();
});

test("a favourite moves to the top", async () => {
  await renderMarkets();
  await userEvent.press(screen.getByRole("button", { name: /^Arpa/ }));

  await userEvent.press(screen.getByRole("button", { name: "Favorilere ekle" }));
  await screen.findByRole("button", { name: "Favorilerden çıkar" });
  await userEvent.press(screen.getByRole("button", { name: "Geri" }));

  expect(screen.getAllByRole("button", { name: /₺/ })[0]).toHaveAccessibleName(/^Arpa, Favori/);
});

describe("price detail", () => {
  test("compares with the previous quoted day across missing days", async () => {
    await renderApp("PriceDetail", { category: "exchange", itemId: WHEAT.id });

    expect(await screen.findByText("10 Mayıs fiyatına göre +\u2060₺0,20")).toBeOnTheScreen();
  });

  test("summarizes the chart with the dates of its quotes", async () => {
    await renderApp("PriceDetail", { category: "exchange", itemId: WHEAT.id });

    expect(await screen.findByLabelText(/fiyat grafiği/)).toHaveAccessibleName(
      "14 Nisan 2027 – 13 Mayıs 2027 fiyat grafiği. İlk fiyat ₺15,60, son fiyat ₺16,40, en düşük ₺15,47, en yüksek ₺16,40.",
    );
  });

  test("reports a favourite that could not be saved", async () => {
    await renderApp("PriceDetail", { category: "exchange", itemId: WHEAT.id });
    const button = await screen.findByRole("button", { name: "Favorilere ekle" });
    failStorageMethod("multiSet");

    await userEvent.press(button);

    expect(await screen.findByText(/^Telefona kaydedilemedi/)).toBeOnTheScreen();
  });

  test("says when the item is withdrawn", async () => {
    await renderApp("PriceDetail", { category: "exchange", itemId: "withdrawn" });

    expect(await screen.findByText("Bu fiyat artık yayımlanmıyor")).toBeOnTheScreen();
  });
});
