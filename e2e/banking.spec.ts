import type { Login } from "./support/AppDriver";
import { BankingDriver } from "./support/banking";
import { expect, test as base } from "./support/fixtures";

/** Each test starts on My Bank, with 48,250.75 in the account and an offer of 20,000. */
const test = base.extend<{ login: Login; bank: BankingDriver }>({
  login: [
    async ({ app }, provide) => {
      const login = await app.signInNewFarmer("minimal");
      await app.openModule("banking");
      await provide(login);
    },
    { auto: true },
  ],
  bank: ({ app, page, t }, provide) => provide(new BankingDriver({ app, page, t })),
});

test("acceptance 6: 25,000 of a 20,000 offer is rejected, and 20,000 makes it used", async ({
  app,
  bank,
  login,
  page,
}) => {
  await bank.getDrawButton().click();

  await bank.enterDrawdownAmount("25.000");
  await expect(app.getText("En çok ₺20.000,00 kullanabilirsiniz.")).toBeVisible();

  await bank.enterDrawdownAmount("20.000");
  await bank.confirmDrawdown(login);
  await expect(app.getText(/^CMR-\w{10}$/)).toBeVisible();
  await expect(app.getText("Kredinin tamamı kullanıldı")).toBeVisible();

  await app.getButton("Bankam’a dön").click();
  await expect(app.getText("Hazır krediniz yok")).toBeVisible();
  await expect(app.getText("Toplam varlık₺68.250,751 hesap")).toBeVisible();

  const offersResponse = page.waitForResponse("**/offers");
  await app.getButton("Yenile").click();
  expect(await (await offersResponse).json()).toMatchObject([
    { status: "used", remainingAmount: "0.00" },
  ]);
});

test("a drawdown whose response is lost is found after a restart, and drawn once", async ({
  app,
  bank,
  login,
  page,
}) => {
  await bank.dropDrawdownResponses();
  await app.interceptApi(/drawdown-resolutions$/, "networkError");
  await bank.drawLoan(login, "5.000");
  await expect(app.getText("İşleminizin sonucu bekleniyor")).toBeVisible();

  await page.reload();
  await app.restoreApi();
  await app.getButton("Dekontu gör").click();

  await expect(app.getText("Kalan hazır kredi₺15.000,00")).toBeVisible();
  await app.getButton("Bankam’a dön").click();
  await expect(app.getText("Toplam varlık₺53.250,751 hesap")).toBeVisible();
  await expect(app.getButton("Dekontu gör")).toBeHidden();
});

test("an application is approved live, drawn, and becomes a liability", async ({
  app,
  bank,
  login,
}) => {
  await bank.applyForLoan("irrigation", "250.000");

  await bank.advanceApplications(login);
  await expect(app.getText("İnceleniyor")).toBeVisible();
  await bank.advanceApplications(login);
  await bank.drawLoan(login, "100.000", "irrigation");

  await app.getButton("Bankam’a dön").click();
  await bank.selectTab("liabilities");
  await bank.openListItem("Sulama kredisi");
  await expect(app.getText("Sonraki taksit₺9.822,64")).toBeVisible();
});

test("a status change arrives as a notification that opens the applications", async ({
  app,
  bank,
  login,
  page,
}) => {
  await bank.applyForLoan("irrigation", "250.000");
  await page.evaluate(() => localStorage.setItem("showNotifications", "1"));
  await page.reload();

  await bank.advanceApplications(login);
  await page.locator(".system-banner").click();

  await expect(app.getText("İnceleniyor")).toBeVisible();
});
