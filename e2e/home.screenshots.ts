import { defineScreenshots } from "./support/screenshots";

defineScreenshots("guest home, more and settings", async ({ app, t, captureScreen }) => {
  await app.interceptApi(/^\/guest-home/, "noResponse");
  await app.openApp();
  await app.getText(t("home.invitationTitle")).waitFor();
  await captureScreen("home-guest-loading");

  await app.interceptApi(/^\/guest-home/, "networkError");
  await app.openApp();
  await app.getButton(t("common.retry")).scrollIntoViewIfNeeded();
  await captureScreen("home-guest-error");

  await app.restoreApi();
  await app.openApp();
  await app.getText("0850 000 00 00").waitFor();
  await captureScreen("home-guest");
  await app.openTab("More");
  await captureScreen("more-guest");
  await app.getText(t("settings.title")).click();
  await captureScreen("settings-guest");
  await app.getText(t("auth.privacyNotice")).click();
  await captureScreen("privacy-notice");
});

defineScreenshots("farmer home", async ({ app, page, t, captureScreen }) => {
  await app.interceptApi(/^\/home/, "noResponse");
  await app.signInNewFarmer("populated");
  await captureScreen("home-loading");

  await app.interceptApi(/^\/home/, "serverError");
  await page.reload();
  await app.getButton(t("common.retry")).waitFor();
  await captureScreen("home-error");

  await app.restoreApi();
  await page.reload();
  await app.getText(t("home.today.title")).waitFor();
  await captureScreen("home-full");
  await app.setOffline(true);
  await captureScreen("home-offline");
});

defineScreenshots("new farmer home", async ({ app, t, captureScreen }) => {
  await app.signInNewFarmer("minimal");
  await app.getText(t("home.weather.noFieldTitle")).waitFor();
  await captureScreen("home-empty");
});

defineScreenshots("more and settings", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("populated");
  await app.openTab("More");
  await captureScreen("more-full");
  await app.getText(t("settings.title")).click();
  await captureScreen("settings-full");
  await app.getText(t("auth.passwordChange.permanent.title")).click();
  await app.getButton(t("auth.passwordChange.submit")).click();
  await captureScreen("change-password-invalid");
  await app.goBack();
  await app.goBack();

  await page.evaluate(() => localStorage.setItem("denyNotifications", "1"));
  await app.setOffline(true);
  await app.getText(t("settings.title")).click();
  await captureScreen("settings-offline-permission-denied");
  await app.getButton(t("settings.signOut")).click();
  await captureScreen("settings-sign-out");
});
