import { defineScreenshots } from "./support/screenshots";

const ORCHARD_TITLE = /^(Meyve bahçesini|Four ways)/;
const SECURITY_TITLE = /^(Şifrenizi|Never share)/;

defineScreenshots("news", async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await app.openModule("news");
  await app.getButton(/^(Toprak analizi|A soil test)/).waitFor();
  await captureScreen("news-full");

  await app.getButton(ORCHARD_TITLE).click();
  await captureScreen("article-full");
  await app.goBack();

  await app.setOffline(true);
  await app.getText(t("common.states.offlineTitle")).scrollIntoViewIfNeeded();
  await captureScreen("news-offline");
  await app.getButton(SECURITY_TITLE).click();
  await captureScreen("article-offline");
  await page.route(`${app.apiUrl}/news/*`, (route) =>
    route.fulfill({ status: 404, json: { code: "not_found" } }),
  );
  await app.setOffline(false);
  await app.getText(t("news.withdrawnTitle")).waitFor();
  await captureScreen("article-withdrawn");
  await app.goBack();

  await app.interceptApi(/^\/news$/, "noResponse");
  await page.getByRole("radio", { name: t("news.filters.news") }).click();
  await captureScreen("news-loading");

  await app.interceptApi(/^\/news$/, "serverError");
  await page.getByRole("radio", { name: t("news.filters.announcement") }).click();
  await captureScreen("news-error");

  await app.interceptApi(/^\/news$/, { json: { items: [], nextCursor: null } });
  await app.getButton(t("common.retry")).click();
  await captureScreen("news-empty");
});
