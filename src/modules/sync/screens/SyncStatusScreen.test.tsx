import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildBudgetEntry, buildField, buildNote } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { restartApp } from "../../../../test/restartApp";
import {
  corruptStoredValue,
  failStorageMethod,
  repairStorage,
} from "../../../../test/storageFaults";
import { completeSync, createSyncApi, type SyncApi } from "../../../../test/sync/createSyncApi";
import { expireSession, startOfflineSession } from "../../../domain/session/sessionLifecycle";
import type { Profile } from "../../../domain/session/sessionStore";
import { getRecordStore } from "../../../domain/sync/activeRecords";

const SYNCED_TITLE = "Kayıtlarınız eşitlendi";
const field = buildField({ name: "Kuyubaşı" });
const note = buildNote({ fieldId: field.id, text: "Pas var" });

let api: SyncApi;
let profile: Profile;

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Saves without requesting a sync run. */
function queueNote(data = note) {
  return getRecordStore().saveRecords("note", [data]);
}

beforeEach(async () => {
  api = createSyncApi();
  api.writeRemoteRecord("field", field.id, field);
  profile = await signInFarmer();
  await completeSync();
});

test("lists the records that are waiting", async () => {
  await queueNote();
  await getRecordStore().saveRecords("budget_entry", [buildBudgetEntry({ amount: 125_075 })]);

  await renderApp("SyncStatus");

  expect(screen.getByRole("heading", { name: "2 kayıt eşitlenecek" })).toBeOnTheScreen();
  expect(screen.getByText("Pas var")).toBeOnTheScreen();
  expect(screen.getByText("Gider ₺1.250,75 · 13 May")).toBeOnTheScreen();
});

test("sync now uploads them", async () => {
  await queueNote();
  await renderApp("SyncStatus");

  await pressButton("Şimdi eşitle");

  expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
  expect(api.server.listRecords("note")).toEqual([note]);
});

test("says when a run fails", async () => {
  api.setProblem("get", "/sync/changes", { status: 503 });
  await renderApp("SyncStatus");

  await pressButton("Şimdi eşitle");

  expect(await screen.findByText("Eşitleme tamamlanamadı")).toBeOnTheScreen();
});

test("asks for a sign-in in offline mode", async () => {
  expireSession();
  await startOfflineSession(profile);
  await renderApp("SyncStatus");

  await pressButton("Eşitlemek için giriş yap");

  expect(await screen.findByLabelText("T.C. kimlik numarası")).toBeOnTheScreen();
});

describe("a note refused for its deleted field", () => {
  beforeEach(async () => {
    await queueNote({ ...note, fieldId: "deleted-field" });
    await completeSync();
    await renderApp("SyncStatus");
  });

  test("shows the server's reason", () => {
    expect(screen.getByText("Reason for field_not_found")).toBeOnTheScreen();
  });

  test("syncs once it is moved to another field", async () => {
    await pressButton("Düzelt");
    await pressButton(/^Tarla\b/);
    await userEvent.press(screen.getByText("Kuyubaşı"));
    await pressButton("Kaydet");

    await waitFor(() => expect(api.server.listRecords("note")).toEqual([note]));
  });

  test("is discarded after confirmation", async () => {
    await pressButton("İptal et");
    await pressButton("Değişikliği sil");

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
    expect(getRecordStore().getEntry(note.id)).toBeUndefined();
  });
});

describe("a note that lost to a later edit", () => {
  beforeEach(async () => {
    await queueNote();
    api.writeRemoteRecord("note", note.id, { ...note, text: "Pas geçti" });
    await renderApp("SyncStatus");
    await pressButton("Şimdi eşitle");
  });

  test("is announced and shown with both versions", async () => {
    expect(await screen.findByText(/^Bir kaydınız başka bir telefonda/)).toBeOnTheScreen();
    expect(screen.getByText("Pas var")).toBeOnTheScreen();
    expect(screen.getByText(/Geçerli hâli: “Pas geçti”/)).toBeOnTheScreen();
  });

  test("can be restored", async () => {
    await pressButton("Benimkini kullan");

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
    expect(api.server.listRecords("note")).toEqual([note]);
  });
});

describe("storage failures", () => {
  test("full storage is named as the reason why sync stops", async () => {
    await queueNote();
    await renderApp("SyncStatus");
    failStorageMethod("multiSet");

    await pressButton("Şimdi eşitle");

    expect(await screen.findByText(/Telefonunuzda yer açıp/)).toBeOnTheScreen();
    expect(screen.getByText("Pas var")).toBeOnTheScreen();
  });

  test("a failed read is shown, and a retry brings the queue back", async () => {
    await queueNote();
    await signInFarmer();
    api.simulateTimeout("get", "/sync/changes");
    failStorageMethod("getAllKeys");
    await signInFarmer(profile);
    await renderApp("SyncStatus");
    await screen.findByText(/kayıtlarınız okunamadı/);

    repairStorage();
    await pressButton("Tekrar dene");

    expect(await screen.findByText("Pas var")).toBeOnTheScreen();
  });

  test("an unreadable record is reported and can be downloaded again", async () => {
    await corruptStoredValue(field.id);
    await restartApp();
    await renderApp("SyncStatus");
    await screen.findByText("1 kayıt okunamadı");

    await pressButton("Yeniden indir");
    await pressButton("Sil ve yeniden indir");

    await waitFor(() =>
      expect(getRecordStore().getEntry(field.id)?.serverVersion?.data).toEqual(field),
    );
  });
});
