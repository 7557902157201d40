import { getIstanbulDate } from "../src/shared/utils/dates";
import { buildPriceItem } from "../test/builders/content";
import { getPriceButton, openCategory } from "./support/markets";
import { defineScreenshots } from "./support/screenshots";

const LONG_NAME = "Çinko ve bor katkılı yavaş salınımlı organomineral taban gübresi";

function buildLongItem(id: string) {
  const previous = { date: getIstanbulDate(Date.now() - 6 * 86_400_000), price: "98765432.1000" };
  const latest = { date: getIstanbulDate(), price: "123456789.1234" };
  return buildPriceItem({
    id,
    name: LONG_NAME,
    source: "Güneydoğu Anadolu Tarımsal Girdi Bayileri Birliği",
    unit: "ton",
    price: latest.price,
    quotedOn: latest.date,
    changePct: 25,
    previous,
    history: [previous, latest],
  });
}

defineScreenshots("markets", async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await app.openTab("Markets");
  await getPriceButton(page, "Makarnalık buğday|Durum wheat").waitFor();
  await captureScreen("markets-full");

  await getPriceButton(page, "Makarnalık buğday|Durum wheat").click();
  await app.getButton(t("markets.favorite.add")).click();
  await page.getByRole("img", { name: /₺/ }).click();
  await captureScreen("price-full");
  await app.getText(t("markets.detail.periodHigh")).scrollIntoViewIfNeeded();
  await captureScreen("price-statistics");
  await app.goBack();

  await openCategory(page, t("markets.categories.fertilizer"));
  await getPriceButton(page, "DAP 18-46").waitFor();
  await captureScreen("markets-fertilizer");

  await app.getButton(t("markets.search.open")).click();
  await page.getByRole("searchbox").fill("kinoa");
  await captureScreen("markets-search-empty");
  await page.getByRole("searchbox").fill(t("markets.categories.exchange"));
  await captureScreen("markets-search");
  const isTurkish = await page.evaluate(() => navigator.language === "tr-TR");
  await page.getByRole("searchbox").fill(isTurkish ? "pamuk" : "cotton");
  await getPriceButton(page, "Kütlü pamuk|Seed cotton").click();
  await captureScreen("price-stale");
  await app.goBack();
  await app.getButton(t("markets.search.close")).click();

  await openCategory(page, t("markets.categories.exchange"));
  await app.setOffline(true);
  await captureScreen("markets-offline");
});

defineScreenshots("markets states", async ({ app, page, t, captureScreen }) => {
  const oldItem = buildPriceItem({ name: "Arpa", price: "0.7182", quotedOn: "2016-12-19" });
  await app.interceptApi(/^\/markets\/exchange/, {
    json: [buildLongItem("first"), buildLongItem("second"), oldItem],
  });
  await app.interceptApi(/^\/markets\/wholesale/, "noResponse");
  await app.interceptApi(/^\/markets\/fertilizer/, "serverError");
  await app.interceptApi(/^\/markets\/feed/, { json: [] });
  await app.openApp();
  await app.openTab("Markets");
  await getPriceButton(page, LONG_NAME).first().waitFor();
  await captureScreen("markets-long-values");
  await getPriceButton(page, LONG_NAME).last().scrollIntoViewIfNeeded();
  await captureScreen("markets-long-row");

  await getPriceButton(page, LONG_NAME).last().click();
  await captureScreen("price-long-values");
  await page.getByRole("img", { name: /₺/ }).scrollIntoViewIfNeeded();
  await captureScreen("price-long-chart");
  await app.goBack();
  await getPriceButton(page, "Arpa").click();
  await captureScreen("price-single-quote");
  await app.goBack();

  await openCategory(page, t("markets.categories.wholesale"));
  await captureScreen("markets-loading");
  await openCategory(page, t("markets.categories.fertilizer"));
  await captureScreen("markets-error");
  await openCategory(page, t("markets.categories.feed"));
  await captureScreen("markets-empty");
  await app.getButton(t("markets.search.open")).click();
  await captureScreen("markets-search-incomplete");
});
