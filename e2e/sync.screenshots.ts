import { createRecordClient, expireIdleSession, getNoteCard, saveNoteText } from "./support/notes";
import { defineScreenshots } from "./support/screenshots";

defineScreenshots("sync status", async ({ app, page, t, captureScreen }) => {
  const server = await createRecordClient(app, page, await app.signInNewFarmer("populated"));
  await app.openField("Kuyubaşı", "notes");
  await app.setOffline(true);
  await server.deleteField((await server.getNote("üre")).fieldId);
  await getNoteCard(page, "süne").click();
  await saveNoteText(app, t, "Süne sayımı: metrekarede 6 nimf.");
  await getNoteCard(page, "yulaf").click();
  await saveNoteText(app, t, "Kuyunun çevresindeki yabani yulaf öbekleri elle yolunup temizlendi.");
  await app.goBack();
  await app.openField("Söğütlü", "notes");
  await getNoteCard(page, "üre").click();
  await saveNoteText(app, t, "Dekara 15 kg üre verildi.");
  await app.goBack();
  await app.openTab("Home");
  await app.getText(t("notes.saved")).waitFor({ state: "hidden" });
  await captureScreen("sync-banner");
  await app.getButton(t("sync.review")).click();
  await captureScreen("sync-status-offline");

  await server.saveNote({ ...(await server.getNote("süne")), text: "Süne için ilaçlama yapıldı." });
  await app.setOffline(false);
  await app.getButton(t("sync.correct")).waitFor();
  await captureScreen("sync-status-conflicts");

  await app.getButton(t("sync.correct")).click();
  await app.getText(t("sync.supersededToast", { count: 1 })).waitFor({ state: "hidden" });
  await captureScreen("sync-correction");
  await app.getButton(t("common.close")).click();
  await app.getButton(t("sync.discard.action")).click();
  await captureScreen("sync-status-discard");
  await app.getButton(t("sync.discard.confirm")).click();
  await app.getButton(t("sync.restore")).click();
  await app.getText(t("sync.syncedTitle")).waitFor();
  await captureScreen("sync-status-empty");

  await page.evaluate(() => {
    const recordKey = Object.keys(localStorage).find((key) => key.includes("/record/"))!;
    localStorage.setItem(recordKey, "AAAA");
  });
  await app.interceptApi(/^\/sync/, "serverError");
  await page.reload();
  await app.getButton(t("sync.review")).click();
  await captureScreen("sync-status-error");
});

defineScreenshots("offline after expiry", async ({ app, page, t, captureScreen }) => {
  await app.signInNewFarmer("minimal");
  await app.setOffline(true);
  await expireIdleSession(page, t);
  await captureScreen("sync-offline-offer");

  page.once("dialog", (screenLockPrompt) => screenLockPrompt.accept());
  await app.getButton(t("sync.offer.action")).click();
  await captureScreen("sync-offline-mode");
});
