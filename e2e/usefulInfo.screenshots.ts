import { defineScreenshots } from "./support/screenshots";

defineScreenshots("useful info", async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await app.interceptApi(/^\/faq/, "noResponse");
  await app.openModule("useful_info");
  await captureScreen("useful-info-loading");
  await app.goBack();

  await app.interceptApi(/^\/faq/, "serverError");
  await app.openModule("useful_info");
  await captureScreen("useful-info-error");

  await app.restoreApi();
  await app.getButton(t("common.retry")).click();
  await page.getByRole("button", { name: /\?$/ }).first().click();
  await captureScreen("useful-info-faq");

  await page.getByRole("searchbox").fill("zeytin");
  await captureScreen("useful-info-no-results");

  await page.getByRole("radio", { name: t("usefulInfo.sections.links") }).click();
  await captureScreen("useful-info-links");

  await app.setOffline(true);
  await captureScreen("useful-info-offline");
});
