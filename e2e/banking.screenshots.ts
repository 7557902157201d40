import { buildAccount, buildLiability, buildOffer } from "../test/builders/banking";
import { BankingDriver } from "./support/banking";
import { defineScreenshots } from "./support/screenshots";
import { scrollToEnd } from "./support/scrollToEnd";

const LONG_NAME = "Kooperatif ortaklığı hububat ve şeker pancarı destekleme hesabı";
const LARGE_AMOUNT = "987654321.99";

defineScreenshots("my bank", async (context) => {
  const { app, page, t, captureScreen } = context;
  const bank = new BankingDriver(context);
  await app.signInNewFarmer("populated");

  await app.interceptApi(/^\/accounts/, "noResponse");
  await app.openModule("banking");
  await captureScreen("my-bank-loading");
  await app.goBack();
  await app.interceptApi(/^\/accounts/, "serverError");
  await app.openModule("banking");
  await app.getButton(t("common.retry")).waitFor();
  await captureScreen("my-bank-error");

  await app.restoreApi();
  await app.getButton(t("common.retry")).click();
  await bank.getDrawButton().waitFor();
  await captureScreen("my-bank-assets");
  await bank.openListItem("Vadesiz hesap");
  await captureScreen("my-bank-account");
  await app.getButton(t("common.close")).click();
  await app.getButton(t("banking.maskBalances")).click();
  await captureScreen("my-bank-masked");
  await app.getButton(t("banking.unmaskBalances")).click();
  await bank.selectTab("liabilities");
  await captureScreen("my-bank-liabilities");
  await scrollToEnd(page);
  await captureScreen("my-bank-end");

  await bank.openListItem(t("loans.products.working_capital"));
  await app.getText(t("loans.cost.schedule")).waitFor();
  await captureScreen("liability-with-schedule");
  await app.getText("5").scrollIntoViewIfNeeded();
  await captureScreen("liability-schedule");
  await app.goBack();
  await bank.openListItem("Traktör kredisi");
  await captureScreen("liability-without-schedule");
  await app.goBack();
  await bank.openListItem(t("loans.drawdowns.title"));
  await app.getText(t("loans.result.reference")).waitFor();
  await captureScreen("drawdowns-full");
  await app.goBack();

  await app.setOffline(true);
  await app.getText(t("common.states.offlineTitle")).scrollIntoViewIfNeeded();
  await captureScreen("my-bank-offline");
  await bank.openListItem(t("loans.applications.title"));
  await captureScreen("loan-applications-offline");
});

defineScreenshots("my bank limits", async (context) => {
  const { app, t, captureScreen } = context;
  const bank = new BankingDriver(context);
  await app.signInNewFarmer("minimal");

  await app.interceptApi(/^\/(accounts|offers)/, { json: [] });
  await app.openModule("banking");
  await app.getText(t("banking.noAccountsTitle")).waitFor();
  await captureScreen("my-bank-empty");
  await app.interceptApi(/^\/drawdowns/, "noResponse");
  await bank.openListItem(t("loans.drawdowns.title"));
  await captureScreen("drawdowns-loading");
  await app.goBack();
  await app.interceptApi(/^\/drawdowns/, "serverError");
  await bank.openListItem(t("loans.drawdowns.title"));
  await app.getButton(t("common.retry")).waitFor();
  await captureScreen("drawdowns-error");
  await app.interceptApi(/^\/drawdowns/, { json: { items: [], nextCursor: null } });
  await app.getButton(t("common.retry")).click();
  await app.getText(t("loans.drawdowns.emptyTitle")).waitFor();
  await captureScreen("drawdowns-empty");
  await app.goBack();

  await app.interceptApi(/^\/accounts/, {
    json: [buildAccount({ name: LONG_NAME, balance: LARGE_AMOUNT })],
  });
  await app.interceptApi(/^\/liabilities/, {
    json: [
      buildLiability({
        product: LONG_NAME,
        outstanding: LARGE_AMOUNT,
        nextInstalment: LARGE_AMOUNT,
        nextDueDate: "2026-06-15",
      }),
    ],
  });
  await app.interceptApi(/^\/offers$/, {
    json: [buildOffer({ remainingAmount: LARGE_AMOUNT })],
  });
  await app.getButton(t("common.refresh")).click();
  await app.getText(LONG_NAME).waitFor();
  await bank.selectTab("assets");
  await captureScreen("my-bank-long-values");
  await bank.getDrawButton().click();
  await app.getButton(t("loans.draw.drawAll")).click();
  await captureScreen("draw-loan-long-values");
  await app.getInput(t("loans.draw.amount")).clear();
  await app.goBack();
  await bank.selectTab("liabilities");
  await bank.openListItem(LONG_NAME);
  await captureScreen("liability-overdue");
  await app.goBack();

  await app.interceptApi(/^\/accounts/, { json: [] });
  await bank.getDrawButton().click();
  await app.getText(t("loans.draw.noAccountTitle")).waitFor();
  await captureScreen("draw-loan-no-account");
  await app.goBack();
  await app.interceptApi(/^\/offers$/, { json: [] });
  await bank.getDrawButton().click();
  await app.getText(t("loans.draw.unavailableTitle")).waitFor();
  await captureScreen("draw-loan-unavailable");
});

