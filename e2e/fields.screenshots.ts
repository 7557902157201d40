import {
  buildParcel,
  FieldsDriver,
  RECTANGLE,
  scrollToTop,
  SELF_INTERSECTING_RING,
} from "./support/fields";
import { expect } from "./support/fixtures";
import { defineScreenshots } from "./support/screenshots";

const ANALYSIS_TIMEOUT_MS = 120_000;

defineScreenshots("new field", async ({ app, page, t, captureScreen }) => {
  const fields = new FieldsDriver(app, page, t);
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: 37.8015, longitude: 32.7027 });
  await app.signInNewFarmer("minimal");
  await app.openTab("Fields");
  await captureScreen("fields-empty");

  await fields.openNewField();
  await app.getButton(t("fields.boundary.addAtLocation")).waitFor();
  await captureScreen("field-editor-start");

  await fields.tapMap(SELF_INTERSECTING_RING);
  await captureScreen("field-editor-invalid");

  await page.getByRole("button", { name: t("common.clear") }).click();
  await fields.tapMap(RECTANGLE);
  await captureScreen("field-editor-valid");

  await app.setOffline(true);
  await captureScreen("field-editor-offline");

  await fields.pressContinue();
  await app.getButton(t("fields.details.save")).click();
  await captureScreen("field-editor-errors");

  await app
    .getInput(t("fields.details.name"))
    .fill("Büyükkarakaya Köyü Değirmen Arkası Dedemden Kalan Tarla");
  await fields.chooseCultivation();
  await fields.saveField();
  await captureScreen("fields-offline");

  await app.openField("Büyükkarakaya", "health");
  await app.getText(t("fieldDetail.unsynced.pending.title")).waitFor();
  await captureScreen("field-detail-unsynced");
});

defineScreenshots("my fields", async ({ app, page, t, captureScreen }) => {
  const fields = new FieldsDriver(app, page, t);
  await app.interceptApi(/health$/, "noResponse");
  await app.signInNewFarmer("populated");
  await app.openTab("Fields");
  await captureScreen("fields-loading");

  await app.interceptApi(/health$/, "serverError");
  await page.reload();
  await app.openTab("Fields");
  await captureScreen("fields-error");

  await app.restoreApi();
  await page.reload();
  await app.openTab("Fields");
  await expect(fields.getCard("Kuyubaşı").locator("image")).toBeAttached({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  await captureScreen("fields-full");
  await scrollToTop(fields.getCard("Höyük Altı"));
  await captureScreen("fields-full-rows");

  await fields.openEditor("Kuyubaşı");
  await captureScreen("field-editor-details");
  await app.getButton(t("fields.deletion.action")).scrollIntoViewIfNeeded();
  await captureScreen("field-editor-details-end");

  await page.getByRole("button", { name: t("fields.boundary.editTitle") }).click();
  await fields.getCorner(4).click();
  await captureScreen("field-editor-reshape");

  await app.goBack();
  await app.getButton(t("fields.deletion.action")).click();
  await captureScreen("field-editor-delete");
});

defineScreenshots("boundary import", async ({ app, page, t, captureScreen }) => {
  const fields = new FieldsDriver(app, page, t);
  const well = {
    properties: { name: "Kuyu" },
    geometry: { type: "Point", coordinates: [32.7, 37.8] },
  };
  await app.signInNewFarmer("minimal");
  await fields.openImport();
  await captureScreen("field-import-start");

  await app.setOffline(true);
  await captureScreen("field-import-offline");
  await app.setOffline(false);

  await fields.chooseFile("%PDF-1.7");
  await page.getByRole("alert").waitFor();
  await captureScreen("field-import-error");

  await fields.chooseFeatures([
    buildParcel(0),
    buildParcel(1, 0.0015),
    buildParcel(2, 0.0002),
    well,
  ]);
  await app.getText(t("fieldImport.selectTitle")).waitFor();
  await captureScreen("field-import-selection");
  await scrollToTop(app.getText("Karakaya 112/3"));
  await captureScreen("field-import-selection-end");

  await app.goBack();
  await fields.chooseFeatures([well]);
  await app.getText(t("fieldImport.selectTitle")).waitFor();
  await captureScreen("field-import-unusable");

  await app.goBack();
  await fields.chooseFeatures(Array.from({ length: 51 }, (_, index) => buildParcel(index)));
  await app.getText(t("fieldImport.selectTitle")).waitFor();
  await captureScreen("field-import-over-limit");

  await page.getByRole("checkbox").first().click();
  await fields.pressContinue();
  await captureScreen("field-import-details");
  await fields.chooseCultivation();

  await app.getButton(t("fieldImport.save", { count: 50 })).click();
  await fields.openNewField();
  await captureScreen("field-editor-limit");
});
