import { addLibraryPhotos, getNoteCard, POSITION_IN_FIELD, saveNoteText } from "./support/notes";
import { defineScreenshots } from "./support/screenshots";

defineScreenshots("notes", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("populated");
  await app.openField("Kuyubaşı", "notes");
  const firstPhotoLabel = t("notes.photos.position", { number: 1, total: 3 });
  await page.getByAltText(firstPhotoLabel).waitFor();
  await captureScreen("notes-full");
  await page.getByTestId("map").last().scrollIntoViewIfNeeded();
  await captureScreen("notes-map");

  await app.getButton(firstPhotoLabel).click();
  await captureScreen("notes-photo-viewer");
  await app.getButton(t("common.close")).click();

  await getNoteCard(page, "sarı pas").click();
  await captureScreen("note-editor-full");
  await app.getButton(t("notes.pin.expand")).click();
  await captureScreen("note-editor-map");
  await app.getButton(t("common.done")).click();
  await app.getButton(t("notes.deletion.action")).click();
  await captureScreen("note-editor-deletion");
  await app.getButton(t("common.cancel")).click();

  await app.setOffline(true);
  await saveNoteText(
    app,
    t,
    "Pas üst yapraklara da geçmiş, bayrak yaprakta çizgiler var. ".repeat(9),
  );
  await captureScreen("notes-offline");
  await getNoteCard(page, "Pas üst").click();
  await app.getText(t("notes.pin.hint")).scrollIntoViewIfNeeded();
  await captureScreen("note-editor-offline");
  await app.getButton(t("common.close")).click();

  await app.goBack();
  await app.openField("Söğütlü", "notes");
  await app.getButton(t("notes.photos.position", { number: 1, total: 1 })).click();
  await captureScreen("notes-photo-unavailable");
});

defineScreenshots("new note", async ({ app, page, t, captureScreen }) => {
  await page.context().grantPermissions([]);
  await app.signInNewFarmer("populated");
  await app.openField("Yol Üstü", "notes");
  await captureScreen("notes-empty");

  await app.getButton(t("notes.add")).click();
  await captureScreen("note-editor-empty");
  await app.getButton(t("common.save")).click();
  await app.getButton(t("common.openSettings")).scrollIntoViewIfNeeded();
  await captureScreen("note-editor-errors");

  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation(POSITION_IN_FIELD);
  await addLibraryPhotos(page, t, 4);
  await app.getButton(t("notes.pin.useDevice")).click();
  await app.getButton(t("notes.pin.moveToField")).scrollIntoViewIfNeeded();
  await captureScreen("note-editor-distant-pin");
});
