import { randomUUID } from "node:crypto";

import { buildField, buildNote } from "../../../test/builders/records";
import { signInFarmer } from "../../../test/renderApp";
import { restartApp } from "../../../test/restartApp";
import { readStoredDraftKeys, setDraft, useDraftStore } from "../drafts/draftStore";
import { saveRecords } from "./recordActions";

async function listDraftKeysAfterRestart(userId: string, draftKey: string) {
  setDraft(userId, draftKey, { name: "Kuyubaşı" });
  await restartApp();
  return readStoredDraftKeys(userId);
}

test.each(["field", "note", "note/new", "product", "budgetEntry"])(
  "a draft under %s/ is deleted at the next start when its record is gone",
  async (prefix) => {
    const { id: userId } = await signInFarmer();

    expect(await listDraftKeysAfterRestart(userId, `${prefix}/${randomUUID()}`)).toEqual([]);
  },
);

test.each(["field/new", "ticket", `drawdown/${randomUUID()}`])(
  "a draft that belongs to no record is kept (%#)",
  async (draftKey) => {
    const { id: userId } = await signInFarmer();

    expect(await listDraftKeysAfterRestart(userId, draftKey)).toEqual([draftKey]);
  },
);

test("the draft of an existing field is kept", async () => {
  const { id: userId } = await signInFarmer();
  const field = buildField();
  await saveRecords("field", [field]);

  const draftKeys = await listDraftKeysAfterRestart(userId, `field/${field.id}`);

  expect(draftKeys).toEqual([`field/${field.id}`]);
});

test("the draft of an existing note keeps its values", async () => {
  const { id: userId } = await signInFarmer();
  const note = buildNote();
  await saveRecords("note", [note]);
  setDraft(userId, `note/${note.id}`, { text: "Süne" });

  await restartApp();

  expect(useDraftStore.getState()[`note/${note.id}`]).toEqual({ text: "Süne" });
});
