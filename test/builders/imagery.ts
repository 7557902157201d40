import type { Schemas } from "../../src/services/api/apiTypes";
import type { RecordData } from "../../src/services/sync/records";
import { getIstanbulDate } from "../../src/shared/utils/dates";
import type { FakeApi, RecordedRequest } from "../fakeApi";
import { serveFields } from "./fields";

const MS_PER_DAY = 86_400_000;

type Observation = Schemas["FieldObservationRead"];

export interface FieldImageryStub {
  field: RecordData["field"];
  observations?: Observation[];
  analysis?: Partial<Schemas["FieldAnalysisRead"]>;
}

export function buildObservation(
  ageDays: number,
  overrides: Partial<Observation> = {},
): Observation {
  const bounds = { south: 37.8, west: 32.7, north: 37.803, east: 32.704 };
  return {
    fieldId: "field",
    date: getIstanbulDate(Date.now() - ageDays * MS_PER_DAY),
    healthIndex: 0.72,
    healthLevel: "good",
    cropStage: "mid_season",
    isLowConfidence: false,
    overlay: { id: `overlay-${ageDays}`, fieldId: "field", bounds },
    imageUrl: `/fields/field/overlays/overlay-${ageDays}/health`,
    clearShare: 1,
    waterStressIndex: 0.2,
    waterStressLevel: "low",
    waterStressLimitation: null,
    problemZones: [],
    zoneLimitation: null,
    ...overrides,
  };
}

/** Makes `api` serve the fields of `stubs` with their analyses and observations. */
export function serveImagery(api: FakeApi, stubs: FieldImageryStub[]): void {
  function findStub({ url }: RecordedRequest): FieldImageryStub {
    const stub = stubs.find(({ field }) => url.includes(field.id));
    if (!stub) throw new Error(`no stub matches url=${url}`);
    return stub;
  }

  serveFields(
    api,
    stubs.map(({ field }) => field),
  );
  api.setResponse("get", "/fields/{field_id}/analysis", (request) => {
    const { field, analysis } = findStub(request);
    const { id: fieldId, areaHa } = field;
    return { fieldId, areaHa, status: "up_to_date" as const, checkedAt: null, ...analysis };
  });
  api.setResponse(
    "get",
    "/fields/{field_id}/observations",
    (request) => findStub(request).observations ?? [],
  );
}
