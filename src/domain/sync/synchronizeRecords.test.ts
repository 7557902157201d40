import {
  buildBudgetEntry,
  buildField,
  buildNote,
  buildProduct,
} from "../../../test/builders/records";
import { InMemorySyncServer } from "../../../test/sync/InMemorySyncServer";
import { SimulatedDevice, type Interceptor } from "../../../test/sync/SimulatedDevice";
import { ApiError, type ApiFailure } from "../../shared/utils/ApiError";

const DAY_MS = 86_400_000;
const field = buildField();
const note = buildNote({ fieldId: field.id });
const product = buildProduct();
const expense = buildBudgetEntry({ productId: product.id });
const editOfA = { ...note, text: "A" };
const editOfB = { ...note, text: "B" };

let time: number;
let server: InMemorySyncServer;
let deviceA: SimulatedDevice;
let deviceB: SimulatedDevice;

function setTime(timeOfDay: string, dayCount = 0) {
  time = Date.parse(`2027-05-13T${timeOfDay}:00+03:00`) + dayCount * DAY_MS;
}

function failUploads(failure: ApiFailure, failingId?: string): Interceptor {
  return async ({ type, recordId, execute }) => {
    if (type === "upload" && (!failingId || recordId === failingId)) throw new ApiError(failure);
    return execute();
  };
}

const dropUploadResponses: Interceptor = async ({ type, execute }) => {
  const result = execute();
  if (type === "upload") throw new ApiError({ status: null });
  return result;
};

/** Syncs B, A and B, and returns the note as the server, A and B then have it. */
async function syncAndListNotes() {
  for (const device of [deviceB, deviceA, deviceB]) await device.runSync();
  return [server, deviceA, deviceB].map((replica) =>
    replica.listRecords().find(({ id }) => id === note.id),
  );
}

beforeEach(async () => {
  setTime("08:00");
  server = new InMemorySyncServer(() => time);
  deviceA = new SimulatedDevice(server);
  deviceB = new SimulatedDevice(server);
  await deviceA.store.saveRecords("note", [note]);
  await deviceA.store.saveRecords("field", [field]);
  await deviceA.store.saveRecords("product", [product]);
  await deviceA.runSync();
  await deviceB.runSync();
});

describe.each([
  { clock: "correct", skewMs: 0, isSkewMeasured: false },
  { clock: "a day fast since before its last sync", skewMs: DAY_MS, isSkewMeasured: true },
  { clock: "set a day fast while offline", skewMs: DAY_MS, isSkewMeasured: false },
  { clock: "set a day slow while offline", skewMs: -DAY_MS, isSkewMeasured: false },
])("A edits a note offline at 09:00 with its clock $clock", ({ skewMs, isSkewMeasured }) => {
  beforeEach(async () => {
    deviceA.clockSkewMs = skewMs;
    if (isSkewMeasured) await deviceA.runSync();
    setTime("09:00");
    await deviceA.store.saveRecords("note", [editOfA]);
  });

  test.each([0, 3])(
    "B's edit at 09:20 wins when A syncs at 18:00 after %i days",
    async (dayCount) => {
      setTime("09:20");
      await deviceB.store.saveRecords("note", [editOfB]);
      setTime("18:00", dayCount);

      expect(await syncAndListNotes()).toEqual([editOfB, editOfB, editOfB]);
      expect(deviceA.store.getEntry(note.id)?.supersededWrite).toEqual({ data: editOfA });
    },
  );

  test("B's edit at 09:20 wins when A syncs first", async () => {
    setTime("09:20");
    await deviceB.store.saveRecords("note", [editOfB]);
    setTime("18:00");
    await deviceA.runSync();

    expect(await syncAndListNotes()).toEqual([editOfB, editOfB, editOfB]);
  });

  test("B's deletion at 09:20 wins when A syncs at 18:00", async () => {
    setTime("09:20");
    await deviceB.store.deleteRecords("note", [note.id]);
    setTime("18:00");

    expect(await syncAndListNotes()).toEqual([undefined, undefined, undefined]);
    expect(deviceA.store.getEntry(note.id)?.supersededWrite).toEqual({ data: editOfA });
  });

  test("B's edit at 08:40 loses", async () => {
    setTime("08:40");
    await deviceB.store.saveRecords("note", [editOfB]);
    setTime("18:00");

    expect(await syncAndListNotes()).toEqual([editOfA, editOfA, editOfA]);
  });
});

test("a write that loses a tie is kept as superseded", async () => {
  await deviceA.store.saveRecords("note", [editOfA]);
  await deviceB.store.saveRecords("note", [editOfB]);

  expect(await syncAndListNotes()).toEqual([editOfB, editOfB, editOfB]);
  expect(deviceA.store.getEntry(note.id)?.supersededWrite).toEqual({ data: editOfA });
});

