import { expect, test } from "./support/fixtures";

test("a guest's language survives a restart", async ({ app, page }) => {
  await app.openApp();
  await app.openTab("More");
  await app.getText("Ayarlar").click();

  await page.getByRole("radio", { name: "English" }).click();
  await page.reload();

  await expect(app.getText("Already a customer?")).toBeVisible();
});

test("a notification toggle is stored on the server", async ({ app, page }) => {
  await app.signInNewFarmer("minimal");
  await app.getButton("Ayarlar").click();
  const update = page.waitForResponse((response) => response.request().method() === "PATCH");

  await page.getByRole("switch", { name: "Fırtına ve don" }).click();

  expect(await (await update).json()).toMatchObject({ notifyStorm: false, notifySpray: true });
  await expect(page.getByRole("switch", { name: "Fırtına ve don" })).not.toBeChecked();
});

test("after a password change and sign-out, the new password signs in", async ({ app, page }) => {
  const login = await app.signInNewFarmer("minimal");
  await app.getButton("Ayarlar").click();
  await app.getButton("Şifre Değiştir").click();
  await app.getInput("Mevcut şifre").fill(login.password);
  await app.getInput("Yeni şifre").fill("Yağmurlu-gün-7");
  await app.getInput("Yeni şifre (tekrar)").fill("Yağmurlu-gün-7");
  await app.getButton("Şifreyi kaydet").click();
  await app.getButton("Çıkış yap").click();
  await page.getByRole("dialog").getByRole("button", { name: "Çıkış yap" }).click();

  await app.getButton("Giriş yap").click();
  await app.completeSignIn({ ...login, password: "Yağmurlu-gün-7" });

  await expect(app.getText("₺65.000,00")).toBeVisible();
});
