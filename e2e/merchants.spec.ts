import { expect, test } from "./support/fixtures";
import {
  allowLocation,
  denyLocation,
  measureDistanceFromMapCenter,
  openMerchantMap,
} from "./support/merchants";

const KONYA_CENTER = { lat: 37.8727, lng: 32.4924 };
const KARAMAN_POSITION = { lat: 37.1759, lng: 33.2287 };
const BEREKET_TARIM_POSITION = { lat: 37.879, lng: 32.504 };
const TOLERANCE_METERS = 200;
const LEAFLET_RESIZE_DEBOUNCE_MS = 200;

test("acceptance 3: with location denied, the map centres on Konya and its merchants", async ({
  app,
  page,
  t,
}) => {
  await denyLocation(page);
  await app.signInNewFarmer("minimal");

  await openMerchantMap(app, t);

  await expect(app.getText("Konum izni kapalı.")).toBeVisible();
  await expect(app.getButton("Bereket Tarım, Gübre")).toBeInViewport();
  expect(await measureDistanceFromMapCenter(page, KONYA_CENTER)).toBeLessThan(TOLERANCE_METERS);
});

test("the map centres on a farmer who is outside their province", async ({ app, page, t }) => {
  await allowLocation(page, KARAMAN_POSITION);
  await app.signInNewFarmer("minimal");

  await openMerchantMap(app, t);

  await expect(page.getByRole("heading", { name: "Üye İş Yerleri · 5" })).toBeVisible();
  expect(await measureDistanceFromMapCenter(page, KARAMAN_POSITION)).toBeLessThan(TOLERANCE_METERS);
});

test("a tap on a cluster reveals its merchants", async ({ app, page, t }) => {
  await denyLocation(page);
  await app.signInNewFarmer("minimal");
  await openMerchantMap(app, t);

  await app.getButton("4 iş yeri").click();
  await app.getButton("Işık Ziraat, Zirai ilaç").click();

  await expect(page.getByRole("heading", { name: "Işık Ziraat" })).toBeInViewport();
});

test("a nearby merchant on Card Loan opens on the map", async ({ app, page }) => {
  await allowLocation(page, KONYA_CENTER);
  await app.signInNewFarmer("minimal");
  await app.openModule("card_loan");

  await app.getButton(/^Bereket Tarım/).click();

  await expect(app.getButton("Yol tarifi al")).toBeInViewport();
  await expect
    .poll(() => measureDistanceFromMapCenter(page, BEREKET_TARIM_POSITION))
    .toBeLessThan(TOLERANCE_METERS);
});

test("the list is searchable after a restart without the server", async ({ app, page, t }) => {
  await denyLocation(page);
  await app.signInNewFarmer("minimal");
  await app.openModule("card_loan");
  await app.getText("Bereket Tarım").waitFor();
  await app.goBack();
  await app.interceptApi(/./, "networkError");
  await page.reload();
  await openMerchantMap(app, t);

  await app.getButton("Listeyi göster").click();
  await page.getByRole("searchbox").fill("ISIK");

  await expect(app.getText("Işık Ziraat")).toBeVisible();
  await expect(app.getText("Bereket Tarım")).toBeHidden();
});

test("the offline notice leaves every pin uncovered on a small phone", async ({ app, page, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await denyLocation(page);
  await app.signInNewFarmer("minimal");
  await openMerchantMap(app, t);
  await app
    .getButton(/^\d+ iş yeri$/)
    .first()
    .waitFor();

  await app.setOffline(true);

  const noticeBox = await app.getText("Harita yüklenemedi").boundingBox();
  const mapBox = await page.getByTestId("map").boundingBox();
  expect(noticeBox!.y + noticeBox!.height).toBeGreaterThan(mapBox!.y + mapBox!.height);
});

test("at 200% text, the pin sheet scrolls above its Directions button", async ({
  app,
  page,
  t,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.addInitScript(() => localStorage.setItem("fontScale", "2"));
  await denyLocation(page);
  await app.signInNewFarmer("minimal");
  await openMerchantMap(app, t);
  await app.getButton("Listeyi göster").click();
  await page.getByRole("searchbox").fill("karaaslan");
  await app.getButton(/^Karaaslan/).click();
  await expect(app.getButton("Yol tarifi al")).toBeInViewport({ ratio: 1 });

  await page.getByRole("heading", { name: /^Karaaslan/ }).hover();
  await page.mouse.wheel(0, 500);

  await expect(app.getText("₺65.000,00")).toBeInViewport({ ratio: 1 });
});

test("closing the map just after a window resize throws no error", async ({ app, page, t }) => {
  await denyLocation(page);
  await app.signInNewFarmer("minimal");
  await openMerchantMap(app, t);
  await app.getText("Konum izni kapalı.").waitFor();
  await app.getButton("Listeyi göster").evaluate((button: HTMLElement) => {
    addEventListener("resize", () => setTimeout(() => button.click(), 30), { once: true });
  });

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole("searchbox").waitFor();
  await page.waitForTimeout(LEAFLET_RESIZE_DEBOUNCE_MS);

  expect(await page.pageErrors()).toEqual([]);
});
