import { CARD_LOAN } from "../test/builders/cardLoan";
import { buildProfile } from "../test/builders/profile";
import { patchResponse } from "./support/patchResponse";
import { defineScreenshots } from "./support/screenshots";
import { scrollToEnd } from "./support/scrollToEnd";

const LONG_PROFILE = buildProfile({
  firstName: "Abdurrahman Muzaffer",
  lastName: "Küçükkaraosmanoğlu",
  province: "Afyonkarahisar",
});

defineScreenshots("guest home, more and settings", async ({ app, page, t, captureScreen }) => {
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
  await page.getByRole("button").filter({ hasText: "₺" }).first().scrollIntoViewIfNeeded();
  await captureScreen("home-guest-prices");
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
  await app
    .getText(t("home.today.kinds.storm"))
    .evaluate((title) => title.scrollIntoView({ block: "center" }));
  await captureScreen("home-today");
  await scrollToEnd(page);
  await captureScreen("home-news");
  await app.setOffline(true);
  await app.getButton(t("settings.title")).scrollIntoViewIfNeeded();
  await captureScreen("home-offline");
});

defineScreenshots("new farmer with long values", async ({ app, page, t, captureScreen }) => {
  const limit = "987654321.99";
  await patchResponse(page, "**/home", {
    cardLoan: { ...CARD_LOAN, totalLimit: limit, availableLimit: limit, usedAmount: "0.00" },
  });
  await patchResponse(page, "**/card-loan", {
    totalLimit: limit,
    availableLimit: limit,
    usedAmount: "0.00",
  });
  await patchResponse(page, "**/auth/verify", { profile: LONG_PROFILE });
  await patchResponse(page, "**/profile", LONG_PROFILE);
  await app.signInNewFarmer("minimal");
  await app.getText(t("home.weather.noFieldTitle")).waitFor();
  await captureScreen("home-empty");
  await app.openTab("More");
  await captureScreen("more-long-values");
});

defineScreenshots("more and settings", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("populated");
  await app.openTab("More");
  await captureScreen("more-full");
  await scrollToEnd(page);
  await captureScreen("more-end");
  await app.getText(t("settings.title")).click();
  await captureScreen("settings-full");
  await scrollToEnd(page);
  await captureScreen("settings-end");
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