test("an expense whose response times out is stored once after two retries", async () => {
  await deviceA.store.saveRecords("budget_entry", [expense]);

  await expect(deviceA.runSync(dropUploadResponses)).rejects.toThrow(ApiError);
  setTime("08:01");
  await expect(deviceA.runSync(dropUploadResponses)).rejects.toThrow(ApiError);
  setTime("08:02");
  await deviceA.runSync();

  expect(server.appliedWrites.filter(({ kind }) => kind === "budget_entry")).toHaveLength(1);
  expect(deviceA.store.getEntry(expense.id)).toMatchObject({
    pendingWrite: null,
    supersededWrite: null,
  });
});

describe("a 51st field is queued with a note on it and an unrelated expense", () => {
  const extraField = buildField();
  const extraNote = buildNote({ fieldId: extraField.id });

  beforeEach(async () => {
    await deviceB.store.saveRecords(
      "field",
      Array.from({ length: 49 }, () => buildField()),
    );
    await deviceB.runSync();
    await deviceA.store.saveRecords("field", [extraField]);
    await deviceA.store.saveRecords("note", [extraNote]);
    await deviceA.store.saveRecords("budget_entry", [expense]);
    await deviceA.runSync();
  });

  test("the expense syncs", () => {
    expect(server.listRecords("budget_entry")).toEqual([expense]);
  });

  test("the field and the note stay with their reasons", async () => {
    await deviceA.restartApp();

    expect(
      [extraField, extraNote].map(({ id }) => deviceA.store.getEntry(id)?.pendingWrite),
    ).toMatchObject([
      { data: extraField, refusal: { detail: "Reason for field_limit_reached" } },
      { data: extraNote, refusal: { detail: "Reason for field_not_found" } },
    ]);
  });

  test("both sync once another field is deleted", async () => {
    await deviceA.store.deleteRecords("field", [field.id]);

    await deviceA.runSync();

    expect(server.listRecords()).toEqual(expect.arrayContaining([extraField, extraNote]));
  });
});

test.each([
  { status: null },
  { status: 401, code: "invalid_session" },
  { status: 403 },
  { status: 404 },
  { status: 429, code: "rate_limited" },
  { status: 503, code: "service_unavailable" },
])("the failure %j leaves a write pending, not refused", async (failure) => {
  await deviceA.store.saveRecords("budget_entry", [expense]);

  await expect(deviceA.runSync(failUploads(failure))).rejects.toMatchObject(failure);

  expect(deviceA.store.getEntry(expense.id)?.pendingWrite).toMatchObject({
    data: expense,
    refusal: null,
  });
});

test("a server error for one record does not block the others", async () => {
  await deviceA.store.saveRecords("budget_entry", [expense]);
  await deviceA.store.saveRecords("note", [editOfA]);

  await expect(deviceA.runSync(failUploads({ status: 500 }, expense.id))).rejects.toThrow();

  expect(server.listRecords("note")).toEqual([editOfA]);
});

test("a timeout of a note with photos does not block a note without", async () => {
  const newNote = buildNote({ fieldId: field.id });
  await deviceA.store.saveRecords("note", [{ ...note, photos: ["photo"] }, newNote]);

  await expect(deviceA.runSync(failUploads({ status: null }, note.id))).rejects.toThrow();

  expect(server.listRecords("note")).toContainEqual(newNote);
});

test("a note is not refused while the upload of its new field fails", async () => {
  const newField = buildField();
  await deviceA.store.saveRecords("field", [newField]);
  await deviceA.store.saveRecords("note", [{ ...note, fieldId: newField.id }]);

  await expect(deviceA.runSync(failUploads({ status: 500 }, newField.id))).rejects.toThrow();

  expect(deviceA.store.getEntry(note.id)?.pendingWrite?.refusal).toBeNull();
});

test("a product whose deletion is refused is shown again", async () => {
  await deviceA.store.deleteRecords("product", [product.id]);
  await deviceB.store.saveRecords("budget_entry", [expense]);
  await deviceB.runSync();

  await deviceA.runSync();

  expect(deviceA.listRecords()).toContainEqual(product);
  expect(deviceA.store.getEntry(product.id)?.pendingWrite?.refusal?.code).toBe("product_in_use");
});

test("a timestamp that the server refuses as future is recomputed", async () => {
  setTime("12:00");
  await deviceA.store.saveRecords("budget_entry", [expense]);
  await expect(deviceA.runSync(failUploads({ status: null }))).rejects.toThrow();
  setTime("10:00");
  await expect(deviceA.runSync()).rejects.toMatchObject({ code: "future_timestamp" });

  await deviceA.runSync();

  expect(server.listRecords("budget_entry")).toEqual([expense]);
});

test("a deleted record leaves no entry on either device", async () => {
  await deviceA.store.deleteRecords("note", [note.id]);

  await syncAndListNotes();

  expect([deviceA, deviceB].map(({ store }) => store.getEntry(note.id))).toEqual([
    undefined,
    undefined,
  ]);
});
