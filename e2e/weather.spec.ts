import { expect, test } from "./support/fixtures";
import { getSprayingHours } from "./support/weather";

const HOUR_CELL_WIDTH = 60;

test.beforeEach(({ app }) => app.signInNewFarmer("populated"));

test("acceptance 9: an hour with 6 m/s wind is not marked suitable", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "operations");

  const windyHour = getSprayingHours(page).filter({ has: page.getByText(/^6\sm\/sn$/) });

  await expect(windyHour).toHaveAccessibleName(/Uygun değil\. Rüzgâr 4\sm\/sn sınırını aşıyor/);
  await expect(getSprayingHours(page).first()).toHaveAccessibleName(/İlaçlamaya uygun/);
});

test("the spraying hours render as the strip scrolls", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "operations");
  const thirdHour = getSprayingHours(page).nth(2);
  const time = await thirdHour.getByText(/^\d\d:00$/).innerText();
  await thirdHour.hover();

  await page.mouse.wheel(24 * HOUR_CELL_WIDTH, 0);

  const sameHourNextDay = getSprayingHours(page).filter({ hasText: time }).last();
  await expect(sameHourNextDay).toBeInViewport();
  await expect(sameHourNextDay).not.toHaveAccessibleName(/^Bugün/);
});

test("Operations shows the irrigation need with its inputs", async ({ app }) => {
  await app.openField("Kuyubaşı", "operations");

  await expect(app.getText(/^Dekara [\d,]+ ton su$/)).toBeVisible();
  await expect(app.getText("Beklenen yağış 14 mm")).toBeVisible();
  await expect(app.getText(/bitki katsayısı 1,15 × 7 gün/)).toBeVisible();
});

test("Weather shows the storm warning and five forecast days", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "weather");

  await expect(app.getText(/arası gök gürültülü fırtına bekleniyor/)).toBeVisible();
  await expect(page.getByRole("img", { name: /en düşük \d+°, en yüksek \d+°/ })).toHaveCount(5);
});

test("the radar plays proxied tiles up to the latest frame", async ({ app, page }) => {
  const tileResponse = page.waitForResponse(`${app.apiUrl}/radar/tiles/**`);

  await app.openField("Kuyubaşı", "weather");

  expect((await tileResponse).headers()["content-type"]).toBe("image/png");
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", "Şimdi");
});

test("the radar waits for a press under reduced motion", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.reload();

  await app.openField("Kuyubaşı", "weather");

  expect(await page.getByRole("slider").getAttribute("aria-valuetext")).toBe("Şimdi");
});

test("touching the start of the timeline selects the oldest frame", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "weather");

  await page.getByRole("slider").click({ position: { x: 1, y: 24 } });

  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "0");
  await expect(app.getButton("Yağışın hareketini oynat")).toBeVisible();
});

test("Disease Risk explains a high-risk day with its weather", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "disease");

  const brownRustDays = page.getByRole("radiogroup", { name: /^Kahverengi pas/ });
  await brownRustDays
    .getByRole("radio", { name: /Yüksek/ })
    .first()
    .click();

  await expect(app.getText(/saat ıslaklık bulaşmaya yeter/).first()).toBeVisible();
});

test("a crop without a disease model says so and shows no level", async ({ app }) => {
  await app.openField("Söğütlü", "disease");

  await expect(app.getText("Bu ürün için hastalık modeli yok")).toBeVisible();
  await expect(app.getText("Düşük")).toHaveCount(0);
});

test("advice opens from the cache after a restart without the server", async ({ app, page }) => {
  await app.openField("Kuyubaşı", "operations");
  await app.getText("Zemin kuru").first().waitFor();
  await app.goBack();

  await app.interceptApi(/./, "networkError");
  await page.reload();
  await app.openField("Kuyubaşı", "operations");

  await expect(app.getText("Zemin kuru").first()).toBeVisible();
  await expect(app.getText(/^Son güncelleme: /)).toBeVisible();
});
