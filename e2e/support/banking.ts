import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Schemas } from "../../src/services/api/apiTypes";
import type { AppDriver, Login } from "./AppDriver";

type LoanPurpose = Schemas["LoanPurpose"];

/** A farmer's steps on My Bank and the loan screens. */
export class BankingDriver {
  private readonly app: AppDriver;
  private readonly page: Page;
  private readonly t: TFunction;

  constructor({ app, page, t }: { app: AppDriver; page: Page; t: TFunction }) {
    this.app = app;
    this.page = page;
    this.t = t;
  }

  getDrawButton(purpose: LoanPurpose = "working_capital"): Locator {
    const product = this.t(`loans.products.${purpose}`);
    return this.app.getButton(this.t("loans.offer.drawLabel", { product }));
  }

  async selectTab(tab: "assets" | "liabilities"): Promise<void> {
    await this.page.getByRole("radio", { name: this.t(`banking.${tab}`) }).click();
  }

  /** Opens the list item whose text contains `text`. */
  async openListItem(text: string): Promise<void> {
    await this.page.getByRole("button").filter({ hasText: text }).click();
  }

  /** Fills in the open Loan Application screen. */
  async fillApplication(purpose: LoanPurpose, amount: string): Promise<void> {
    await this.page.getByRole("button", { name: this.t("loans.application.purpose") }).click();
    await this.page.getByRole("radio", { name: this.t(`loans.purposes.${purpose}`) }).click();
    await this.app.getInput(this.t("loans.application.amount")).fill(amount);
  }

  /** Applies for 12 monthly instalments, from My Bank or My Applications, and ends on the latter. */
  async applyForLoan(purpose: LoanPurpose, amount: string): Promise<void> {
    await this.app.getButton(this.t("loans.apply")).click();
    await this.fillApplication(purpose, amount);
    await this.app.getButton(this.t("loans.application.submit")).click();
    await this.app.getButton(this.t("loans.applications.cancel")).waitFor();
  }

  /** Takes one step of the stand-in loan officer: to `under_review`, then to a decision. */
  async advanceApplications({ phone }: Login): Promise<void> {
    await this.page.request.post(`${this.app.apiUrl}/dev/loan-applications/advance`, {
      data: { phone },
      failOnStatusCode: true,
    });
  }

  async enterDrawdownAmount(amount: string): Promise<void> {
    await this.app.getInput(this.t("loans.draw.amount")).fill(amount);
    await this.app.getButton(this.t("common.continue")).click();
  }

  /** Accepts the schedule, enters the SMS code and submits the drawdown. */
  async confirmDrawdown(login: Login): Promise<void> {
    await this.app.getButton(this.t("loans.draw.sendCode")).click();
    await this.app.enterSmsCode(login);
    await this.app.getButton(this.t("loans.draw.submit")).click();
  }

  /** Draws from the ready loan of `purpose`, starting on My Bank or My Applications. */
  async drawLoan(login: Login, amount: string, purpose?: LoanPurpose): Promise<void> {
    await this.getDrawButton(purpose).click();
    await this.enterDrawdownAmount(amount);
    await this.confirmDrawdown(login);
  }

  /** Lets drawdown requests reach the server, but loses their responses. */
  async dropDrawdownResponses(): Promise<void> {
    await this.page.route("**/offers/*/drawdowns", async (route) => {
      await route.fetch();
      await route.abort();
    });
  }
}
