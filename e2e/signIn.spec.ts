import { expect, test } from "./support/fixtures";

test("acceptance 1: a guest who taps My Bank gets the sign-in screen", async ({ app }) => {
  await app.openApp();

  await app.openModule("banking");

  await expect(app.getInput("T.C. kimlik numarası")).toBeVisible();
});

test("five wrong passwords lock the account with a countdown", async ({ app, page }) => {
  const login = await app.createFarmer("minimal");
  await app.openApp();
  await app.openModule("banking");

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    const response = page.waitForResponse("**/auth/login");
    await app.submitCredentials({ ...login, password: "yanlış şifre" });
    await response;
  }

  await expect(app.getText(/Kalan süre:\s14:\d\d/)).toBeVisible();
  await expect(app.getButton("Giriş yap")).toBeDisabled();
});

test("after 15 idle minutes, signing in returns to the same screen", async ({ app, page }) => {
  await page.clock.install();
  const login = await app.signInNewFarmer("minimal");
  await app.openModule("card_loan");
  await app.getText("₺35.000,00").waitFor();

  await page.clock.fastForward("15:10");
  await expect(page.getByText("₺35.000,00")).toHaveCount(0);
  await app.completeSignIn(login);

  await expect(app.getText("₺35.000,00")).toBeVisible();
});
