import { readMapBounds } from "./support/fields";
import { expect, test } from "./support/fixtures";
import { getImageDate, getOverlayImage, openComparison, waitForBackfill } from "./support/imagery";

test.beforeEach(({ app }) => app.signInNewFarmer("populated"));

test("Health shows the latest image, then the image of a chosen date", async ({ app, page, t }) => {
  await app.openField("Kuyubaşı", "health");
  await expect(getImageDate(page, t, 0)).toBeChecked();
  await expect(getImageDate(page, t, 0)).toContainText("0,72");
  await expect(app.getText("İyi")).toBeVisible();
  const latestUri = await getOverlayImage(page).getAttribute("src");

  await getImageDate(page, t, 3).click();

  await expect(app.getText("0,63")).toHaveCount(2);
  await expect(page.getByTestId("map").locator(`img[src="${latestUri}"]`)).toHaveCount(0);
  await expect(getOverlayImage(page)).toBeVisible();
});

test("Problems lists the weak patches and starts a note on one", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "problems");
  await expect(app.getText("2 sorunlu bölge")).toBeVisible();
  await expect(app.getText("0,72 ha (7,2 dekar)")).toBeVisible();

  await app.getButton("Buraya not ekle: 1. bölge").click();

  await expect(page.getByRole("textbox")).toBeVisible();
});

test("the Problems map zooms to a chosen zone and back to the field", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "problems");
  const map = page.getByTestId("map");
  async function readLongitudeSpan() {
    const { west, east } = await readMapBounds(map);
    return east - west;
  }
  await app.getButton("2. bölge").waitFor();
  const fieldSpan = await readLongitudeSpan();

  await app.getButton(/^2\. bölgeyi haritada göster/).click();

  await expect.poll(readLongitudeSpan).toBeLessThan(fieldSpan / 2);
  await expect(map).toBeInViewport({ ratio: 1 });

  await app.getButton("Tüm tarla").click();

  await expect.poll(readLongitudeSpan).toBeCloseTo(fieldSpan, 4);
});

test("Water Stress shows the map and level of a green field", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "waterStress");

  await expect(app.getText("Düşük")).toBeVisible();
  await expect(getOverlayImage(page)).toBeVisible();
  await expect(page.getByRole("img", { name: /^Su stresi endeksi: .*0,21\.$/ })).toBeVisible();
});

test("Water Stress is not assessable on a sparse field", async ({ app, page }) => {
  await app.openField("Söğütlü", "waterStress");

  await expect(app.getText("Ölçüm yapılamıyor")).toBeVisible();
  await expect(getOverlayImage(page)).toHaveCount(0);
});

test("opening Health makes the water stress map available offline", async ({ app, page, t }) => {
  const overlayResponse = page.waitForResponse(/\/water_stress$/);
  await app.openField("Kuyubaşı", "health");
  await (await overlayResponse).finished();
  await waitForBackfill(page, t);

  await app.setOffline(true);
  await page.getByRole("tab", { name: "Su Stresi" }).click();

  await expect(app.getText("İnternet bağlantısı yok")).toBeVisible();
  await expect(app.getText("Düşük")).toBeVisible();
  await expect(getOverlayImage(page)).toBeVisible();
});

test("Compare Fields reads out each chosen field at a touched date", async ({ app, page, t }) => {
  await app.openField("Kuyubaşı", "health");
  await waitForBackfill(page, t);
  await app.goBack();
  await openComparison(app, t);
  await page.getByRole("checkbox", { name: "Yol Üstü" }).click();
  const values = app.getText(/^0,\d\d$/);
  await expect(values).toHaveText(["0,72", "0,48", "0,66"]);

  const chart = page.getByRole("img", { name: /^Kuyubaşı: .* Höyük Altı: .* Yol Üstü: / });
  await chart.click({ position: { x: 4, y: 100 } });

  await expect(values).toHaveText([/^0,3/, /^0,1/, /^0,1/]);
});
