import { getImageDate, openComparison, overrideImagery, waitForBackfill } from "./support/imagery";
import { defineScreenshots } from "./support/screenshots";

defineScreenshots("imagery tabs", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("populated");
  await app.openField("Kuyubaşı", "health");
  await waitForBackfill(page, t);

  for (const tab of ["health", "waterStress", "problems"] as const) {
    await page.getByRole("tab", { name: t(`fieldDetail.tabs.${tab}`) }).click();
    await captureScreen(`imagery-${tab}-full`);
    await page.getByText(/Copernicus/).scrollIntoViewIfNeeded();
    await captureScreen(`imagery-${tab}-scrolled`);
  }
  await app.setOffline(true);
  await page.getByRole("tab", { name: t("fieldDetail.tabs.health") }).click();
  await getImageDate(page, t, 1).click();
  await captureScreen("imagery-health-offline");
  await app.setOffline(false);
  await app.goBack();

  await app.openField("Söğütlü", "waterStress");
  await app.getText(t("imagery.notAssessable")).waitFor();
  await captureScreen("imagery-waterStress-not-assessable");
  await page.getByRole("tab", { name: t("fieldDetail.tabs.problems") }).click();
  await captureScreen("imagery-problems-none");
  await app.goBack();

  await openComparison(app, t);
  await captureScreen("compare-two");
  await page.getByRole("checkbox", { name: "Höyük Altı" }).click();
  await captureScreen("compare-one");
  for (const name of ["Höyük Altı", "Yol Üstü", "Söğütlü"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("radio", { name: t("imagery.compare.presets.year") }).click();
  await page.getByRole("radio", { name: t("imagery.compare.presets.custom") }).click();
  await captureScreen("compare-four");
});

defineScreenshots("imagery states", async ({ app, page, t, captureScreen }) => {
  async function captureHealthTab(name: string) {
    await app.openField("Kuyubaşı", "health");
    await captureScreen(`imagery-state-${name}`);
    await app.goBack();
    await app.restoreApi();
  }

  await app.interceptApi(/\/analysis$/, "noResponse");
  await app.signInNewFarmer("populated");
  await captureHealthTab("loading");
  await app.interceptApi(/\/analysis$/, "serverError");
  await captureHealthTab("error");
  for (const status of ["analysing", "up_to_date", "delayed"] as const) {
    await overrideImagery(page, status, () => []);
    await captureHealthTab(status);
  }
  await overrideImagery(page, "delayed", (observations) =>
    observations.slice(0, -4).map((observation) => ({ ...observation, isLowConfidence: true })),
  );
  await captureHealthTab("notices");
});
