import type { Page } from "@playwright/test";

import { BudgetDriver } from "./support/budget";
import { defineScreenshots } from "./support/screenshots";
import { selectOption } from "./support/selectOption";

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

defineScreenshots("budget of a full farm", async ({ app, page, t, captureScreen }) => {
  const budget = new BudgetDriver(app, page, t);

  await app.signInNewFarmer("populated");
  await app.openTab("Budget");
  await app.getText(t("budget.report.productProfit")).waitFor();
  await captureScreen("budget-month");
  await scrollToHeading(page, t("budget.report.expenseCategories"));
  await captureScreen("budget-charts");
  await scrollToHeading(page, t("budget.report.monthlyProfit"));
  await captureScreen("budget-monthly-profit");
  await scrollToHeading(page, t("budget.report.perDecare"));
  await captureScreen("budget-field-figures");
  await scrollToHeading(page, t("budget.report.breakEven"));
  await captureScreen("budget-unit-figures");
  await page.getByRole("radio", { name: t("budget.period.kinds.season") }).click();
  await captureScreen("budget-season");
  await scrollToHeading(page, t("budget.report.productProfit"));
  await captureScreen("budget-product-profit");
  await scrollToHeading(page, t("budget.report.expenseCategories"));
  await captureScreen("budget-season-categories");

  await budget.openEntryList();
  await captureScreen("budget-list");
  await budget.getRow(t("budget.categories.fertilizer")).click();
  await captureScreen("budget-entry-edit");
  await app.getInput(t("budget.form.note")).scrollIntoViewIfNeeded();
  await captureScreen("budget-entry-optional");
  await app.getButton(t("common.close")).click();
  await page.getByRole("searchbox").fill("zeytin");
  await captureScreen("budget-list-empty");
  await app.goBack();

  await budget.getRow(t("budget.products.title")).click();
  await captureScreen("budget-products");
  await app.getButton(`${t("common.delete")}: Arpa`).click();
  await page.getByRole("checkbox", { name: "Buğday" }).click();
  await captureScreen("budget-move");
  await app.getButton(t("budget.move.moveAndDelete")).click();
  await captureScreen("budget-move-confirm");
});

defineScreenshots("first budget entry", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("minimal");
  await app.openTab("Budget");
  await app.getText(t("budget.empty.title")).waitFor();
  await captureScreen("budget-first-empty");

  await app.setOffline(true);
  await app.getButton(t("budget.addEntry")).click();
  await app.getButton(t("budget.form.save.expense")).click();
  await captureScreen("budget-first-errors");
  await app.getButton(t("budget.products.new")).click();
  await captureScreen("budget-first-product");
  await app.getInput(t("budget.products.name")).fill("Sertifikalı makarnalık buğday (Kızıltan)");
  await app.getButton(t("common.save")).click();
  await selectOption(page, t("budget.form.category"), t("budget.categories.fertilizer"));
  await app.getInput(t("budget.form.amount")).fill("987654321,99");
  await app.getInput(t("budget.form.amount")).blur();
  await captureScreen("budget-first-large-amount");
  await app.getButton(t("budget.form.save.expense")).click();
  await app.getText(t("budget.report.productProfit")).waitFor();
  await app.getText(t("budget.form.saved.expense")).waitFor({ state: "hidden" });
  await captureScreen("budget-first-offline");
  await scrollToHeading(page, t("budget.report.productProfit"));
  await captureScreen("budget-first-report");
  await scrollToHeading(page, t("budget.report.monthlyProfit"));
  await captureScreen("budget-first-monthly-profit");
  await app.getButton(t("budget.period.next")).click();
  await app.getButton(t("budget.empty.goToLatest")).scrollIntoViewIfNeeded();
  await captureScreen("budget-first-empty-period");
});
