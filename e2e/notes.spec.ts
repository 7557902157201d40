import { AppDriver } from "./support/AppDriver";
import { API_PORT } from "./support/environment";
import { expect, test } from "./support/fixtures";
import {
  addLibraryPhotos,
  createRecordClient,
  expireIdleSession,
  getNoteCard,
  POSITION_IN_FIELD,
  saveNoteText,
} from "./support/notes";

test.use({ geolocation: POSITION_IN_FIELD, permissions: ["geolocation"] });

test("acceptance 12: a deleted note disappears from the field and from sync", async ({
  app,
  page,
}) => {
  const server = await createRecordClient(app, page, await app.signInNewFarmer("populated"));
  const note = await server.getNote("sarı pas");
  await app.openField("Kuyubaşı", "notes");

  await getNoteCard(page, note.text).click();
  await app.getButton("Notu sil").click();
  await app.getButton("Sil").click();

  await expect(app.getText("Tümü (2)")).toBeVisible();
  await expect(app.getText(note.text)).toBeHidden();
  await expect
    .poll(async () => (await server.listRecords()).filter(({ id }) => id === note.id))
    .toEqual([{ id: note.id, updatedAt: expect.any(String), isDeleted: true }]);
  expect(await server.getPhotoStatus(note)).toBe(404);
});

test("three photos queued before a restart reach a second phone", async ({
  app,
  page,
  browser,
  t,
}) => {
  const login = await app.signInNewFarmer("populated");
  await app.openField("Yol Üstü", "notes");
  await app.interceptApi(/^\/(notes|sync)/, "networkError");
  await app.getButton("Not ekle").click();
  await addLibraryPhotos(page, t, 3);
  await saveNoteText(app, t, "Yapraklarda leke");
  await app.getText("Eşitlenecek").waitFor();

  await page.goto("about:blank");
  await app.restoreApi();
  await app.openApp();

  const secondPage = await (await browser.newContext()).newPage();
  const secondApp = new AppDriver(secondPage, t, API_PORT);
  await secondApp.openApp();
  await secondApp.openTab("Fields");
  await secondApp.completeSignIn(login);
  await secondApp.openField("Yol Üstü", "notes");
  const photos = secondPage.getByAltText(/^Fotoğraf \d\/3$/);
  await expect(photos).toHaveCount(3);
  await expect(photos.last()).not.toHaveJSProperty("naturalWidth", 0);
  await secondPage.context().close();
});

test("a new note is pinned at the GPS position", async ({ app, page, t }) => {
  const server = await createRecordClient(app, page, await app.signInNewFarmer("populated"));
  await app.openField("Kuyubaşı", "notes");

  await app.getButton("Not ekle").click();
  await app.getButton("Notun işareti").waitFor();
  await saveNoteText(app, t, "Yaprak biti");

  await expect(app.getText("Eşitlenecek")).toBeHidden();
  expect(await server.getNote("Yaprak biti")).toMatchObject({ lat: 37.8022, lng: 32.7034 });
});

test("a draft keeps its text and photo through a restart", async ({ app, page, t }) => {
  await app.signInNewFarmer("populated");
  await app.openField("Yol Üstü", "notes");
  await app.getButton("Not ekle").click();
  await app.getInput("Ne gördünüz?").fill("Yarım kalan");
  await addLibraryPhotos(page, t, 1);
  await page.getByAltText("Fotoğraf 1/1").waitFor();

  await page.reload();
  await app.openField("Yol Üstü", "notes");
  await app.getButton("Yarım kalan nota devam et").click();

  await expect(app.getInput("Ne gördünüz?")).toHaveValue("Yarım kalan");
  await expect(page.getByAltText("Fotoğraf 1/1")).toBeVisible();
});

test("an offline edit loses to a later one, and the farmer is told", async ({ app, page, t }) => {
  const server = await createRecordClient(app, page, await app.signInNewFarmer("populated"));
  const note = await server.getNote("süne");
  await app.openField("Kuyubaşı", "notes");
  await app.setOffline(true);
  await getNoteCard(page, note.text).click();
  await saveNoteText(app, t, "Birinci telefon");
  await server.saveNote({ ...note, text: "İkinci telefon" });

  await app.setOffline(false);

  await expect(app.getText(t("sync.supersededToast", { count: 1 }))).toBeVisible();
  await expect(app.getText("İkinci telefon")).toBeVisible();
});

test("a note finished offline after expiry syncs at the next sign-in", async ({ app, page, t }) => {
  const login = await app.signInNewFarmer("populated");
  const server = await createRecordClient(app, page, login);
  await app.openField("Kuyubaşı", "notes");
  await app.getButton("Not ekle").click();
  await app.getInput("Ne gördünüz?").fill("Çekirge görüldü");
  await app.setOffline(true);
  await expireIdleSession(page, t);

  page.once("dialog", (screenLockPrompt) => screenLockPrompt.accept());
  await app.getButton("Çevrimdışı devam et").click();
  await app.getButton("Kaydet").click();
  await app.getText("Eşitlenecek").waitFor();
  await app.setOffline(false);
  await app.goBack();
  await app.openModule("card_loan");
  await app.completeSignIn(login);

  await expect
    .poll(server.listRecords)
    .toContainEqual(expect.objectContaining({ text: "Çekirge görüldü" }));
});
