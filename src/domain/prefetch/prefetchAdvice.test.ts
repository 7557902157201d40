import { buildAdvisory, buildPendingAdvisory } from "../../../test/builders/advisory";
import { buildObservation, serveImagery } from "../../../test/builders/imagery";
import { buildField } from "../../../test/builders/records";
import { createFakeApi, type FakeApi } from "../../../test/fakeApi";
import { queryClient } from "../cache/queryClient";
import type { Field } from "../fields/useFields";
import { HOUR_MS } from "../weather/advisory";
import { prefetchAdvice } from "./prefetchAdvice";

const ADVISORY_PATH = "/fields/{field_id}/advisory";
const OBSERVATIONS_PATH = "/fields/{field_id}/observations";
const OVERLAY_PATH = "/fields/{field_id}/overlays/{overlay_id}/{layer}";

let api: FakeApi;
let abortController: AbortController;

function serveFields(fieldCount: number, observations = [buildObservation(1)]): Field[] {
  const fields = Array.from({ length: fieldCount }, () => buildField());
  serveImagery(
    api,
    fields.map((field) => ({ field, observations })),
  );
  return fields.map((field) => ({ ...field, syncStatus: "synced" }));
}

function runPrefetch(fields: Field[]) {
  return prefetchAdvice({ userId: "farmer", signal: abortController.signal }, fields);
}

function countRequests() {
  return {
    advisory: api.listRequests("get", ADVISORY_PATH).length,
    observations: api.listRequests("get", OBSERVATIONS_PATH).length,
    overlay: api.listRequests("get", OVERLAY_PATH).length,
  };
}

function advanceClock(durationMs: number) {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + durationMs);
}

beforeEach(() => {
  abortController = new AbortController();
  api = createFakeApi();
  api.setResponse("get", "/field-health", []);
  api.setResponse("get", ADVISORY_PATH, buildAdvisory());
  api.setResponse("get", OVERLAY_PATH, undefined);
});

afterEach(() => jest.restoreAllMocks());

test("downloads both overlays of only the latest observation", async () => {
  await runPrefetch(serveFields(1, [buildObservation(6), buildObservation(1)]));

  expect(api.listRequests("get", OVERLAY_PATH).map(({ url }) => url)).toEqual([
    "/fields/field/overlays/overlay-1/health",
    "/fields/field/overlays/overlay-1/water_stress",
  ]);
});

test("requests nothing again after a restart while the stored data is fresh", async () => {
  const fields = serveFields(1);
  await runPrefetch(fields);
  queryClient.clear();

  expect(await runPrefetch(fields)).toBe(true);

  expect(countRequests()).toEqual({ advisory: 1, observations: 1, overlay: 2 });
});

test("requests nothing again after a reconnection has invalidated fresh data", async () => {
  const fields = serveFields(1);
  await runPrefetch(fields);
  await queryClient.invalidateQueries();

  await runPrefetch(fields);

  expect(countRequests()).toEqual({ advisory: 1, observations: 1, overlay: 2 });
});

test("renews only the advisory of data stored two hours ago", async () => {
  const fields = serveFields(1);
  await runPrefetch(fields);
  queryClient.clear();
  advanceClock(2 * HOUR_MS);

  await runPrefetch(fields);

  expect(countRequests()).toEqual({ advisory: 2, observations: 1, overlay: 2 });
});

test("is incomplete until the first forecast has arrived", async () => {
  const fields = serveFields(1);
  api.setResponse("get", ADVISORY_PATH, buildPendingAdvisory());
  expect(await runPrefetch(fields)).toBe(false);

  api.setResponse("get", ADVISORY_PATH, buildAdvisory());
  advanceClock(6000);

  expect(await runPrefetch(fields)).toBe(true);
});

test("does not extend the session", async () => {
  await runPrefetch(serveFields(1));

  expect(api.listRequests("get", ADVISORY_PATH)[0]?.headers["X-Background-Request"]).toBe("1");
});

test("stops after one timeout in each of its two concurrent tasks", async () => {
  api.simulateTimeout("get", ADVISORY_PATH);

  await runPrefetch(serveFields(10));

  expect(countRequests()).toEqual({ advisory: 2, observations: 0, overlay: 0 });
});

test("caches imagery although advisories fail", async () => {
  api.setProblem("get", ADVISORY_PATH, { status: 503 });

  await runPrefetch(serveFields(3));

  expect(countRequests().observations).toBe(3);
});

test("starts no task after an abort", async () => {
  api.setResponse("get", ADVISORY_PATH, () => {
    abortController.abort();
    return buildAdvisory();
  });

  await runPrefetch(serveFields(10));

  expect(countRequests().observations).toBe(0);
});

test("at the size limit keeps every advisory and skips the remaining imagery", async () => {
  const observation = buildObservation(1, { imageUrl: "x".repeat(5_000_000) });

  await runPrefetch(serveFields(5, [observation]));

  expect(countRequests()).toMatchObject({ advisory: 5, observations: 2 });
});
