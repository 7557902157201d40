import { expect, test } from "./support/fixtures";

test("acceptance 2: a limit of 100,000 with 35,000 used shows 65,000 available", async ({
  app,
}) => {
  await app.signInNewFarmer("minimal");

  await app.openModule("card_loan");

  await expect(app.getText("Kullanılabilir limit₺65.000,00")).toBeVisible();
});

test("the card limit opens from the cache after a restart without the server", async ({
  app,
  page,
}) => {
  await app.signInNewFarmer("minimal");
  await app.openModule("card_loan");
  await app.getText("₺35.000,00").waitFor();
  await app.goBack();

  await app.interceptApi(/./, "networkError");
  await page.reload();
  await app.openModule("card_loan");

  await expect(app.getText("₺35.000,00")).toBeVisible();
  await expect(app.getText("İnternet bağlantısı yok")).toBeVisible();
});
