import { scrollToTop } from "./support/fields";
import { getImageDate, openComparison, overrideImagery, waitForBackfill } from "./support/imagery";
import { defineScreenshots } from "./support/screenshots";

defineScreenshots("imagery tabs", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("populated");
  await app.openField("Kuyubaşı", "health");
  await waitForBackfill(page, t);

  for (const tab of ["health", "waterStress", "problems"] as const) {
    await page.getByRole("tab", { name: t(`fieldDetail.tabs.${tab}`) }).click();
    await captureScreen(`imagery-${tab}-full`);
    await scrollToTop(getImageDate(page, t, 0));
    await captureScreen(`imagery-${tab}-details`);
    await page.getByText(/Copernicus/).scrollIntoViewIfNeeded();
    await captureScreen(`imagery-${tab}-scrolled`);
  }
  await app.getButton(t("imagery.problems.zone", { number: 1 })).click();
  await captureScreen("imagery-problems-zone");

  await app.setOffline(true);
  await page.getByRole("tab", { name: t("fieldDetail.tabs.health") }).click();
  await getImageDate(page, t, 1).click();
  await captureScreen("imagery-health-offline");
  await app.setOffline(false);
  await app.goBack();

  await app.openField("Söğütlü", "waterStress");
  await app.getText(t("imagery.notAssessable")).scrollIntoViewIfNeeded();
  await captureScreen("imagery-waterStress-not-assessable");
  await page.getByRole("tab", { name: t("fieldDetail.tabs.problems") }).click();
  await captureScreen("imagery-problems-none");
  await app.goBack();

  await openComparison(app, t);
  await captureScreen("compare-two");
  await app.setOffline(true);
  await captureScreen("compare-offline");
  await app.setOffline(false);
  await page.getByRole("checkbox", { name: "Höyük Altı" }).click();
  await captureScreen("compare-one");
  for (const name of ["Höyük Altı", "Yol Üstü", "Söğütlü"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("radio", { name: t("imagery.compare.presets.year") }).click();
  await page.getByRole("radio", { name: t("imagery.compare.presets.custom") }).click();
  await captureScreen("compare-four");
  await app.getText("Söğütlü").last().scrollIntoViewIfNeeded();
  await captureScreen("compare-four-end");
});

defineScreenshots("imagery states", async ({ app, page, t, captureScreen }) => {
  async function captureHealthTab(state: string) {
    await app.openField("Kuyubaşı", "health");
    await captureScreen(`imagery-state-${state}`);
    await app.goBack();
  }

  async function captureComparison(state: string) {
    await openComparison(app, t);
    await captureScreen(`compare-${state}`);
    await app.goBack();
  }

  await app.interceptApi(/\/analysis$/, "noResponse");
  await app.signInNewFarmer("populated");
  await captureComparison("loading");
  await captureHealthTab("loading");

  // The reload ends the unanswered requests, which would otherwise fill the cache.
  await app.interceptApi(/\/analysis$/, "serverError");
  await page.reload();
  await captureComparison("error");
  await captureHealthTab("error");

  for (const status of ["analysing", "up_to_date", "delayed", "unsupported"] as const) {
    await overrideImagery(page, status, () => []);
    await captureHealthTab(status);
  }
  await captureComparison("empty");

  await overrideImagery(page, "delayed", (observations) =>
    observations.slice(0, -4).map((observation) => ({ ...observation, isLowConfidence: true })),
  );
  await app.openField("Kuyubaşı", "health");
  await scrollToTop(app.getText(t("imagery.notices.delayed")));
  await captureScreen("imagery-state-notices");
  await app.restoreApi();
});
