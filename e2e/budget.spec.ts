import { readFile } from "node:fs/promises";

import { BudgetDriver } from "./support/budget";
import { expect, test as base } from "./support/fixtures";

const test = base.extend<{ budget: BudgetDriver }>({
  async budget({ app, page, t }, provide) {
    await app.signInNewFarmer("minimal");
    await app.openTab("Budget");
    await provide(new BudgetDriver(app, page, t));
  },
});

test("acceptance 7: income 10,000 and expense 4,000 in May show a profit of 6,000", async ({
  app,
  budget,
}) => {
  await budget.addEntry({
    type: "income",
    amount: "10.000",
    date: "2026-05-01",
    newProduct: "Wheat",
  });
  await budget.addEntry({ type: "expense", amount: "4000", date: "2026-05-31" });

  await expect(app.getText("Mayıs 2026 kârı")).toBeVisible();
  await expect(app.getText("₺6.000,00")).toBeVisible();
  await expect(app.getText("Wheat+₺6.000,00")).toBeVisible();
});

test("acceptance 8: an entry added offline is pending until the phone reconnects", async ({
  app,
  page,
  budget,
}) => {
  await app.setOffline(true);
  await budget.addEntry({ type: "expense", amount: "1.250,75", newProduct: "Buğday" });
  await expect(budget.getRow("−₺1.250,75")).toContainText("Eşitlenecek");

  const upload = page.waitForResponse(/\/budget-entries\//);
  await app.setOffline(false);

  expect(await (await upload).json()).toMatchObject({ amount: "1250.75" });
  await expect(budget.getRow("−₺1.250,75")).not.toContainText("Eşitlenecek");
});

test("an unfinished entry survives a restart", async ({ app, page, budget }) => {
  await budget.getRow("Kayıt ekle").click();
  await app.getInput("Tutar").pressSequentially("275000");
  await app.getInput("Tutar").press("Backspace");
  await page.getByRole("button", { name: "Kapat" }).click();
  await app.getButton("Vazgeç").click();

  await page.reload();
  await app.openTab("Budget");
  await app.getButton("Kayıt ekle").click();

  await expect(app.getInput("Tutar")).toHaveValue("27.500");
});

test("the server accepts a product's deletion after its entries move", async ({
  app,
  page,
  budget,
}) => {
  await budget.addEntry({ type: "expense", amount: "4000", newProduct: "Buğday" });
  await budget.getRow("Ürünlerim").click();
  await app.getButton("Sil: Buğday").click();
  await budget.addProduct("Arpa");
  await app.getButton("Taşı ve ürünü sil").click();

  const deletion = page.waitForResponse((response) => response.request().method() === "DELETE");
  await app.getButton("Taşı ve sil").click();

  expect(await (await deletion).json()).toMatchObject({ isDeleted: true });
  await expect(budget.getRow("1 kayıt")).toContainText("Arpa");
});

test("the exported file holds the period's entries", async ({ page, budget }) => {
  await budget.addEntry({
    type: "expense",
    amount: "86.5",
    date: "2026-05-13",
    newProduct: "Buğday",
    note: "=1+1",
  });

  const download = page.waitForEvent("download");
  await budget.getRow("Excel’e aktar").click();

  const csv = await readFile(await (await download).path(), "utf8");
  expect(csv).toContain(`13.05.2026;Gider;"Buğday";"Gübre";;-86,50;;;"'=1+1"\r\n`);
});
