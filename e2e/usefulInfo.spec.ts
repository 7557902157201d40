import { expect, test } from "./support/fixtures";

test("a guest searches the cached FAQ without the server", async ({ app, page }) => {
  await app.openApp();
  await app.openModule("useful_info");
  await app.getButton("Tarlamı nasıl eklerim?").click();
  await app.goBack();

  await app.interceptApi(/./, "networkError");
  await page.reload();
  await app.openModule("useful_info");
  await page.getByRole("searchbox").fill("ILACLAMA");
  await app.getButton("İlaçlama saati nasıl belirleniyor?").click();

  await expect(app.getText(/^Rüzgâr saniyede 1–4 metre/)).toBeVisible();
  await expect(app.getButton("Tarlamı nasıl eklerim?")).toBeHidden();
});
