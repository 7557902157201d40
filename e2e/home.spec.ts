import { expect, test } from "./support/fixtures";

test("Home shows the card limit and the weather of the first field", async ({ app }) => {
  await app.signInNewFarmer("populated");

  await expect(app.getText("₺65.000,00")).toBeVisible();
  await expect(app.getButton(/\d° Kuyubaşı/)).toBeVisible();
});

test("the default field chosen in Settings supplies Home's weather", async ({ app, page }) => {
  await app.signInNewFarmer("populated");
  await app.getButton("Ayarlar").click();

  await app.getButton(/^Varsayılan tarla/).click();
  await page.getByRole("radio", { name: "Söğütlü" }).click();
  await app.goBack();

  await expect(app.getButton(/\d° Söğütlü/)).toBeVisible();
});

test("the storm on the Today card opens the Weather tab", async ({ app, page }) => {
  await app.signInNewFarmer("populated");

  await app.getText("Fırtına bekleniyor").click();

  await expect(page.getByRole("tab", { name: "Hava", selected: true })).toBeVisible();
});
