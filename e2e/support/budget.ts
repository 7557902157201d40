import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { AppDriver } from "./AppDriver";
import { selectOption } from "./selectOption";

interface EntryInput {
  type: "income" | "expense";
  amount: string;
  date?: string;
  newProduct?: string;
  tonnes?: string;
  note?: string;
}

export class BudgetDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  getRow(text: string): Locator {
    return this.page.getByRole("button", { name: text }).first();
  }

  async addProduct(name: string): Promise<void> {
    const { app, t } = this;
    await app.getButton(t("budget.products.new")).click();
    await app.getInput(t("budget.products.name")).fill(name);
    await app.getButton(t("common.save")).click();
    await this.page.getByRole("checkbox", { name, checked: true }).waitFor();
  }

  /** Saves a sale or a fertilizer expense, starting and ending on Budget. */
  async addEntry({ type, amount, date, newProduct, tonnes, note }: EntryInput): Promise<void> {
    const { app, page, t } = this;
    await app.getButton(t("budget.addEntry")).click();
    await page.getByRole("radio", { name: t(`budget.${type}`) }).click();
    await app.getInput(t("budget.form.amount")).pressSequentially(amount);
    if (newProduct) await this.addProduct(newProduct);
    if (type === "expense") {
      await selectOption(page, t("budget.form.category"), t("budget.categories.fertilizer"));
    }
    if (date) {
      await page.getByRole("button", { name: `${t("budget.form.date")}:` }).click();
      await page.locator("input[type=date]").fill(date);
      await app.getButton(t("common.done")).click();
    }
    if (tonnes) {
      await app.getInput(t("budget.form.quantity")).pressSequentially(tonnes);
      await selectOption(page, t("budget.form.unit"), t("budget.units.tonne"));
    }
    if (note) await app.getInput(t("budget.form.note")).fill(note);
    await app.getButton(t(`budget.form.save.${type}`)).click();
    await app.getButton(t("budget.period.next")).waitFor();
  }

  async openEntryList(): Promise<void> {
    const { app, t } = this;
    await app.getButton(`${t("budget.report.recentEntries")}: ${t("common.seeAll")}`).click();
  }
}
