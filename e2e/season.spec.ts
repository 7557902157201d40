import { BankingDriver } from "./support/banking";
import { BudgetDriver } from "./support/budget";
import { buildParcel, FieldsDriver } from "./support/fields";
import { expect, test } from "./support/fixtures";
import { getOverlayImage } from "./support/imagery";
import { createRecordClient, expireIdleSession, saveNoteText } from "./support/notes";
import { trackPrefetch } from "./support/prefetch";
import { selectOption } from "./support/selectOption";

const FIELD_NAME = "Karakaya 112/1";

test.use({ geolocation: { latitude: 37.801, longitude: 32.701 }, permissions: ["geolocation"] });

test("a season runs from parcel import to profit", async ({ app, page, t }) => {
  test.slow();
  const fields = new FieldsDriver(app, page, t);
  const budget = new BudgetDriver(app, page, t);
  const bank = new BankingDriver({ app, page, t });
  const login = await app.signInNewFarmer("minimal");
  const server = await createRecordClient(app, page, login);
  const countPrefetched = trackPrefetch(page);

  await test.step("import two parcels", async () => {
    await fields.openImport();
    await fields.chooseFeatures([buildParcel(0), buildParcel(1)]);
    await fields.pressContinue();
    await fields.chooseCultivation();
    await app.getButton("2 tarlayı kaydet").click();
    await expect(app.getText("2 tarla · 7,8 ha (78 dekar)")).toBeVisible();
  });

  await test.step("borrow against the harvest", async () => {
    await app.openModule("banking");
    await bank.applyForLoan("irrigation", "50.000");
    await bank.advanceApplications(login);
    await bank.advanceApplications(login);
    await bank.drawLoan(login, "40.000", "irrigation");
    await app.getButton("Bankam’a dön").click();
    await app.goBack();
  });

  await test.step("read unopened advice offline after the session has expired", async () => {
    await expect
      .poll(countPrefetched, { timeout: 120_000 })
      .toEqual({ advisoryCount: 2, overlayCount: 2 });
    await app.openTab("Fields");
    await app.setOffline(true);
    await expireIdleSession(page, t);
    page.once("dialog", (screenLockPrompt) => screenLockPrompt.accept());
    await app.getButton("Çevrimdışı devam et").click();

    await app.openField(FIELD_NAME, "health");
    await expect(getOverlayImage(page)).toBeVisible();
    await page.getByRole("tab", { name: "İşlemler" }).click();
    await expect(app.getText(t("weather.attribution"))).toBeVisible();
  });

  await test.step("scout offline", async () => {
    await page.getByRole("tab", { name: "Notlar" }).click();
    await app.getButton("Not ekle").click();
    await app.getButton("Notun işareti").waitFor();
    await saveNoteText(app, t, "Yapraklar sararmış, azot gerek");
    await expect(app.getText("Eşitlenecek")).toBeVisible();
    await app.goBack();
  });

  await test.step("record a cost offline", async () => {
    await app.openTab("Budget");
    await app.getButton("Kayıt ekle").click();
    await app.getInput("Tutar").pressSequentially("40000");
    await app.getButton("Buğday").click();
    await selectOption(page, "Kategori", "Gübre");
    await app.getButton("Gideri kaydet").click();
    await expect(app.getText("3 kayıt, giriş yapınca eşitlenecek.")).toBeVisible();
  });

  await test.step("sign in and sell", async () => {
    await app.setOffline(false);
    await app.getButton("Giriş yap").click();
    await app.completeSignIn(login);
    await app.openTab("Budget");
    await budget.addEntry({ type: "income", amount: "270000", tonnes: "20" });
  });

  await test.step("read the profit", async () => {
    await page.getByRole("radio", { name: "Sezon" }).click();
    await expect(app.getText("₺230.000,00")).toBeVisible();
    await expect(app.getText("Başabaş₺2.000,00")).toBeVisible();
  });

  await expect
    .poll(server.listRecords)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ text: "Yapraklar sararmış, azot gerek" }),
        expect.objectContaining({ amount: "40000.00" }),
        expect.objectContaining({ amount: "270000.00" }),
      ]),
    );
});
