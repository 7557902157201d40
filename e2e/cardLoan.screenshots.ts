import { patchResponse } from "./support/patchResponse";
import { defineScreenshots } from "./support/screenshots";
import { scrollToEnd } from "./support/scrollToEnd";

defineScreenshots("card loan", async ({ app, page, t, captureScreen }) => {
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

  await patchResponse(page, "**/card-loan", {
    totalLimit: "987654321.99",
    usedAmount: "123456789.00",
    availableLimit: "864197532.99",
  });
  await app.getButton(t("common.refresh")).click();
  await app.getText(/^₺987/).waitFor();
  await captureScreen("card-loan-long-values");
  await scrollToEnd(page);
  await captureScreen("card-loan-merchants");

  await app.setOffline(true);
  await app.getButton(t("common.back")).scrollIntoViewIfNeeded();
  await captureScreen("card-loan-offline");
});