defineScreenshots("draw loan", async (context) => {
  const { app, page, t, captureScreen } = context;
  const bank = new BankingDriver(context);
  const login = await app.signInNewFarmer("minimal");
  await app.openModule("banking");

  await bank.getDrawButton().click();
  await app.getButton(t("loans.draw.drawAll")).click();
  await captureScreen("draw-loan-amount");
  await bank.enterDrawdownAmount("25000");
  await captureScreen("draw-loan-over-limit");
  await bank.enterDrawdownAmount("20000");
  await app.getText(t("loans.cost.schedule")).waitFor();
  await captureScreen("draw-loan-review");
  await scrollToEnd(page);
  await captureScreen("draw-loan-review-end");

  await app.interceptApi(/drawdown(s|-resolutions)$/, "serverError");
  await app.getButton(t("loans.draw.sendCode")).click();
  await app.enterSmsCode(login);
  await captureScreen("draw-loan-code");
  await app.getButton(t("loans.draw.submit")).click();
  await app.getText(t("loans.attempt.pending.title")).waitFor();
  await captureScreen("draw-loan-pending");
  await app.goBack();
  await app.getText(t("loans.attempt.pending.title")).scrollIntoViewIfNeeded();
  await captureScreen("my-bank-pending");
  await bank.getDrawButton().click();
  await app.restoreApi();
  await app.getText(t("loans.attempt.failed.title")).waitFor();
  await captureScreen("draw-loan-failed");

  await app.getButton(t("loans.attempt.failed.action")).click();
  await app.getButton(t("common.continue")).click();
  await bank.confirmDrawdown(login);
  await app.getText(t("loans.result.title")).waitFor();
  await captureScreen("draw-loan-result");
  await scrollToEnd(page);
  await captureScreen("draw-loan-result-end");
});

defineScreenshots("loan application", async (context) => {
  const { app, page, t, captureScreen } = context;
  const bank = new BankingDriver(context);
  await app.signInNewFarmer("populated");

  await app.interceptApi(/^\/loan-applications/, "serverError");
  await app.openModule("banking");
  await bank.openListItem(t("loans.applications.title"));
  await app.getButton(t("common.retry")).waitFor();
  await captureScreen("loan-applications-error");
  await app.interceptApi(/^\/loan-applications/, { json: { items: [], nextCursor: null } });
  await app.getButton(t("common.retry")).click();
  await app.getText(t("loans.applications.emptyTitle")).waitFor();
  await captureScreen("loan-applications-empty");
  await app.restoreApi();

  await app.getButton(t("loans.apply")).click();
  await app.getButton(t("loans.application.submit")).click();
  await captureScreen("loan-application-purposes");
  await app.getButton(t("common.close")).click();
  await captureScreen("loan-application-invalid");
  await bank.fillApplication("irrigation", "250000");
  await bank.openListItem(t("loans.application.noField"));
  await captureScreen("loan-application-fields");
  await page.getByRole("radio", { name: "Kuyubaşı" }).click();
  await app.getText(t("loans.cost.totalRepayment")).waitFor();
  await captureScreen("loan-application-form");
  await app.getText(t("loans.application.quoteNotice")).scrollIntoViewIfNeeded();
  await captureScreen("loan-application-quote");

  await app.getButton(t("loans.application.submit")).click();
  await app.getButton(t("loans.applications.cancel")).waitFor();
  await captureScreen("loan-applications-open");
  await app.getButton(t("loans.applications.cancel")).click();
  await captureScreen("loan-applications-cancel");
  await app.getButton(t("common.cancel")).click();
  await bank.getDrawButton().scrollIntoViewIfNeeded();
  await captureScreen("loan-applications-decided");

  await app.getButton(t("loans.apply")).click();
  await bank.fillApplication("irrigation", "250000");
  await app.getButton(t("loans.application.submit")).click();
  await app.getText(t("loans.application.notSent")).waitFor();
  await captureScreen("loan-application-refused");
  await app.getButton(t("common.close")).click();

  await app.setOffline(true);
  await bank.fillApplication("land", "5000000");
  await page.getByRole("radio", { name: t("loans.application.planOptions.at_maturity") }).click();
  await app.getText(t("loans.application.quoteFailed")).waitFor();
  await scrollToEnd(page);
  await captureScreen("loan-application-offline");
});

defineScreenshots("lost drawdown response", async (context) => {
  const { app, t, captureScreen } = context;
  const bank = new BankingDriver(context);
  const login = await app.signInNewFarmer("minimal");
  await app.openModule("banking");

  await bank.dropDrawdownResponses();
  await bank.drawLoan(login, "5000");
  await app.getText(t("loans.attempt.completed.title")).waitFor();
  await captureScreen("draw-loan-completed");
});
