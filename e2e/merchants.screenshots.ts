import { allowLocation, denyLocation, openMerchantMap } from "./support/merchants";
import { defineScreenshots } from "./support/screenshots";

defineScreenshots("merchants", async ({ app, page, t, captureScreen }) => {
  await allowLocation(page, { lat: 37.8625, lng: 32.495 });
  await app.signInNewFarmer("minimal");
  await app.openModule("card_loan");
  await app.getText("Ova Tohumculuk").scrollIntoViewIfNeeded();
  await captureScreen("merchants-nearest");

  await app.getButton(t("cardLoan.findMerchants")).click();
  await captureScreen("merchants-map");
  await app.getButton(/^Bereket Tarım,/).click();
  await captureScreen("merchants-sheet");

  await app.getButton(t("merchants.showList")).click();
  await captureScreen("merchants-list");
  await page.getByRole("searchbox").fill("zeytinyağı");
  await captureScreen("merchants-no-match");
  await page.getByRole("searchbox").fill("karaaslan");
  await app.getButton(/^Karaaslan/).click();
  await captureScreen("merchants-sheet-long-name");
  await app.getText(t("merchants.availableLimit")).scrollIntoViewIfNeeded();
  await captureScreen("merchants-sheet-scrolled");
  await app.getButton(t("common.close")).click();

  await app.getButton(t("common.map.myLocation")).click();
  await app.setOffline(true);
  await captureScreen("merchants-map-offline");
  await app.getButton(t("merchants.showList")).click();
  await page.getByRole("searchbox").fill("kara");
  await captureScreen("merchants-list-offline");
});

defineScreenshots("merchant states", async ({ app, page, t, captureScreen }) => {
  await denyLocation(page);
  await app.signInNewFarmer("minimal");
  await app.interceptApi(/^\/merchants/, "noResponse");
  await openMerchantMap(app, t);
  await captureScreen("merchants-map-loading");

  await app.interceptApi(/^\/merchants/, "serverError");
  await page.reload();
  await openMerchantMap(app, t);
  await captureScreen("merchants-map-error");
  await app.getButton(t("merchants.showList")).click();
  await captureScreen("merchants-list-error");

  await app.restoreApi();
  await app.getButton(t("common.retry")).click();
  await app.getButton(t("merchants.showMap")).click();
  await app.getText(t("merchants.locationDenied")).waitFor();
  await captureScreen("merchants-location-denied");

  await allowLocation(page, { lat: 38.1, lng: 33 });
  await app.getButton(t("common.map.myLocation")).click();
  await app.getText(t("merchants.noneInView")).waitFor();
  await captureScreen("merchants-map-empty");
});
