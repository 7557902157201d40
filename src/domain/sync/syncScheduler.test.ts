import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { buildBudgetEntry, buildProduct } from "../../../test/builders/records";
import { createFakeApi } from "../../../test/fakeApi";
import { signInFarmer } from "../../../test/renderApp";
import { completeSync, createSyncApi } from "../../../test/sync/createSyncApi";
import type { Schemas } from "../../services/api/apiTypes";
import { setDraft, useDraftStore } from "../drafts/draftStore";
import { expireSession, signOut } from "../session/sessionLifecycle";
import { useSessionStore } from "../session/sessionStore";
import { getRecordStore } from "./activeRecords";
import { saveRecords } from "./recordActions";

const PRODUCT_PATH = "/products/{product_id}";
const product = buildProduct();
const expense = buildBudgetEntry({ productId: product.id, amount: 125_075 });

function getPendingWrite(id: string) {
  return getRecordStore().getEntry(id)?.pendingWrite;
}

test("an amount is sent as a decimal string and acknowledged in kuruş", async () => {
  const api = createSyncApi();
  await signInFarmer();

  await saveRecords("product", [product]);
  await saveRecords("budget_entry", [expense]);
  await completeSync();

  expect(api.listRequests("put", "/budget-entries/{entry_id}")).toMatchObject([
    { body: { amount: "1250.75" } },
  ]);
  expect(getRecordStore().getEntry(expense.id)).toMatchObject({
    serverVersion: { data: expense },
    pendingWrite: null,
    supersededWrite: null,
  });
});

test("an edit made while the record's upload is in flight is uploaded too", async () => {
  const api = createSyncApi();
  api.setResponse("put", PRODUCT_PATH, async ({ body }) => {
    if (body.name === product.name) await saveRecords("product", [{ ...product, name: "Arpa" }]);
    return body as Schemas["ProductRead"];
  });
  await signInFarmer();

  await saveRecords("product", [product]);
  await waitFor(() => expect(getPendingWrite(product.id)).toBeNull());

  expect(api.listRequests("put", PRODUCT_PATH).map(({ body }) => body.name)).toEqual([
    "Buğday",
    "Arpa",
  ]);
});

test.each(["<html>Wi-Fi</html>", "", {}])(
  "the 200 response %j acknowledges nothing",
  async (body) => {
    createSyncApi().setResponse("put", PRODUCT_PATH, body as never);
    await signInFarmer();

    await saveRecords("product", [product]);
    await completeSync();

    expect(getRecordStore().listEntries()).toMatchObject([
      { pendingWrite: { data: product, refusal: null } },
    ]);
  },
);

test("a 401 ends the session and keeps the queue", async () => {
  createSyncApi().setProblem("put", PRODUCT_PATH, { status: 401, code: "invalid_session" });
  await signInFarmer();

  await saveRecords("product", [product]);
  await waitFor(() => expect(useSessionStore.getState().status).toBe("expired"));

  expect(getPendingWrite(product.id)).toMatchObject({ data: product, refusal: null });
});

describe("retry timing", () => {
  beforeEach(() => jest.useFakeTimers());

  async function countPullsAfter(api: ReturnType<typeof createFakeApi>, durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return api.listRequests("get", "/sync/changes").length;
  }

  test("the delay doubles after each failure", async () => {
    const api = createFakeApi();
    await signInFarmer();

    expect(await countPullsAfter(api, 2000 + 4000 + 7999)).toBe(3);
    expect(await countPullsAfter(api, 1)).toBe(4);
  });

  test("a 429 is retried no sooner than its Retry-After", async () => {
    const api = createFakeApi();
    api.setProblem("get", "/sync/changes", { status: 429, retryAfterSeconds: 60 });
    await signInFarmer();

    expect(await countPullsAfter(api, 59_999)).toBe(1);
    expect(await countPullsAfter(api, 1)).toBe(2);
  });

  test("reconnecting retries at once", async () => {
    const api = createFakeApi();
    onlineManager.setOnline(false);
    await signInFarmer();

    onlineManager.setOnline(true);

    expect(await countPullsAfter(api, 0)).toBe(2);
  });
});

describe.each([
  ["expiry", expireSession],
  ["sign-out", signOut],
])("a second farmer signs in after the first one's %s", (_name, endSession) => {
  let firstFarmerId: string;

  beforeEach(async () => {
    firstFarmerId = (await signInFarmer()).id;
    await saveRecords("product", [product]);
    setDraft(firstFarmerId, "entry", { amount: "500" });
    await endSession();
  });

  test("the second sees no record or draft of the first", async () => {
    await signInFarmer();

    expect(getRecordStore().listEntries()).toEqual([]);
    expect(useDraftStore.getState()).toEqual({});
  });

  test("the second uploads nothing of the first", async () => {
    const { server } = createSyncApi();

    await signInFarmer();
    await completeSync();

    expect(server.listRecords()).toEqual([]);
  });

  test("the first one's queue syncs and their draft is back on their return", async () => {
    await signInFarmer();
    await signOut();
    const { server } = createSyncApi();

    await signInFarmer({ id: firstFarmerId });

    await waitFor(() => expect(server.listRecords()).toEqual([product]));
    expect(useDraftStore.getState()).toEqual({ entry: { amount: "500" } });
  });
});

test("a run that is in flight sends nothing under the next farmer's token", async () => {
  const firstFarmer = await signInFarmer();
  await saveRecords("product", [product, buildProduct()]);
  await completeSync();
  const api = createSyncApi();
  api.setResponse("put", PRODUCT_PATH, async ({ body }) => {
    await signInFarmer();
    return body as Schemas["ProductRead"];
  });

  await completeSync();
  await completeSync();

  const tokens = api.listRequests("put", PRODUCT_PATH).map(({ headers }) => headers.Authorization);
  expect(tokens).toEqual([`Bearer token-of-${firstFarmer.id}`]);
  expect(getRecordStore().listEntries()).toEqual([]);
});
