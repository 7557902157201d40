import { randomUUID } from "node:crypto";

import { buildField } from "../../../test/builders/records";
import { signInFarmer } from "../../../test/renderApp";
import { restartApp } from "../../../test/restartApp";
import { readStoredDraftKeys, setDraft } from "../drafts/draftStore";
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

test("the draft of an existing record is kept", async () => {
  const { id: userId } = await signInFarmer();
  const field = buildField();
  await saveRecords("field", [field]);

  const draftKeys = await listDraftKeysAfterRestart(userId, `field/${field.id}`);

  expect(draftKeys).toEqual([`field/${field.id}`]);
});
