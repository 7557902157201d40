import { defineScreenshots } from "./support/screenshots";

defineScreenshots("card loan", async ({ app, t, captureScreen }) => {
  await app.signInNewFarmer("minimal");

  await app.interceptApi(/^\/card-loan/, "noResponse");
  await app.openModule("card_loan");
  await captureScreen("card-loan-loading");
  await app.goBack();

  await app.interceptApi(/^\/card-loan/, "serverError");
  await app.openModule("card_loan");
  await captureScreen("card-loan-error");

  await app.interceptApi(/^\/card-loan/, { json: null });
  await app.getButton(t("common.retry")).click();
  await captureScreen("card-loan-empty");

  await app.restoreApi();
  await app.getButton(t("common.refresh")).click();
  await app.getText(t("cardLoan.cardName")).waitFor();
  await captureScreen("card-loan-full");

  await app.setOffline(true);
  await captureScreen("card-loan-offline");
});
